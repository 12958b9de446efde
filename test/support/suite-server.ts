import { afterAll, beforeAll, beforeEach } from 'vitest';
import { START_TIME, startTestServer, type TestServer } from './test-server';

/** One server for the enclosing file or `describe`. Its clock returns to START_TIME before each test. */
export function setUpServer(getOptions = () => ({})): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(await getOptions())));
  beforeEach(() => server.setTime(START_TIME));
  afterAll(() => server.stop());
  return server;
}
