import CreditCard from 'lucide-react-native/icons/credit-card';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineError } from '@/components/ui/notice';
import { WriteButton } from '@/components/ui/write-button';
import type { Order } from '@/contract/routes/orders';
import { useCreateOrderPayment } from '@/hooks/queries/orders';
import { openPaymentPage, PAYMENT_RETURN_TARGET } from '@/lib/payment-page';

/** Reopens the pending attempt, or starts a new one after a failure. */
export function PayOrderButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const createPayment = useCreateOrderPayment();
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  function openPage(checkoutUrl: string): void {
    setHasOpenFailed(false);
    openPaymentPage(order.id, checkoutUrl).catch(() => setHasOpenFailed(true));
  }

  function startPayment(): void {
    if (order.checkoutUrl) {
      openPage(order.checkoutUrl);
      return;
    }
    createPayment.mutate(
      { id: order.id, returnTo: PAYMENT_RETURN_TARGET },
      { onSuccess: ({ checkoutUrl }) => openPage(checkoutUrl) },
    );
  }

  return (
    <>
      {hasOpenFailed && <InlineError message={t('shop.order.paymentPageFailed')} />}
      <WriteButton
        icon={CreditCard}
        label={t(order.payStatus === 'failed' ? 'shop.order.payAgain' : 'shop.order.payNow')}
        mutation={createPayment}
        onPress={startPayment}
      />
    </>
  );
}
