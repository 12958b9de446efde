import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OrderLineRow } from '@/components/orders/OrderLineRow';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { InlineError } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import type { Checkout } from '@/hooks/useCheckout';
import { setCartQuantity } from '@/stores/useCartStore';

function ShortageRow({ productId, available }: { productId: string; available: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="-mt-2 flex-row items-center gap-3 pb-1">
      <View className="flex-1">
        <InlineError message={t('shop.checkout.shortage', { available })} />
      </View>
      <Button
        variant="link"
        label={available > 0 ? t('shop.checkout.reduceTo', { available }) : t('shop.checkout.removeLine')}
        onPress={() => setCartQuantity(productId, available)}
      />
    </View>
  );
}

export function CheckoutLinesSection({ checkout }: { checkout: Checkout }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('shop.checkout.products')}>
      <QueryView query={checkout.quote}>
        {({ lines, pointsBalance }) => (
          <RowGroup>
            {lines.map((line) => (
              <View key={line.productId}>
                <OrderLineRow line={line} />
                {checkout.hasShortage && line.available !== null && (
                  <ShortageRow productId={line.productId} available={line.available} />
                )}
              </View>
            ))}
            {pointsBalance > 0 && (
              <SwitchRow
                label={t('shop.checkout.usePoints')}
                description={t('shop.checkout.usePointsHint', { balance: pointsBalance })}
                value={checkout.choices.usePoints}
                onChange={(usePoints) => checkout.updateChoices({ usePoints })}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
