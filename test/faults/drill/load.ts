import { type Cluster, PROCESS_INDEXES } from '../support/cluster';
import { createRandom, type Random } from '../support/random';
import { waitUntil } from '../support/timeouts';
import { createRetryingSender, type Operation } from './retrying-client';
import { SCENARIOS } from './scenarios';

const USER_COUNT = 16;
const PROGRESS_TIMEOUT_MS = 120_000;
const CUTS_PER_KILL = 2;

export interface LoadOptions {
  /** Fixes each user's choices and the order of the faults. Their interleaving depends on timing. */
  seed: string;
  minOperationCount: number;
  minKillCount: number;
}

/** Runs the scenarios concurrently, while it cuts connections and kills processes, until both minimums are met. */
export async function runLoadWithFaults(cluster: Cluster, chain, options: LoadOptions) {
  const { seed, minOperationCount, minKillCount } = options;
  const operations: Operation[] = [];
  const sendRequest = createRetryingSender(cluster, createRandom(`${seed}:client`), operations);
  const errors: unknown[] = [];
  let killCount = 0;
  let cutConnectionCount = 0;

  const isRunning = () =>
    errors.length === 0 && (operations.length < minOperationCount || killCount < minKillCount);

  async function runUser(userIndex: number) {
    const random = createRandom(`${seed}:user-${userIndex}`);
    while (isRunning()) {
      const runScenario = random.pickItem(SCENARIOS);
      const spa = random.pickItem(chain.branches);
      await runScenario({ ...chain, sendRequest, random, spa, customer: random.pickItem(chain.customers) });
    }
  }

  /** Faults are spaced by operations instead of time, so that their density is the same on any machine. */
  function waitForNextFault(random: Random) {
    const meanInterval = Math.floor(minOperationCount / minKillCount / (CUTS_PER_KILL + 1));
    const targetCount = operations.length + random.nextInteger(1, 2 * meanInterval);
    const isDue = () => operations.length >= targetCount || !isRunning();
    return waitUntil(`${targetCount} operations`, PROGRESS_TIMEOUT_MS, isDue);
  }

  async function injectFaults() {
    const random = createRandom(`${seed}:faults`);
    while (isRunning()) {
      for (let cutIndex = 0; cutIndex < CUTS_PER_KILL; cutIndex += 1) {
        await waitForNextFault(random);
        cutConnectionCount += await cluster.cutConnections(random.pickItem(PROCESS_INDEXES));
      }
      await waitForNextFault(random);
      const processIndex = random.pickItem(PROCESS_INDEXES);
      await cluster.killProcess(processIndex);
      killCount += 1;
      await cluster.startProcess(processIndex);
    }
  }

  const tasks = [injectFaults(), ...Array.from({ length: USER_COUNT }, (_, index) => runUser(index))];
  await Promise.all(tasks.map((task) => task.catch((error) => errors.push(error))));
  if (errors.length > 0) throw errors[0];
  return { operations, killCount, cutConnectionCount };
}
