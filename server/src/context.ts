import type { Database } from './db/database';
import type { Mailer } from './mailer';
import type { Sage } from './sage/sage';
import type { ServerSettings } from './settings';

/** Everything outside the process that a route can touch. Tests replace any part of it. */
export interface Context {
  settings: ServerSettings;
  db: Database;
  now: () => Date;
  mailer: Mailer;
  sage: Sage;
}
