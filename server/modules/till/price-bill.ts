import { ApiError, createFieldError } from '@/contract/api-error';
import type { ParsedInput } from '@/contract/routes';
import type { BillLine, BillQuote } from '@/contract/routes/bills';
import type { OrderQuote } from '@/contract/routes/orders';
import { sumBy } from '@/contract/rules/money';
import { calculateOrderTotals } from '@/contract/rules/order-totals';
import { POINT_VALUE_VND } from '@/contract/rules/points';
import { allocateDiscount } from '@/contract/rules/till';
import type { Db } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { getBranch } from '../catalog/branches';
import { getCoursePlanOnSale } from '../courses/plans';
import { quoteOrder } from '../orders/quote';

type BillContents = ParsedInput<'quoteBill'>;
type ProductQuote = Pick<OrderQuote, 'lines' | 'pointsBalance'>;

export interface PricedLine extends BillLine {
  /** The line's share of the bill's discount. */
  discountVnd: number;
}

export interface PricedBill extends BillQuote {
  lines: PricedLine[];
}

async function loadAppointmentLines(db: Db, contents: BillContents): Promise<BillLine[]> {
  const { branchId, customerId, appointmentIds } = contents;
  if (appointmentIds.length === 0) return [];
  const rows = await db.queryRows<BillLine & { isPaid: boolean; isCompleted: boolean }>(sql`
    select 'appointment' as kind, a.id as ref_id, s.name, 1 as qty, a.price_vnd as unit_price_vnd,
      a.bill_id is not null or a.course_id is not null as is_paid, a.status = 'completed' as is_completed
    from appointments a join services s on s.id = a.service_id
    where a.id = any(${appointmentIds}) and a.branch_id = ${branchId} and a.customer_id = ${customerId}
    order by a.start_at`);
  if (rows.length < new Set(appointmentIds).size) throw new ApiError('not_found');

  return rows.map(({ isPaid, isCompleted, ...line }) => {
    if (isPaid) throw new ApiError('already_paid', { appointmentId: line.refId });
    if (!isCompleted) throw new ApiError('visit_not_completed', { appointmentId: line.refId });
    return line;
  });
}

async function quoteProducts(db: Db, { branchId, customerId, lines }: BillContents): Promise<ProductQuote> {
  return lines.length === 0
    ? { lines: [], pointsBalance: 0 }
    : quoteOrder(db, { branchId, customerId, lines });
}

function toProductLines(quote: ProductQuote): BillLine[] {
  return quote.lines.map(({ productId, productName, qty, unitPriceVnd, available }) => {
    if (available !== null) throw new ApiError('not_enough_stock', { productId, productName, available });
    return { kind: 'product', refId: productId, name: productName, qty, unitPriceVnd };
  });
}

async function loadCourseLines(db: Db, { branchId, coursePlanIds }: BillContents): Promise<BillLine[]> {
  if (coursePlanIds.length === 0) return [];
  if (!(await getBranch(db, branchId)).active) throw new ApiError('branch_not_selling');
  const lines: BillLine[] = [];
  for (const planId of coursePlanIds) {
    const { name, priceVnd } = await getCoursePlanOnSale(db, planId);
    lines.push({ kind: 'course', refId: planId, name, qty: 1, unitPriceVnd: priceVnd });
  }
  return lines;
}

export function sumProductDiscounts(lines: readonly PricedLine[]): number {
  return sumBy(lines, (line) => (line.kind === 'product' ? line.discountVnd : 0));
}

/** The one pricing path of a bill, for the quote and for the payment. */
export async function priceBill(db: Db, contents: BillContents): Promise<PricedBill> {
  const appointmentLines = await loadAppointmentLines(db, contents);
  const productQuote = await quoteProducts(db, contents);
  const undiscountedLines = [
    ...appointmentLines,
    ...toProductLines(productQuote),
    ...(await loadCourseLines(db, contents)),
  ];
  if (undiscountedLines.length === 0) throw createFieldError('lines', 'required');

  const amountsVnd = undiscountedLines.map((line) => line.qty * line.unitPriceVnd);
  const subtotalVnd = sumBy(amountsVnd, (amountVnd) => amountVnd);
  const discountVnd = contents.discount?.amountVnd ?? 0;
  if (discountVnd > subtotalVnd) throw new ApiError('discount_exceeds_subtotal', { subtotalVnd });

  const sharesVnd = allocateDiscount(amountsVnd, discountVnd);
  const lines = undiscountedLines.map((line, index) => ({ ...line, discountVnd: sharesVnd[index] ?? 0 }));
  const { pointsUsed } = calculateOrderTotals(productQuote.lines, {
    discountVnd: sumProductDiscounts(lines),
    spendablePoints: contents.usePoints ? productQuote.pointsBalance : 0,
  });
  const totalVnd = subtotalVnd - discountVnd - pointsUsed * POINT_VALUE_VND;
  return { lines, subtotalVnd, discountVnd, pointsUsed, totalVnd };
}
