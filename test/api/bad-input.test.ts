import { once } from 'node:events';
import http from 'node:http';
import { beforeAll, expect, test } from 'vitest';
import { routes } from '@/contract/routes';
import { createLogger } from '@/server/logger';
import { createStaffedBranch } from '@/test/support/branch';
import { setUpServer } from '@/test/support/suite-server';
import { START_TIME } from '@/test/support/test-server';
import { listBadRequests, MAX_DURATION_MS, type RawRequest } from './bad-input/requests';
import { drainWriteLog, installWriteLog } from './bad-input/write-log';
import { routeSamples } from './route-samples';
import { sampleAdapters } from './route-samples/sample-adapters';

// A refused request for a code, or a wrong code, counts toward its limit.
const ATTEMPT_COUNTER_TABLES = ['rate_limits', 'sign_in_codes'];
const EXCERPT_LENGTH = 500;
const STATE_DEPENDENT_STATUSES = [401, 403, 404, 409];

const logLines: string[] = [];
const logger = createLogger('warn', { write: (line) => logLines.push(line) });
const server = setUpServer(() => ({ adapters: sampleAdapters, logger }));
beforeAll(() => installWriteLog(server.database.pool));

/** Builds the route's sample on a new branch and returns its bad variants, sent as the rightful caller. */
async function createBadRequests(name: string): Promise<RawRequest[]> {
  const sample = routeSamples[name];
  if (server.getTime() > START_TIME) await server.setTime(START_TIME);
  const spa = await createStaffedBranch(server);
  const input = (await sample.buildInput?.(spa)) ?? {};
  const options = (await sample.buildOptions?.(input)) ?? {};
  const token = spa[sample.caller]?.token;
  const headers = { ...options.headers, ...(token && { Authorization: `Bearer ${token}` }) };
  await drainWriteLog(server.database.pool);
  return listBadRequests(routes[name], input, { ...options, headers }, spa.investor.id);
}

async function sendRequest(method: string, { path, headers, body }: RawRequest) {
  const startedAt = performance.now();
  const [response] = await once(http.request(server.url + path, { method, headers }).end(body), 'response');
  await once(response.resume(), 'end');
  const durationMs = Math.round(performance.now() - startedAt);
  const tables = await drainWriteLog(server.database.pool);
  return {
    request: `${path.slice(0, EXCERPT_LENGTH)} ${body?.slice(0, EXCERPT_LENGTH) ?? ''}`,
    status: response.statusCode,
    durationMs,
    loggedErrors: logLines.splice(0),
    writtenTables: tables.filter((table) => !ATTEMPT_COUNTER_TABLES.includes(table)),
  };
}

async function sendBadRequests(name: string) {
  const { method } = routes[name];
  const outcomes = [];
  let requests = await createBadRequests(name);
  let isSampleModified = false;
  for (let index = 0; index < requests.length; index += 1) {
    outcomes.push(await sendRequest(method, requests[index]));
    // An accepted variant can use the sample up, which would keep later variants from reaching the write.
    if (isSampleModified && STATE_DEPENDENT_STATUSES.includes(outcomes.at(-1).status)) {
      requests = await createBadRequests(name);
      isSampleModified = false;
      outcomes.push(await sendRequest(method, requests[index]));
    }
    isSampleModified ||= outcomes.at(-1).writtenTables.length > 0;
  }
  return outcomes;
}

function isFailure({ request, status, durationMs, loggedErrors, writtenTables }) {
  const isPartialWrite = status >= 400 && writtenTables.length > 0;
  // PostgreSQL's refusal of a value also answers 400, but only a cursor's sort value is left for it to check.
  const hasEscapedValidation = loggedErrors.length > 0 && !request.includes('cursor=');
  return status >= 500 || durationMs > MAX_DURATION_MS || isPartialWrite || hasEscapedValidation;
}

test.each(Object.keys(routes))('%s answers bad input with no 5xx, delay or partial write', async (name) => {
  const outcomes = await sendBadRequests(name);
  expect(outcomes.filter(isFailure)).toEqual([]);
});

test('the extreme values that were accepted leave every ledger balanced after the sweeps and jobs', async () => {
  await server.runSweeps();
  await server.runJobs();
  expect(await server.findLedgerMismatches()).toEqual([]);
});
