import type { exportsRoutes } from '@/contract/routes/exports';
import { getMonthBounds } from '@/contract/rules/time';
import { matchOptional, type Sql, sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { matchIndividualPay } from '../finance/individual-pay';
import { selectPointsBalance } from '../points/queries';
import { IS_STOCK_LISTED } from '../stock/queries';
import { exportQuery } from './export-query';
import { CUSTOMERS_LAYOUT, FINANCE_LAYOUT, PAYROLL_LAYOUT, STATEMENTS_LAYOUT, STOCK_LAYOUT } from './layouts';

function matchMonth(dateColumn: Sql, month: string | undefined): Sql {
  if (!month) return sql`true`;
  const { firstDate, lastDate } = getMonthBounds(month);
  return sql`${dateColumn} between ${firstDate} and ${lastDate}`;
}

export const exportHandlers: Handlers<typeof exportsRoutes> = {
  exportFinance({ services, scope, input }) {
    const query = sql`
      select entry.date, branch.name as branch_name, entry.category, entry.note, author.name as by_user_name,
        case when entry.kind = 'income' then entry.amount_vnd end as income_vnd,
        case when entry.kind = 'expense' then entry.amount_vnd end as expense_vnd
      from finance_entries entry
      join branches branch on branch.id = entry.branch_id
      left join users author on author.id = entry.by_user_id
      where ${scope.matchBranch(sql`entry.branch_id`, input.branchId)} and ${matchMonth(sql`entry.date`, input.month)}
      order by entry.date, entry.id`;
    return exportQuery(services.database, scope, { cursorName: 'finance', layout: FINANCE_LAYOUT, query });
  },

  exportStatements({ services, scope, input }) {
    const query = sql`
      select month, branch.name as branch_name, income_vnd, visible.payroll_vnd, royalty_pct, royalty_vnd, profit_vnd,
        expense_vnd - coalesce(visible.payroll_vnd, 0) - royalty_vnd as other_expense_vnd,
        royalty_received_vnd, courses_owed_vnd, course_balance_vnd, share.amount_vnd as share_vnd
      from statements statement
      join branches branch on branch.id = statement.branch_id
      left join lateral (
        select statement.payroll_vnd
        where not ${matchIndividualPay(scope, sql`statement.branch_id`, sql`statement.month`)}) visible on true
      left join statement_shares share on share.statement_id = statement.id and share.investor_id = ${scope.userId}
      where statement.status = 'closed' and ${scope.matchBranch(sql`statement.branch_id`, input.branchId)}
        and ${matchOptional(sql`month`, input.month)}
      order by month, branch.search_name`;
    return exportQuery(services.database, scope, {
      cursorName: 'statements',
      layout: STATEMENTS_LAYOUT,
      query,
    });
  },

  exportPayroll({ services, scope, input }) {
    const query = sql`
      select month, branch.name as branch_name, employee.name, payslip.status,
        base_vnd, commission_vnd, allowance_vnd, deduction_vnd, net_vnd
      from payslips payslip
      join branches branch on branch.id = payslip.branch_id
      join users employee on employee.id = payslip.employee_id
      where ${scope.matchBranch(sql`payslip.branch_id`, input.branchId)} and ${matchOptional(sql`month`, input.month)}
      order by month, branch.search_name, employee.search_name`;
    return exportQuery(services.database, scope, { cursorName: 'payroll', layout: PAYROLL_LAYOUT, query });
  },

  exportStock({ services, scope, input }) {
    const query = sql`
      select branch.name as branch_name, stock.name, category, quantity, reserved, available, low_threshold, price_vnd
      from branch_stock stock join branches branch on branch.id = stock.branch_id
      where ${scope.matchBranch(sql`stock.branch_id`, input.branchId)} and ${IS_STOCK_LISTED}
      order by branch.search_name, stock.search_name`;
    return exportQuery(services.database, scope, { cursorName: 'stock', layout: STOCK_LAYOUT, query });
  },

  exportCustomers({ db, services, scope, input }) {
    const query = sql`
      select customer.name, replace(customer.phone, '+84', '0') as phone, customer.birthday, customer.member_code,
        link.first_date, ${selectPointsBalance(sql`customer.id`, db.now)} as points
      from (
        select customer_id, local_date(min(created_at)) as first_date from branch_customers
        where ${scope.matchBranch(sql`branch_id`, input.branchId)} group by customer_id) link
      join users customer on customer.id = link.customer_id
      where customer.deleted_at is null
      order by customer.search_name, customer.id`;
    return exportQuery(services.database, scope, {
      cursorName: 'customers',
      layout: CUSTOMERS_LAYOUT,
      query,
    });
  },
};
