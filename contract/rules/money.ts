export function groupDigits(value: number, separator = '.'): string {
  const digits = String(Math.abs(value)).replace(/\B(?=(\d{3})+$)/g, separator);
  return value < 0 ? `−${digits}` : digits;
}

/** `450.000 ₫` in both languages, with a no-break space. */
export function formatVnd(amountVnd: number): string {
  return `${groupDigits(amountVnd)}\u00a0₫`;
}

/** `percent` (up to two decimals) of `amountVnd`, rounded toward zero. BigInt keeps large amounts exact. */
export function applyPercent(amountVnd: number, percent: number): number {
  return Number((BigInt(amountVnd) * BigInt(Math.round(percent * 100))) / 10_000n);
}

export function applyDiscount(priceVnd: number, discountPct: number): number {
  return priceVnd - applyPercent(priceVnd, discountPct);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}
