#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { emailSchema } from '@daily-wisdom/core/contracts/auth';
import { openDatabase } from './db/database';
import { setRoleByEmail } from './features/account/users';
import { BUNDLED_WEB_DIR } from './paths';
import { readDatabaseSettings, readSettings } from './settings';
import { SetupError } from './setup-error';

const HELP = `Usage
  daily-wisdom [--demo] [--web DIR]                  Serve the API and the web app
  daily-wisdom moderator EMAIL [--revoke] [--demo]   Grant or revoke the moderator role

Options
  --demo      Use an embedded database, print sign-in codes here, and make purchases free
  --web DIR   Serve this web build, in place of the one in the package
  -h, --help  Show this

Settings, from the environment (* is required without --demo)
  DATABASE_URL *          PostgreSQL: postgres://user:password@host/database
  SMTP_URL *              Your mail relay: smtps://user:password@host:465
  MAIL_FROM *             The sender of sign-in codes
  SECRET *                At least 32 random characters, the same on every server
  PORT, HOST              Where to listen (8080, 127.0.0.1)
  SAGE                    local (default), stand-in, or the URL of your llama-server or vLLM
  SAGE_MODEL              A model file, or a name on a model hub
  EMBEDDING_MODEL         none, to do without that model in demo mode
  DATA_DIR                The embedded database (.data)
  TRUST_PROXY             Addresses or ranges of your proxies, separated by commas
  RATE_LIMIT_PER_MINUTE   Replaces every limit that is counted by client address
  LOG_LEVEL               info, warn or error

The rest, for sign-in providers and the stores, are in docs/stores-and-sign-in.md.`;

const OPTIONS = {
  demo: { type: 'boolean', default: false },
  web: { type: 'string' },
  revoke: { type: 'boolean', default: false },
  help: { type: 'boolean', short: 'h' },
} as const;

async function serve(demo: boolean, web: string | undefined): Promise<void> {
  const settings = readSettings(process.env, demo);
  if (web !== undefined && !existsSync(join(web, 'index.html'))) {
    throw new SetupError(`--web: there is no index.html in ${web}`);
  }
  const webDir = web ?? (existsSync(BUNDLED_WEB_DIR) ? BUNDLED_WEB_DIR : undefined);
  // Loaded late, so that help and mistakes in the settings are answered at once.
  const { startServer } = await import('./server');
  const stop = await startServer(settings, webDir, console.log);
  // A terminal and npm each pass on one Ctrl-C, so a repeated signal must not cut the drain short.
  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  await stop();
}

async function changeRole(typed: string, revoke: boolean, demo: boolean): Promise<void> {
  const { data: email } = emailSchema.safeParse(typed);
  if (!email) throw new SetupError(`moderator: "${typed}" is not an email address`);
  const { db, close } = await openDatabase(readDatabaseSettings(process.env, demo));
  const found = await setRoleByEmail(db, email, revoke ? 'member' : 'moderator').finally(close);
  if (!found) throw new SetupError(`moderator: ${email} has no account. They must sign in first.`);
  console.log(`${email} is ${revoke ? 'no longer' : 'now'} a moderator.`);
}

async function run(): Promise<void> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const [command, email] = positionals;
  if (values.help) return console.log(HELP);
  if (!command) return serve(values.demo, values.web);
  if (command === 'moderator' && email && positionals.length === 2) {
    return changeRole(email, values.revoke, values.demo);
  }
  throw new SetupError(`Cannot run "${positionals.join(' ')}". See daily-wisdom --help.`);
}

try {
  await run();
  process.exit(0);
} catch (error) {
  const { code, message } = error as NodeJS.ErrnoException;
  if (!(error instanceof SetupError) && !code?.startsWith('ERR_PARSE_ARGS')) throw error;
  console.error(message);
  process.exit(1);
}
