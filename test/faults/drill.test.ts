import { expect, test } from 'vitest';
import { findWriteMismatches } from './drill/invariants';
import { runDrill } from './drill/run-drill';

test('kills, cut connections and gateway faults break no invariant', { timeout: 150_000 }, async () => {
  const { violations } = await runDrill({
    seed: '1',
    minOperationCount: 600,
    minKillCount: 3,
    waitsForSweep: false,
  });
  expect(violations).toEqual([]);
});

test('the drill reports an acknowledged write that is not stored', () => {
  expect(findWriteMismatches(['bill 1', 'bill 2'], ['bill 1'])).toEqual(['Lost write: bill 2']);
});

test('the drill reports a write that is stored twice', () => {
  expect(findWriteMismatches(['bill 1'], ['bill 1', 'bill 1'])).toEqual([
    'Repeated or unacknowledged write: bill 1',
  ]);
});
