import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/pill';
import type { Tone } from '@/constants/theme';
import type { Order } from '@/contract/routes/orders';
import { hasReceivedPayment, type OrderStatus, type PayStatus } from '@/contract/rules/order-status';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  placed: 'warning',
  packed: 'link',
  shipped: 'progress',
  ready: 'progress',
  done: 'positive',
  cancelled: 'negative',
};

const PAY_STATUS_TONES: Record<PayStatus, Tone> = {
  unpaid: 'warning',
  paid: 'positive',
  failed: 'negative',
  refunded: 'muted',
};

export function OrderStatusPill({ status }: { status: OrderStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`shop.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

/** Renders nothing for a cancelled order that was never paid, since nothing is due. */
export function PayStatusPill({ order: { status, payStatus } }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'cancelled' && !hasReceivedPayment(payStatus)) return null;
  return <Pill label={t(`shop.payStatuses.${payStatus}`)} tone={PAY_STATUS_TONES[payStatus]} />;
}
