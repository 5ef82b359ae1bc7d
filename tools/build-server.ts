import { cp, readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8')) as {
  dependencies: Record<string, string>;
};

for (const folder of ['dist/server', 'dist/migrations']) {
  await rm(folder, { recursive: true, force: true });
}

// The package's own dependencies are installed beside it; core, and what core needs, is bundled.
await build({
  entryPoints: ['server/src/cli.ts'],
  outdir: 'dist/server',
  bundle: true,
  // Keeps `import()` lazy. Chunks land beside cli.js, so `server/src/paths.ts` holds in any of them.
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  charset: 'utf8',
  external: Object.keys(dependencies),
  logLevel: 'warning',
});
await cp('server/migrations', 'dist/migrations', { recursive: true });
