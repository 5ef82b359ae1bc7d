import type { Connections } from './db/database';
import type { Mailer } from './mailer';
import type { Sage } from './sage/sage';
import type { ServerSettings } from './settings';

/** Everything outside the process that a route can touch. Tests replace any part of it. */
export interface Context extends Connections {
  settings: ServerSettings;
  now: () => Date;
  mailer: Mailer;
  sage: Sage;
}
