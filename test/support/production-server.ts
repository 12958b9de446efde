import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** A Vitest global setup, so that tests run the same bundle as `npm start`. */
export function setup() {
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build-server.ts'], { stdio: 'inherit' });
}

/** Runs a bundled entry point until it exits. */
export function runEntryPoint(entryPoint: 'main' | 'admin', commandArguments: string[], environment: object) {
  return new Promise<{ exitCode: number; output: string }>((resolve) => {
    execFile(
      process.execPath,
      [`dist/server/${entryPoint}.js`, ...commandArguments],
      { env: { ...process.env, ...environment } },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}

/** Starts the production server as a process, on the system clock. `environment` names its database and gateways. */
export async function startServerProcess(environment: { DATABASE_URL: string; SMS_GATEWAY_URL: string }) {
  const child = spawn(process.execPath, ['dist/server/main.js'], {
    env: {
      ...process.env,
      AUTH_SECRET: 'test-secret-of-sufficient-length',
      PUBLIC_URL: 'http://127.0.0.1',
      PORT: '0',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const logLines = [];
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('"listening"')) resolve(JSON.parse(line).address.port);
    });
    exit.then(([exitCode]) => reject(new Error(`server exited with status ${exitCode} before listening`)));
  });

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exit)[0];
  }
  return { url: `http://127.0.0.1:${port}`, logLines, stop };
}
