import { ACCESS } from '@/contract/access';
import type {
  BranchTotals,
  CategoryTotal,
  financeReportRoutes,
  MonthTotals,
} from '@/contract/routes/finance';
import { toSinglePage } from '@/server/db/pagination';
import { sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { matchIndividualPay, selectReportedCategory } from './individual-pay';
import { matchReportBranch } from './report-scope';
import { getTopSellers } from './top-sellers';

/** Reads income_vnd and expense_vnd from the outer-joined alias `total`. */
const TOTAL_COLUMNS = sql`
  coalesce(total.income_vnd, 0) as income_vnd,
  coalesce(total.expense_vnd, 0) as expense_vnd,
  coalesce(total.income_vnd, 0) - coalesce(total.expense_vnd, 0) as profit_vnd`;

export const reportHandlers: Handlers<typeof financeReportRoutes> = {
  async getFinanceSummary({ db, scope, input }) {
    const { from, to } = input;
    const months = await db.queryRows<MonthTotals>(sql`
      select month, ${TOTAL_COLUMNS}
      from (
        select to_char(first_day, 'YYYY-MM') as month
        from generate_series(${`${from}-01`}::timestamp, ${`${to}-01`}::timestamp, '1 month') first_day) months
      left join (
        select month, sum(income_vnd) as income_vnd, sum(expense_vnd) as expense_vnd from finance_month_totals
        where month between ${from} and ${to} and ${matchReportBranch(scope, sql`branch_id`, input)}
        group by month) total using (month)
      order by month`);
    return toSinglePage(months);
  },

  async listCategoryTotals({ db, scope, input }) {
    const isManagedBranch = scope.narrowTo(ACCESS.manager).matchBranch(sql`branch_id`);
    const categories = await db.queryRows<CategoryTotal>(sql`
      with branch as materialized (
        select b.id as branch_id, ${matchIndividualPay(scope, sql`b.id`, sql`${input.month}::text`)} as is_individual_pay
        from branches b where ${matchReportBranch(scope, sql`b.id`, input)})
      select kind, ${selectReportedCategory(sql`is_individual_pay`)} as category, sum(amount_vnd) as amount_vnd,
        case when bool_and(${isManagedBranch}) then sum(entry_count) end as entry_count
      from branch join finance_totals using (branch_id)
      where month = ${input.month}
      group by 1, 2
      order by kind desc, amount_vnd desc, category`);
    return toSinglePage(categories);
  },

  async listBranchTotals({ db, scope, input }) {
    const branches = await db.queryRows<BranchTotals>(sql`
      select b.id, b.name, ${TOTAL_COLUMNS}
      from branches b
      left join finance_month_totals total on total.branch_id = b.id and total.month = ${input.month}
      where ${matchReportBranch(scope, sql`b.id`, input)}
      order by profit_vnd desc, b.search_name`);
    return toSinglePage(branches);
  },

  getTopSellers: ({ db, scope, input }) => getTopSellers(db, scope, input),
};
