import type { Order } from '@/contract/routes/orders';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { settleCommission } from '../finance/commissions';
import { postFinanceEntry } from '../finance/ledger';
import { settleEarnedPoints } from '../points/ledger';
import { toPointSource } from './ledger-sources';

/** Moves earned points, commission and income together as the amount kept for a done order changes. */
export async function settleOrderCharge(
  tx: Transaction,
  order: Order,
  charge: { previousVnd: number; currentVnd: number },
  byUserId: string | null,
): Promise<void> {
  const amountVnd = charge.currentVnd - charge.previousVnd;
  if (amountVnd === 0) return;
  const source = { branchId: order.branchId, sourceType: 'order', sourceId: order.id } as const;

  const [{ sellerId }] = await Promise.all([
    tx.queryRow<{ sellerId: string | null }>(sql`select seller_id from orders where id = ${order.id}`),
    settleEarnedPoints(tx, { ...toPointSource(order), reason: 'order' }, charge),
    postFinanceEntry(tx, {
      ...source,
      kind: 'income',
      category: 'product',
      amountVnd,
      note: order.code,
      byUserId,
    }),
  ]);
  if (sellerId) await settleCommission(tx, { ...source, employeeId: sellerId }, charge);
}
