import { addCompileHints } from './compile-hint';
import { spawnExpo } from './expo-cli';

const [platform = 'web', ...exportArguments] = process.argv.slice(2);
const outputDirectory = `dist/${platform}`;

// The server serves the web app under /app.
const env = { WEB_BASE_PATH: platform === 'web' ? '/app' : '' };

spawnExpo(['export', '--platform', platform, '--output-dir', outputDirectory, ...exportArguments], {
  env,
}).on('exit', (exitCode) => {
  if (exitCode === 0 && platform === 'web') addCompileHints(outputDirectory);
  process.exitCode = exitCode ?? 1;
});
