import { t } from 'i18next';
import type { Order } from '@/contract/routes/orders';

export function formatPayMethod({ payMethod, fulfilment }: Pick<Order, 'payMethod' | 'fulfilment'>): string {
  return t(`shop.payMethods.${payMethod === 'card' ? 'card' : fulfilment}`);
}

export function formatFulfilment(order: Order): string {
  return order.isCounterSale ? t('shop.counterSale') : t(`shop.fulfilments.${order.fulfilment}`);
}
