import { applyPercent } from '@/contract/rules/money';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';

interface CommissionSource {
  employeeId: string;
  branchId: string;
  sourceType: 'appointment' | 'order';
  sourceId: string;
}

/**
 * The one writer of the commission ledger, which payroll reads. Follows a charge from `previousVnd`
 * (0 at first) to `currentVnd`, at the rate of the first entry. A seller who is no employee earns none.
 */
export async function settleCommission(
  tx: Transaction,
  { employeeId, branchId, sourceType, sourceId }: CommissionSource,
  { previousVnd, currentVnd }: { previousVnd: number; currentVnd: number },
): Promise<void> {
  const rateColumn = sourceType === 'appointment' ? sql`service_commission_pct` : sql`product_commission_pct`;
  const rate = await tx.findRow<{ percent: number }>(
    previousVnd === 0
      ? sql`select ${rateColumn} as percent from employees where user_id = ${employeeId}`
      : sql`select percent from commission_entries where source_id = ${sourceId} order by id limit 1`,
  );
  if (!rate?.percent) return;

  const amountVnd = applyPercent(currentVnd, rate.percent) - applyPercent(previousVnd, rate.percent);
  await tx.execute(sql`
    insert into commission_entries (employee_id, branch_id, source_type, source_id, base_vnd, percent, amount_vnd, at)
    values (${employeeId}, ${branchId}, ${sourceType}, ${sourceId},
      ${currentVnd - previousVnd}, ${rate.percent}, ${amountVnd}, ${tx.now})`);
}
