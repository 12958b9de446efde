import { TODAY } from './test-server';

export const THIS_MONTH = TODAY.slice(0, 7);

/** The input of `createFinanceEntry`: today's rent of 30,000,000 ₫, unless overridden. */
export function buildEntry({ branchId }, fields = {}) {
  return { branchId, kind: 'expense', category: 'rent', amountVnd: 30_000_000, date: TODAY, ...fields };
}
