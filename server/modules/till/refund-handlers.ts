import { ApiError } from '@/contract/api-error';
import type { Refund } from '@/contract/routes/bills';
import type { refundRoutes } from '@/contract/routes/refunds';
import type { Transaction } from '@/server/db/database';
import { sql, toInsertValues } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import type { Scope } from '@/server/http/scope';
import { recordAudit } from '../audit/audit-log';
import { setAppointmentPrice } from '../booking/charge';
import { lockAppointment } from '../booking/queries';
import { lockCourse } from '../courses/queries';
import { refundUnusedSessions } from '../courses/sales';
import { sendNotification } from '../notifications/send-notification';
import { refundOrderLines } from '../orders/refund-lines';
import { REFUND_COLUMNS } from './bill-queries';
import { postTillEntry } from './ledger';
import { describeRefund } from './messages';

/** What is refunded. `billId` is null for an order from the app and for an imported course. */
interface RefundSource extends Pick<Refund, 'sourceType' | 'sourceId'> {
  branchId: string;
  customerId: string;
  billId: string | null;
  name: string;
}

const SELECT_SOURCES = {
  appointment: sql`
    select id, branch_id, customer_id, bill_id, (select name from services where id = service_id) as name
    from appointments`,
  order: sql`
    select id, branch_id, customer_id, (select id from bills where order_id = orders.id) as bill_id, code as name
    from orders`,
  course: sql`
    select id, branch_id, customer_id, name,
      (select bill_id from bill_lines where ref_id = courses.id and kind = 'course') as bill_id
    from courses`,
};

async function getRefundSource(
  tx: Transaction,
  scope: Scope,
  sourceType: Refund['sourceType'],
  sourceId: string,
): Promise<RefundSource> {
  const source = await tx.queryRow<Omit<RefundSource, 'sourceType' | 'sourceId'>>(sql`
    select branch_id, customer_id, bill_id, name from (${SELECT_SOURCES[sourceType]}) source
    where id = ${sourceId} and ${scope.matchBranch(sql`branch_id`)}`);
  return { ...source, sourceType, sourceId };
}

/** Takes the money out of the till and tells the customer. The source's own module has reversed the rest. */
async function recordRefund(
  tx: Transaction,
  { customerId, name, ...source }: RefundSource,
  payout: Pick<Refund, 'amountVnd' | 'method' | 'reason'> & { byUserId: string },
): Promise<Refund> {
  const { branchId, billId, sourceType, sourceId } = source;
  const { amountVnd, method, reason, byUserId } = payout;
  const refund = await tx.queryRow<Refund>(sql`
    insert into refunds ${toInsertValues({ ...source, ...payout, refundedAt: tx.now })}
    returning ${REFUND_COLUMNS}`);
  if (method) postTillEntry(tx, { branchId, method, amountVnd: -amountVnd, refundId: refund.id });

  recordAudit(tx, {
    action: 'refund_issued',
    byUserId,
    branchId,
    subjectUserId: customerId,
    subjectName: name,
    refId: sourceId,
    after: amountVnd,
    note: reason,
  });
  sendNotification(tx, {
    userIds: [customerId],
    kind: billId ? 'bill' : sourceType,
    refId: billId ?? sourceId,
    texts: describeRefund(refund, name),
  });
  tx.markStale(['bills'], { userIds: [customerId], branchId });
  return refund;
}

export const refundHandlers: Handlers<typeof refundRoutes> = {
  async refundAppointment({ tx, scope, input: { id, amountVnd, method, reason } }) {
    const byUserId = scope.userId;
    const source = await getRefundSource(tx, scope, 'appointment', id);
    const appointment = await lockAppointment(tx, id);
    const refundableVnd = source.billId ? appointment.priceVnd : 0;
    if (amountVnd > refundableVnd) throw new ApiError('refund_exceeds_payment', { refundableVnd });

    await setAppointmentPrice(tx, appointment, appointment.priceVnd - amountVnd, byUserId);
    return recordRefund(tx, source, { amountVnd, method, reason, byUserId });
  },

  async refundOrder({ tx, scope, input: { id, lines, restock, method, reason } }) {
    const byUserId = scope.userId;
    const source = await getRefundSource(tx, scope, 'order', id);
    const { amountVnd, isRefundedToCard } = await refundOrderLines(tx, {
      orderId: id,
      lines,
      restock,
      byUserId,
    });
    return recordRefund(tx, source, {
      amountVnd,
      method: isRefundedToCard ? null : method,
      reason,
      byUserId,
    });
  },

  async refundCourse({ tx, scope, input: { id, method, reason } }) {
    const byUserId = scope.userId;
    const source = await getRefundSource(tx, scope, 'course', id);
    const { amountVnd } = refundUnusedSessions(tx, await lockCourse(tx, id), byUserId);
    return recordRefund(tx, source, { amountVnd, method, reason, byUserId });
  },
};
