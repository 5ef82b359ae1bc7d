import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Api } from './api';

/**
 * Checks requests and replies against their routes' schemas, each compiled once. A reply is sent
 * as parsed, so it never holds a field that its schema lacks. A frozen reply, which requests that
 * arrived together share, is written once.
 */
export function applySchemas(api: Api): void {
  api.setValidatorCompiler<z.ZodType>((route) =>
    validatorCompiler({ ...route, schema: z.compile(route.schema) }),
  );
  api.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    const shared = new WeakMap<object, string>();
    return (reply: object) => {
      const text = shared.get(reply) ?? JSON.stringify(compiled.parse(reply));
      if (reply instanceof Object && Object.isFrozen(reply)) shared.set(reply, text);
      return text;
    };
  });
}
