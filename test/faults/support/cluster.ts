import { startServerProcess } from '@/test/support/production-server';
import type { TestServer } from '@/test/support/test-server';

export const PROCESS_INDEXES = [0, 1];

const getApplicationName = (index: number) => `senlam-process-${index}`;

/** Two production server processes on the database of `server`. */
export async function startCluster(server: TestServer, gatewayEnvironment: { SMS_GATEWAY_URL: string }) {
  const environment = {
    ...gatewayEnvironment,
    DATABASE_URL: server.databaseUrl,
    DATABASE_POOL_SIZE: '5',
    HOST: '127.0.0.1',
    OTP_PER_IP_PER_HOUR: '1000000',
    REQUESTS_PER_MINUTE: '1000000',
  };
  const processes = [];
  const logs: string[][] = [];

  async function startProcess(index: number) {
    processes[index] = await startServerProcess({ ...environment, PGAPPNAME: getApplicationName(index) });
    logs.push(processes[index].logLines);
  }

  async function killProcess(index: number) {
    const exitCode = await processes[index].stop('SIGKILL');
    if (exitCode !== null) throw new Error(`server process ${index} had exited with status ${exitCode}`);
  }

  /** Returns the number of connections that it terminated. */
  async function cutConnections(index: number) {
    const { rowCount } = await server.database.pool.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = $1`,
      [getApplicationName(index)],
    );
    return rowCount;
  }

  await Promise.all(PROCESS_INDEXES.map(startProcess));
  return {
    environment,
    startProcess,
    killProcess,
    cutConnections,
    getUrl: (index: number) => processes[index].url,
    listLogLines: () => logs.flat(),
    stop: () => Promise.all(PROCESS_INDEXES.map(killProcess)),
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
