import {
  type FinanceEntry,
  type FinanceTotals,
  FINANCE_CATEGORIES,
  FINANCE_KINDS,
  HOLDER_ACTORS,
  type ReportScope,
} from '@/contract/routes/finance';
import { toProfitVnd } from '@/contract/rules/finance';
import { sumBy } from '@/contract/rules/money';
import { shiftMonth, toLocalDate } from '@/contract/rules/time';
import type { HandlerContext, Handlers } from '../handler';
import { filterByScope, filterRecords, getRecord, insertRecord, toPage, toSinglePage } from '../records';
import type { Store } from '../store';

type NewEntry = Pick<FinanceEntry, 'branchId' | 'kind' | 'category' | 'amountVnd' | 'date'> &
  Partial<FinanceEntry>;

function postEntry(store: Store, entry: NewEntry): FinanceEntry {
  return insertRecord(store.financeEntries, {
    sourceType: null,
    sourceId: null,
    sourceName: null,
    productId: null,
    reversesId: null,
    isReversed: false,
    byUserId: null,
    byUserName: null,
    ...entry,
    note: entry.note || null,
    branchName: getRecord(store.branches, entry.branchId).name,
    createdAt: store.timestamp,
  });
}

export function postIncome(
  store: Store,
  sourceType: 'appointment' | 'order',
  source: { id: string; branchId: string },
  amountVnd: number,
): void {
  postEntry(store, {
    branchId: source.branchId,
    kind: 'income',
    category: sourceType === 'order' ? 'product' : 'service',
    amountVnd,
    date: toLocalDate(store.now),
    sourceType,
    sourceId: source.id,
  });
}

export function listReportBranches({ store, scope, input }: HandlerContext<ReportScope>) {
  const branches = store.branches.map((branch) => ({ ...branch, branchId: branch.id }));
  return filterByScope(
    branches,
    input.heldAs ? scope.narrowTo(HOLDER_ACTORS[input.heldAs]) : scope,
    input.branchId,
  );
}

/** `period` is a month or a date; all entries match when it is omitted. */
export function listReportEntries(context: HandlerContext<ReportScope>, period = ''): FinanceEntry[] {
  const branchIds = listReportBranches(context).map((branch) => branch.id);
  return context.store.financeEntries.filter(
    ({ branchId, date }) => branchIds.includes(branchId) && date.startsWith(period),
  );
}

function sumAmounts(entries: FinanceEntry[]): number {
  return sumBy(entries, (entry) => entry.amountVnd);
}

export function calculateTotals(entries: FinanceEntry[]): FinanceTotals {
  return {
    incomeVnd: sumAmounts(filterRecords(entries, { kind: 'income' })),
    expenseVnd: sumAmounts(filterRecords(entries, { kind: 'expense' })),
    profitVnd: sumBy(entries, toProfitVnd),
  };
}

export const financeHandlers: Handlers = {
  createFinanceEntry({ store, scope, input }) {
    scope.requireBranch(input.branchId);
    const { id: byUserId, name: byUserName } = getRecord(store.users, scope.userId);
    return postEntry(store, { ...input, byUserId, byUserName });
  },

  listFinanceEntries(context) {
    const { month, date, kind, category } = context.input;
    const entries = filterRecords(listReportEntries(context, month), { date, kind, category });
    return toPage(entries.toReversed(), context.input);
  },

  getFinanceSummary(context) {
    const monthTotals = [];
    for (let month = context.input.from; month <= context.input.to; month = shiftMonth(month, 1))
      monthTotals.push({ month, ...calculateTotals(listReportEntries(context, month)) });
    return toSinglePage(monthTotals);
  },

  listBranchTotals(context) {
    const entries = listReportEntries(context, context.input.month);
    return toSinglePage(
      listReportBranches(context).map(({ id, name }) => ({
        id,
        name,
        ...calculateTotals(filterRecords(entries, { branchId: id })),
      })),
    );
  },

  listCategoryTotals(context) {
    const entries = listReportEntries(context, context.input.month);
    const totals = FINANCE_KINDS.flatMap((kind) =>
      FINANCE_CATEGORIES.map((category) => ({
        kind,
        category,
        amountVnd: sumAmounts(filterRecords(entries, { kind, category })),
        entryCount: null,
      })),
    );
    return toSinglePage(totals.filter((total) => total.amountVnd !== 0));
  },
};
