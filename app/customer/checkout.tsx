import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPayMethod } from '@/components/orders/order-labels';
import { OrderTotalsSection } from '@/components/orders/OrderTotalsSection';
import { CheckoutFulfilmentSection } from '@/components/shop/CheckoutFulfilmentSection';
import { CheckoutLinesSection } from '@/components/shop/CheckoutLinesSection';
import { EmptyCartSection } from '@/components/shop/EmptyCartSection';
import { EmptyState } from '@/components/ui/empty-state';
import { InlineError } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-screen';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { OptionCard } from '@/components/ui/select';
import { WriteButton } from '@/components/ui/write-button';
import type { Address } from '@/contract/routes/addresses';
import type { Order } from '@/contract/routes/orders';
import { PAYMENT_TIMEOUT_MINUTES } from '@/contract/rules/order-status';
import type { StockLine } from '@/contract/rules/stock';
import { useMyAddresses } from '@/hooks/queries/addresses';
import { useCheckout } from '@/hooks/useCheckout';
import type { ScreenProps } from '@/lib/navigation';
import { openPaymentPage } from '@/lib/payment-page';
import { showSuccess } from '@/lib/toast';
import { clearCart, useCartStore } from '@/stores/useCartStore';

interface CheckoutFormProps {
  lines: StockLine[];
  addresses: Address[];
  onPlaced(order: Order): void;
}

function CheckoutForm({ lines, addresses, onPlaced }: CheckoutFormProps): ReactElement {
  const { t } = useTranslation();
  const checkout = useCheckout(lines, addresses);
  const { choices, quote, createOrder, orderInput } = checkout;

  const footer = quote.data && (
    <>
      <OrderTotalsSection totals={quote.data} />
      {checkout.hasShortage && <InlineError message={t('shop.checkout.resolveShortage')} />}
      <WriteButton
        label={t(`shop.checkout.submit.${choices.payMethod}`)}
        mutation={createOrder}
        isDisabled={!orderInput}
        onPress={() => orderInput && createOrder.mutate(orderInput, { onSuccess: onPlaced })}
      />
    </>
  );
  return (
    <Screen title={t('shop.checkout.title')} footer={footer}>
      <QueryView query={checkout.options}>
        {({ branches, payMethods }) =>
          branches.length === 0 ? (
            <EmptyState icon={Store} title={t('common.branch.none')} />
          ) : (
            <>
              <CheckoutFulfilmentSection checkout={checkout} addresses={addresses} />
              <CheckoutLinesSection checkout={checkout} />
              <Section title={t('shop.checkout.payment')}>
                {payMethods.map((payMethod) => (
                  <OptionCard
                    key={payMethod}
                    label={formatPayMethod({ payMethod, fulfilment: choices.fulfilment })}
                    description={
                      payMethod === 'card'
                        ? t('shop.checkout.cardHint', { minutes: PAYMENT_TIMEOUT_MINUTES })
                        : undefined
                    }
                    isSelected={payMethod === choices.payMethod}
                    onPress={() => checkout.updateChoices({ payMethod })}
                  />
                ))}
              </Section>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

export function CheckoutScreen({ navigation }: ScreenProps<'Checkout'>): ReactElement {
  const { t } = useTranslation();
  const lines = useCartStore((state) => state.lines);
  const savedAddresses = useMyAddresses({});

  function showPlacedOrder({ id, checkoutUrl }: Order): void {
    navigation.reset({
      index: 1,
      routes: [
        { name: 'CustomerTabs', params: { screen: 'Shop' } },
        { name: 'Order', params: { id } },
      ],
    });
    clearCart();
    // If the page does not open, the order screen offers it again and reports the failure.
    if (checkoutUrl) openPaymentPage(id, checkoutUrl).catch(() => {});
    else showSuccess(t('shop.checkout.placed'));
  }

  if (lines.length === 0) {
    return (
      <Screen title={t('shop.checkout.title')}>
        <EmptyCartSection />
      </Screen>
    );
  }
  return (
    <QueryScreen title={t('shop.checkout.title')} query={savedAddresses}>
      {(addresses) => <CheckoutForm lines={lines} addresses={addresses} onPlaced={showPlacedOrder} />}
    </QueryScreen>
  );
}
