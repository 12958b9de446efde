import { sumBy } from './money';
import { calculateRedeemablePoints, POINT_VALUE_VND } from './points';
import type { StockLine } from './stock';

interface PricedLine extends StockLine {
  unitPriceVnd: number;
}

export interface OrderTotals {
  subtotalVnd: number;
  discountVnd: number;
  pointsUsed: number;
  totalVnd: number;
}

export function getProductQuantity(lines: readonly StockLine[], productId: string): number {
  return sumBy(lines, (line) => (line.productId === productId ? line.qty : 0));
}

/** The discount is applied first, so the points cap is half of the discounted subtotal. */
export function calculateOrderTotals(
  lines: readonly PricedLine[],
  deductions: { discountVnd: number; spendablePoints: number },
): OrderTotals {
  const subtotalVnd = sumBy(lines, (line) => line.qty * line.unitPriceVnd);
  const discountVnd = Math.min(deductions.discountVnd, subtotalVnd);
  const discountedVnd = subtotalVnd - discountVnd;
  const pointsUsed = calculateRedeemablePoints(discountedVnd, deductions.spendablePoints);
  return { subtotalVnd, discountVnd, pointsUsed, totalVnd: discountedVnd - pointsUsed * POINT_VALUE_VND };
}

/**
 * The money and the redeemed points due for `returnedLines`, in proportion to their share of the subtotal.
 * Shares are rounded on the running total, so the refunds of all lines add up to exactly what was paid.
 */
export function calculateRefund(
  order: Omit<OrderTotals, 'discountVnd'> & { lines: readonly (PricedLine & { refundedQty: number })[] },
  returnedLines: readonly StockLine[],
): { amountVnd: number; points: number } {
  if (order.subtotalVnd === 0) return { amountVnd: 0, points: 0 };
  const previousVnd = sumBy(order.lines, (line) => line.refundedQty * line.unitPriceVnd);
  const currentVnd =
    previousVnd +
    sumBy(order.lines, (line) => getProductQuantity(returnedLines, line.productId) * line.unitPriceVnd);

  const calculateShare = (whole: number, partVnd: number): number =>
    Number((BigInt(whole) * BigInt(partVnd)) / BigInt(order.subtotalVnd));
  return {
    amountVnd: calculateShare(order.totalVnd, currentVnd) - calculateShare(order.totalVnd, previousVnd),
    points: calculateShare(order.pointsUsed, currentVnd) - calculateShare(order.pointsUsed, previousVnd),
  };
}
