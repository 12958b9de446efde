import { spawnExpo } from './expo-cli';

const [platform = 'web', ...exportArguments] = process.argv.slice(2);

spawnExpo(['export', '--platform', platform, '--output-dir', `dist/${platform}`, ...exportArguments]).on(
  'exit',
  (exitCode) => {
    process.exitCode = exitCode ?? 1;
  },
);
