import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runMain } from '@/server/run-main';

/** Each bundle with a source file that it must contain, which proves that the paths are read correctly. */
const BUNDLES = {
  ios: 'app/create-app.tsx',
  android: 'app/create-app.tsx',
  web: 'app/create-app.tsx',
  server: 'server/main.ts',
};
const TOOLING_PATH = /^(dev|test|bench|scripts)\//;

/** Paths relative to the project root, from the source maps in `outputDirectory`. */
function listBundledSources(outputDirectory: string): string[] {
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file): string[] => JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8')).sources)
    .map((source) => source.replace(/^(\.\.\/)+|^\//, ''));
}

runMain(async () => {
  for (const [name, expectedSource] of Object.entries(BUNDLES)) {
    const sources = listBundledSources(`dist/${name}`);
    const toolingSources = sources.filter((source) => TOOLING_PATH.test(source));
    if (!sources.includes(expectedSource))
      throw new Error(`no source map in dist/${name} lists ${expectedSource}`);
    if (toolingSources.length > 0) throw new Error(`dist/${name} contains ${toolingSources.join(', ')}`);
    console.log(`dist/${name}: ${sources.length} sources, none from dev/, test/, bench/ or scripts/`);
  }
});
