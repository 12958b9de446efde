import type { Order } from '@/contract/routes/orders';
import { formatVnd } from '@/contract/rules/money';
import type { Language } from '@/contract/schemas';
import type { NotificationTexts } from '../notifications/send-notification';

const TITLES = {
  to_pack: { vi: 'Có đơn hàng mới cần đóng gói', en: 'New order to pack' },
  paid: { vi: 'Đã nhận thanh toán', en: 'Payment received' },
  payment_failed: { vi: 'Thanh toán không thành công', en: 'Payment failed' },
  packed: { vi: 'Đơn hàng đã được đóng gói', en: 'Order packed' },
  shipped: { vi: 'Đơn hàng đang được giao', en: 'Order on its way' },
  ready: { vi: 'Mời bạn đến nhận hàng', en: 'Order ready for pickup' },
  done: { vi: 'Đơn hàng đã hoàn tất', en: 'Order completed' },
  cancelled: { vi: 'Đơn hàng đã hủy', en: 'Order cancelled' },
} satisfies Record<string, Record<Language, string>>;

type OrderMessage = keyof typeof TITLES;

export function isOrderMessage(eventType: string): eventType is OrderMessage {
  return eventType in TITLES;
}

/** Names no person, so the same text serves the customer and the desk. */
function buildTexts(titles: Record<Language, string>, order: Order, amountVnd: number): NotificationTexts {
  const body = `${order.code} · ${formatVnd(amountVnd)} · ${order.branchName}`;
  return { vi: { title: titles.vi, body }, en: { title: titles.en, body } };
}

export function describeOrder(message: OrderMessage, order: Order): NotificationTexts {
  return buildTexts(TITLES[message], order, order.totalVnd);
}

export function describeCardRefund(order: Order, amountVnd: number): NotificationTexts {
  return buildTexts({ vi: 'Đã hoàn tiền về thẻ của bạn', en: 'Refund sent to your card' }, order, amountVnd);
}
