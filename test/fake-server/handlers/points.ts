import { ApiError } from '@/contract/api-error';
import type { PointEntry } from '@/contract/routes/points';
import { sumBy } from '@/contract/rules/money';
import { calculateEarnedPoints, getTier } from '@/contract/rules/points';
import type { Handlers } from '../handler';
import { filterRecords, getRecord, insertRecord, toPage } from '../records';
import type { Store } from '../store';

/** An appointment or an order. */
interface PointSource {
  id: string;
  customerId: string;
  branchName: string;
}

export function getPointsBalance(store: Store, customerId: string): number {
  return sumBy(filterRecords(store.pointEntries, { customerId }), (entry) => entry.delta);
}

export function postPoints(
  store: Store,
  reason: PointEntry['reason'],
  source: PointSource,
  delta: number,
): void {
  if (delta === 0) return;
  const { id: refId, customerId, branchName } = source;
  insertRecord(store.pointEntries, {
    customerId,
    branchName,
    refId,
    reason,
    delta,
    note: null,
    at: store.timestamp,
  });
}

export function earnPoints(
  store: Store,
  reason: 'service' | 'order',
  source: PointSource,
  paidVnd: number,
): void {
  postPoints(store, reason, source, calculateEarnedPoints(paidVnd));
}

export const pointHandlers: Handlers = {
  getMyPoints({ store, scope: { userId } }) {
    const entries = filterRecords(store.pointEntries, { customerId: userId });
    const lifetime = sumBy(entries, ({ reason, delta }) => (reason === 'redeem' ? 0 : delta));
    return {
      balance: getPointsBalance(store, userId),
      lifetime,
      tier: getTier(lifetime),
      memberCode: userId.slice(0, 8).toUpperCase(),
      nextExpiry: null,
    };
  },

  listMyPointEntries: ({ store, scope, input }) =>
    toPage(filterRecords(store.pointEntries, { customerId: scope.userId }).toReversed(), input),

  adjustPoints({ store, scope, input: { id: customerId, branchId, delta, note } }) {
    scope.requireBranch(branchId);
    const balance = getPointsBalance(store, customerId);
    if (balance + delta < 0) throw new ApiError('not_enough_points', { balance });
    const entry = insertRecord(store.pointEntries, {
      customerId,
      branchName: getRecord(store.branches, branchId).name,
      refId: null,
      reason: 'adjust',
      delta,
      note,
      at: store.timestamp,
    });
    return { ...entry, balance: balance + delta };
  },
};
