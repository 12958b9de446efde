import { ACCESS } from '@/contract/access';
import type { BranchMonth, CommissionTotal, Payslip } from '@/contract/routes/payroll';
import type { Db, Transaction } from '@/server/db/database';
import { type Sql, sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';

/** Selects from the alias `p`. */
export const SELECT_PAYSLIPS = sql`
  select p.*, u.name as employee_name, u.avatar_url as employee_avatar_url, b.name as branch_name
  from payslips p
  join users u on u.id = p.employee_id
  join branches b on b.id = p.branch_id`;

export function matchOwnPayslips(scope: Scope): Sql {
  return sql`(p.employee_id = ${scope.userId} and p.status = 'published')`;
}

/** A payslip is visible to its branch's managers, and to its employee once published. */
export function getVisiblePayslip(db: Db, scope: Scope, id: string): Promise<Payslip> {
  const isManaged = scope.narrowTo(ACCESS.manager).matchBranch(sql`p.branch_id`);
  return db.queryRow(
    sql`${SELECT_PAYSLIPS} where p.id = ${id} and (${matchOwnPayslips(scope)} or ${isManaged})`,
  );
}

export function listBranchPayslips(
  db: Db,
  scope: Scope,
  { branchId, month }: BranchMonth,
): Promise<Payslip[]> {
  return db.queryRows(sql`
    ${SELECT_PAYSLIPS}
    where ${scope.matchBranch(sql`p.branch_id`, branchId)} and p.month = ${month}
    order by u.search_name, p.id`);
}

/** Serialises a branch's payroll writes across months, since commission moves from one month to the next. */
export function lockPayroll(tx: Transaction, scope: Scope, branchId: string): void {
  scope.requireBranch(branchId);
  tx.acquireLock(`payroll:${branchId}`);
}

/** Locks the payroll of the payslip's branch and returns the payslip's current state. */
export async function lockPayslip(tx: Transaction, scope: Scope, id: string): Promise<Payslip> {
  const { branchId } = await getVisiblePayslip(tx, scope, id);
  lockPayroll(tx, scope, branchId);
  return getVisiblePayslip(tx, scope, id);
}

/** The FROM and WHERE clauses of a payslip's commission entries `c` with their services `s`. */
function buildCommissionSource(payslipId: string): Sql {
  return sql`
    from commission_entries c
    left join appointments a on c.source_type = 'appointment' and a.id = c.source_id
    left join services s on s.id = a.service_id
    where c.payslip_id = ${payslipId}`;
}

export function selectCommissionEntries(payslipId: string): Sql {
  return sql`
    select c.id, c.source_type, c.source_id, c.base_vnd, c.percent, c.amount_vnd, c.at,
      s.name as service_name, s.category as service_category
    ${buildCommissionSource(payslipId)}`;
}

export function listCommissionTotals(db: Db, payslipId: string): Promise<CommissionTotal[]> {
  return db.queryRows(sql`
    select service_id, service_name, service_category, count(*) as source_count, sum(source_vnd) as amount_vnd,
      case when min(source_vnd) = max(source_vnd) then min(source_vnd) end as unit_vnd
    from (
      select s.id as service_id, s.name as service_name, s.category as service_category,
        sum(c.amount_vnd) as source_vnd
      ${buildCommissionSource(payslipId)}
      group by s.id, c.source_id) sources
    group by service_id, service_name, service_category
    order by amount_vnd desc, service_name`);
}
