import { type ChildProcess, spawn } from 'node:child_process';

/** Runs the Expo CLI without contacting Expo's services. */
export function spawnExpo(
  commandArguments: string[],
  options: { cwd?: string; env?: Record<string, string> } = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: options.cwd,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...options.env,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
