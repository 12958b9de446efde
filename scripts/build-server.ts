import { cpSync, rmSync } from 'node:fs';
import { buildSync } from 'esbuild';

const OUTPUT_DIRECTORY = 'dist/server';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
buildSync({
  entryPoints: ['server/main.ts', 'server/admin.ts', 'server/spreadsheets/spreadsheet-worker.ts'],
  entryNames: '[name]',
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
});
cpSync('server/migrations', `${OUTPUT_DIRECTORY}/migrations`, { recursive: true });
