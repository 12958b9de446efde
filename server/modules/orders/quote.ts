import { ApiError } from '@/contract/api-error';
import type { OrderQuote } from '@/contract/routes/orders';
import { applyDiscount } from '@/contract/rules/money';
import { calculateOrderTotals } from '@/contract/rules/order-totals';
import { mergeStockLines, type StockLine } from '@/contract/rules/stock';
import type { Db } from '@/server/db/database';
import { type Sql, sql } from '@/server/db/sql';
import { selectDiscountPct } from '../catalog/pricing';
import { selectPointsBalance } from '../points/queries';

export interface QuoteRequest {
  branchId: string;
  customerId: string;
  lines: readonly StockLine[];
  usePoints?: boolean;
  discountVnd?: number;
}

interface QuoteRow extends StockLine {
  productName: string;
  imageUrl: string | null;
  priceVnd: number;
  discountPct: number;
  available: number;
  isBranchActive: boolean;
  pointsBalance: number;
}

/** The table `requested (product_id, qty, line_number)`, with one row per product. */
export function toRequestedLinesTable(lines: readonly StockLine[]): Sql {
  const mergedLines = mergeStockLines(lines);
  const productIds = mergedLines.map((line) => line.productId);
  const quantities = mergedLines.map((line) => line.qty);
  return sql`unnest(${productIds}::uuid[], ${quantities}::integer[]) with ordinality requested (product_id, qty, line_number)`;
}

function toQuoteLine(row: QuoteRow): OrderQuote['lines'][number] {
  const { productId, productName, imageUrl, qty, available } = row;
  const unitPriceVnd = applyDiscount(row.priceVnd, row.discountPct);
  return {
    productId,
    productName,
    imageUrl,
    qty,
    unitPriceVnd,
    available: available < qty ? available : null,
  };
}

/** Prices at least one line at today's prices and promotions. A shortage is reported on its line. */
export async function quoteOrder(db: Db, request: QuoteRequest): Promise<OrderQuote> {
  const { branchId, customerId, usePoints, discountVnd = 0 } = request;
  const rows = await db.queryRows<QuoteRow>(sql`
    select s.product_id, s.name as product_name, s.image_url, s.price_vnd, requested.qty,
      ${selectDiscountPct(sql`s.product_id`, branchId, db.now)} as discount_pct,
      case when s.active then s.available else 0 end as available,
      b.active as is_branch_active, ${selectPointsBalance(sql`${customerId}`, db.now)} as points_balance
    from ${toRequestedLinesTable(request.lines)}
    join branch_stock s on s.branch_id = ${branchId} and s.product_id = requested.product_id
    join branches b on b.id = s.branch_id
    order by requested.line_number`);

  const [firstRow] = rows;
  if (!firstRow || rows.length < mergeStockLines(request.lines).length) throw new ApiError('not_found');
  const { isBranchActive, pointsBalance } = firstRow;
  if (!isBranchActive) throw new ApiError('branch_not_selling');

  const lines = rows.map(toQuoteLine);
  const totals = calculateOrderTotals(lines, { discountVnd, spendablePoints: usePoints ? pointsBalance : 0 });
  return { ...totals, lines, pointsBalance };
}

export function assertInStock(quote: OrderQuote): void {
  const shortLine = quote.lines.find((line) => line.available !== null);
  if (!shortLine) return;
  throw new ApiError('not_enough_stock', { productId: shortLine.productId, available: shortLine.available });
}

export function assertExpectedTotal({ totalVnd }: OrderQuote, expectedTotalVnd: number | undefined): void {
  if (expectedTotalVnd !== undefined && expectedTotalVnd !== totalVnd) {
    throw new ApiError('total_changed', { totalVnd });
  }
}
