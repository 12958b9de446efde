import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import type { RouteName } from '@/contract/routes';
import { createApiClient } from '@/test/support/api-client';
import { type Cluster, PROCESS_INDEXES } from '../support/cluster';
import type { Random } from '../support/random';
import { applyTimeout } from '../support/timeouts';

const MAX_ATTEMPTS = 100;
const RETRY_DELAY_MS = 20;
const REPLY_TIMEOUT_MS = 30_000;

// A kill seldom falls between a commit and its reply, so the client also discards some replies.
const DISCARDED_REPLY_PERCENT = 3;

export interface Operation {
  name: RouteName;
  input: object;
  status: number;
  body: object;
  attemptCount: number;
}

/** `fetch` rejects with a TypeError when the connection is refused or reset. */
function ignoreNetworkError(error: unknown) {
  if (!(error instanceof TypeError)) throw error;
}

/**
 * Returns a function that repeats a request under one idempotency key, on either process, until it is
 * accepted or refused. It appends the outcome to `operations` and returns the body, or undefined for a refusal.
 */
export function createRetryingSender(cluster: Cluster, random: Random, operations: Operation[]) {
  return async function sendRequest(user: { token?: string }, name: RouteName, input: object, headers = {}) {
    const options = { headers: { ...headers, 'Idempotency-Key': randomUUID() } };
    for (let attemptCount = 1; attemptCount <= MAX_ATTEMPTS; attemptCount += 1) {
      const client = createApiClient(cluster.getUrl(random.pickItem(PROCESS_INDEXES)), user.token);
      const request = client.send(name, input, options).catch(ignoreNetworkError);
      const reply = await applyTimeout(`reply to ${name}`, REPLY_TIMEOUT_MS, request);

      const isDiscarded = random.nextInteger(1, 100) <= DISCARDED_REPLY_PERCENT;
      if (reply && reply.status !== 500 && !isDiscarded) {
        operations.push({ name, input, status: reply.status, body: reply.body, attemptCount });
        return reply.status < 400 ? reply.body : undefined;
      }
      await delay(RETRY_DELAY_MS);
    }
    throw new Error(`${name} was neither accepted nor refused in ${MAX_ATTEMPTS} attempts`);
  };
}
