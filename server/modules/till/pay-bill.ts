import { ApiError, createFieldError } from '@/contract/api-error';
import type { ParsedInput } from '@/contract/routes';
import type { Bill, BillLine } from '@/contract/routes/bills';
import { sumBy } from '@/contract/rules/money';
import { formatBillNumber } from '@/contract/rules/till';
import type { Transaction } from '@/server/db/database';
import { sql, toInsertValues } from '@/server/db/sql';
import { recordAudit } from '../audit/audit-log';
import { linkAppointmentsToBill } from '../booking/billing';
import { setAppointmentPrice } from '../booking/charge';
import { lockAppointment } from '../booking/queries';
import { sellCourse } from '../courses/sales';
import { sendNotification } from '../notifications/send-notification';
import { sellAtCounter } from '../orders/counter-sale';
import { linkCustomerToBranch } from '../people/branch-customers';
import { lockActiveUser, lockUser } from '../people/users';
import { getBill } from './bill-queries';
import { postTillEntry } from './ledger';
import { describeReceipt } from './messages';
import { priceBill, type PricedBill, type PricedLine, sumProductDiscounts } from './price-bill';

type BillPayment = ParsedInput<'createBill'> & { byUserId: string };

async function assertSellerAtBranch(tx: Transaction, sellerId: string, branchId: string): Promise<void> {
  const seller = await tx.findRow(sql`
    select 1 from employees where user_id = ${sellerId} and branch_id = ${branchId} and end_date is null`);
  if (!seller) throw createFieldError('sellerId', 'invalid');
}

/** Returns the id of the counter sale, or null for a bill without products. */
async function sellProducts(tx: Transaction, payment: BillPayment, bill: PricedBill): Promise<string | null> {
  const { branchId, customerId, lines, usePoints, sellerId, byUserId } = payment;
  if (lines.length === 0) return null;
  if (sellerId) await assertSellerAtBranch(tx, sellerId, branchId);
  const order = await sellAtCounter(tx, {
    branchId,
    customerId,
    lines,
    usePoints,
    discountVnd: sumProductDiscounts(bill.lines),
    sellerId: sellerId ?? byUserId,
    byUserId,
  });

  // The order reads the catalog again, and a price can change between the two reads.
  const quotedVnd = sumBy(bill.lines, (line) => (line.kind === 'product' ? line.qty * line.unitPriceVnd : 0));
  if (order.subtotalVnd !== quotedVnd) {
    throw new ApiError('total_changed', { totalVnd: bill.totalVnd - quotedVnd + order.subtotalVnd });
  }
  return order.id;
}

/** Discounts the line's appointment or sells its course. Returns the line as the bill stores it. */
async function settleLine(tx: Transaction, payment: BillPayment, pricedLine: PricedLine): Promise<BillLine> {
  const { branchId, customerId, byUserId } = payment;
  const { discountVnd, ...line } = pricedLine;
  const priceVnd = line.unitPriceVnd - discountVnd;
  if (line.kind === 'course') {
    const courseId = await sellCourse(tx, { planId: line.refId, customerId, branchId, priceVnd, byUserId });
    return { ...line, refId: courseId };
  }
  if (line.kind === 'appointment' && discountVnd > 0) {
    await setAppointmentPrice(tx, await lockAppointment(tx, line.refId), priceVnd, byUserId);
  }
  return line;
}

async function insertBill(
  tx: Transaction,
  payment: BillPayment,
  { subtotalVnd, discountVnd, pointsUsed, totalVnd }: PricedBill,
  orderId: string | null,
): Promise<string> {
  const { branchId, customerId, changeVnd, byUserId } = payment;
  const values = toInsertValues({
    branchId,
    customerId,
    orderId,
    subtotalVnd,
    discountVnd,
    discountReason: payment.discount?.reason ?? null,
    pointsUsed,
    totalVnd,
    changeVnd,
    byUserId,
    paidAt: tx.now,
  });
  return (await tx.queryRow<{ id: string }>(sql`insert into bills ${values} returning id`)).id;
}

function announceBill(tx: Transaction, bill: Bill, byUserId: string): void {
  const { id: refId, branchId, customerId } = bill;
  if (bill.discountVnd > 0) {
    recordAudit(tx, {
      action: 'bill_discounted',
      byUserId,
      branchId,
      refId,
      subjectUserId: customerId,
      subjectName: formatBillNumber(bill.number),
      before: bill.subtotalVnd,
      after: bill.subtotalVnd - bill.discountVnd,
      note: bill.discountReason,
    });
  }
  sendNotification(tx, { userIds: [customerId], kind: 'bill', refId, texts: describeReceipt(bill) });
  tx.markStale(['bills'], { userIds: [customerId], branchId });
}

/** Prices a bill, takes its tenders and settles every line. Applies no scope. */
export async function payBill(tx: Transaction, payment: BillPayment): Promise<Bill> {
  const { branchId, customerId } = payment;
  // The customer's lock serialises two payments of one visit. A deleted account can still settle a past visit.
  const hasNewPurchase = payment.lines.length > 0 || payment.coursePlanIds.length > 0;
  if (hasNewPurchase) await lockActiveUser(tx, customerId);
  else lockUser(tx, customerId);

  const pricedBill = await priceBill(tx, payment);
  const { totalVnd } = pricedBill;
  const paidVnd = sumBy(payment.payments, ({ amountVnd }) => amountVnd);
  if (paidVnd !== totalVnd) throw new ApiError('payment_mismatch', { totalVnd, paidVnd });

  const orderId = await sellProducts(tx, payment, pricedBill);
  const billId = await insertBill(tx, payment, pricedBill, orderId);
  for (const [lineIndex, pricedLine] of pricedBill.lines.entries()) {
    const line = await settleLine(tx, payment, pricedLine);
    tx.send(sql`insert into bill_lines ${toInsertValues({ billId, lineIndex, ...line })}`);
  }
  for (const tender of payment.payments) postTillEntry(tx, { branchId, billId, ...tender });
  await linkAppointmentsToBill(tx, payment.appointmentIds, { id: billId, branchId, customerId });
  await linkCustomerToBranch(tx, customerId, branchId);

  const bill = await getBill(tx, billId);
  announceBill(tx, bill, payment.byUserId);
  return bill;
}
