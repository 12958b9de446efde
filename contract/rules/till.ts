import { sumBy } from './money';

export const TENDER_METHODS = ['cash', 'transfer', 'terminal'] as const;
export type TenderMethod = (typeof TENDER_METHODS)[number];
export type AmountsByMethod = Record<TenderMethod, number>;

const CASH_ROUNDING_STEPS_VND = [1, 50_000, 100_000, 500_000, 1_000_000];
const MAX_CASH_SUGGESTIONS = 3;

/** Splits `discountVnd` in proportion to `amountsVnd`. Rounding the running total makes the shares add up exactly. */
export function allocateDiscount(amountsVnd: readonly number[], discountVnd: number): number[] {
  const totalVnd = sumBy(amountsVnd, (amountVnd) => amountVnd);
  if (totalVnd === 0) return amountsVnd.map(() => 0);

  function getCumulativeShare(itemCount: number): number {
    const cumulativeVnd = sumBy(amountsVnd.slice(0, itemCount), (amountVnd) => amountVnd);
    return Number((BigInt(cumulativeVnd) * BigInt(discountVnd)) / BigInt(totalVnd));
  }
  return amountsVnd.map((_, index) => getCumulativeShare(index + 1) - getCumulativeShare(index));
}

/** The exact amount, then the next round amounts that a customer is likely to pay with. */
export function listCashSuggestions(dueVnd: number): number[] {
  const amountsVnd = CASH_ROUNDING_STEPS_VND.map((stepVnd) => Math.ceil(dueVnd / stepVnd) * stepVnd);
  return [...new Set(amountsVnd)].slice(0, MAX_CASH_SUGGESTIONS);
}

export function mapTenderMethods(getAmountVnd: (method: TenderMethod) => number): AmountsByMethod {
  return {
    cash: getAmountVnd('cash'),
    transfer: getAmountVnd('transfer'),
    terminal: getAmountVnd('terminal'),
  };
}

export function calculateExpectedAmounts(netVnd: AmountsByMethod, openingCashVnd: number): AmountsByMethod {
  return { ...netVnd, cash: netVnd.cash + openingCashVnd };
}

export function sumTenderMethods(amountsVnd: AmountsByMethod): number {
  return sumBy(TENDER_METHODS, (method) => amountsVnd[method]);
}

/** `42` as `#000042`. */
export function formatBillNumber(billNumber: number): string {
  return `#${String(billNumber).padStart(6, '0')}`;
}
