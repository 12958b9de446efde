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
 * (0 at first) to `currentVnd`, at the rate of the first entry. A seller whom the branch does not employ earns none;
 * a therapist still earns on a visit that is completed after they left.
 */
export async function settleCommission(
  tx: Transaction,
  { employeeId, branchId, sourceType, sourceId }: CommissionSource,
  { previousVnd, currentVnd }: { previousVnd: number; currentVnd: number },
): Promise<void> {
  const rateColumn = sourceType === 'appointment' ? sql`service_commission_pct` : sql`product_commission_pct`;
  const isEligible =
    sourceType === 'appointment' ? sql`true` : sql`branch_id = ${branchId} and end_date is null`;
  const { percent } = await tx.queryRow<{ percent: number | null }>(sql`
    select coalesce(
      (select percent from commission_entries where source_id = ${sourceId} limit 1),
      (select ${rateColumn} from employees
        where user_id = ${employeeId} and ${isEligible} and ${previousVnd === 0})) as percent`);
  if (!percent) return;

  const amountVnd = applyPercent(currentVnd, percent) - applyPercent(previousVnd, percent);
  tx.send(sql`
    insert into commission_entries (employee_id, branch_id, source_type, source_id, base_vnd, percent, amount_vnd, at)
    values (${employeeId}, ${branchId}, ${sourceType}, ${sourceId},
      ${currentVnd - previousVnd}, ${percent}, ${amountVnd}, ${tx.now})`);
}

/** Makes `entryIds` exactly the entries that the payslip pays. Each must be unpaid or already on that payslip. */
export async function assignCommissions(
  tx: Transaction,
  payslipId: string,
  entryIds: string[],
): Promise<void> {
  const assignedCount = await tx.execute(sql`
    with released as (
      update commission_entries set payslip_id = null where payslip_id = ${payslipId} and id <> all(${entryIds}))
    update commission_entries set payslip_id = ${payslipId}
    where id = any(${entryIds}) and (payslip_id is null or payslip_id = ${payslipId})`);
  if (assignedCount < entryIds.length) {
    throw new Error(
      `a commission entry for payslipId ${payslipId} was assigned to another payslip concurrently`,
    );
  }
}
