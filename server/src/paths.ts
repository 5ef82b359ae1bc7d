import { fileURLToPath } from 'node:url';

// This file runs as server/src/paths.ts, or inside the bundle dist/server/cli.js. The build puts
// the migrations and the web app where the same relative paths find them.
const beside = (name: string): string => fileURLToPath(new URL(`../${name}`, import.meta.url));

export const MIGRATIONS_DIR = beside('migrations');
/** Exists only in a built package. */
export const BUNDLED_WEB_DIR = beside('web');
