import { spawnExpo } from './expo-cli';

const [platform = 'web', ...exportArguments] = process.argv.slice(2);

// The server serves the web app under /app.
const env = { WEB_BASE_PATH: platform === 'web' ? '/app' : '' };

spawnExpo(['export', '--platform', platform, '--output-dir', `dist/${platform}`, ...exportArguments], {
  env,
}).on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 1;
});
