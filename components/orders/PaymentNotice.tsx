import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { WriteButton } from '@/components/ui/write-button';
import type { Order } from '@/contract/routes/orders';
import { getPaymentDeadline, isAwaitingCardPayment } from '@/contract/rules/order-status';
import { toLocalTime } from '@/contract/rules/time';
import { useRetryOrderRefund } from '@/hooks/queries/orders';

/** Explains a card payment or a refund that is outstanding. Only the desk is told that a refund is stuck. */
export function PaymentNotice({ order, isDesk }: { order: Order; isDesk: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const retryRefund = useRetryOrderRefund();
  const amountVnd = order.pendingRefundVnd;

  if (isAwaitingCardPayment(order)) {
    const time = toLocalTime(getPaymentDeadline(order));
    return (
      <Notice
        icon={Clock}
        message={t(isDesk ? 'shop.order.awaitingPayment' : 'shop.order.payBy', { time })}
      />
    );
  }
  if (isDesk && order.isRefundStuck) {
    return (
      <>
        <Notice tone="negative" message={t('shop.order.refundStuck', { amountVnd })} />
        <WriteButton
          variant="outline"
          label={t('shop.order.retryRefund')}
          mutation={retryRefund}
          onPress={() => retryRefund.mutate({ id: order.id })}
        />
      </>
    );
  }
  return amountVnd > 0 ? <Notice tone="link" message={t('shop.order.refundPending', { amountVnd })} /> : null;
}
