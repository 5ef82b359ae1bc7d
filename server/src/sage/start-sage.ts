import { createSage } from './create-sage';
import type { Sage, SageOptions } from './sage';
import { remoteWriter } from './writers/remote';
import { standInWriter } from './writers/stand-in';

export function startSage(options: SageOptions): Promise<Sage> {
  const remote = URL.canParse(options.writer);
  const writer = remote ? remoteWriter(options.writer, options.model) : standInWriter;
  return Promise.resolve(createSage({ writer }));
}
