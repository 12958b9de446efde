import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '@/components/orders/OrderTotalsSection';
import { CartLineRow } from '@/components/shop/CartLineRow';
import { EmptyCartSection } from '@/components/shop/EmptyCartSection';
import { RowGroup } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { applyDiscount, sumBy } from '@/contract/rules/money';
import { useCartLines } from '@/hooks/useCartLines';
import type { ScreenProps } from '@/lib/navigation';

export function CartScreen({ navigation }: ScreenProps<'Cart'>): ReactElement {
  const { t } = useTranslation();
  const cart = useCartLines();
  if (cart.data?.length === 0) {
    return (
      <Screen title={t('shop.cart.title')}>
        <EmptyCartSection />
      </Screen>
    );
  }

  const footer = cart.data && (
    <>
      <AmountRow
        label={t('shop.subtotal')}
        amountVnd={sumBy(
          cart.data,
          ({ product, qty }) => qty * applyDiscount(product.priceVnd, product.discountPct),
        )}
        isTotal
      />
      <WriteButton
        label={t('shop.checkout.title')}
        isDisabled={cart.data.some((line) => !line.product.active)}
        onPress={() => navigation.navigate('Checkout')}
      />
    </>
  );
  return (
    <Screen title={t('shop.cart.title')} footer={footer}>
      <QueryView query={cart}>
        {(lines) => (
          <>
            <RowGroup>
              {lines.map((line) => (
                <CartLineRow key={line.product.id} line={line} />
              ))}
            </RowGroup>
            <Text variant="caption">{t('shop.cart.priceHint')}</Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
