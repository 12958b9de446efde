import Gem from 'lucide-react-native/icons/gem';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddToCartButton } from '@/components/shop/AddToCartButton';
import { CartButton } from '@/components/shop/CartButton';
import { ProductPrice } from '@/components/shop/ProductPrice';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { LotusLogo } from '@/components/ui/lotus-logo';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-screen';
import { RemoteImage } from '@/components/ui/remote-image';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import type { Product } from '@/contract/routes/catalog';
import { applyDiscount } from '@/contract/rules/money';
import { calculateEarnedPoints } from '@/contract/rules/points';
import { useProduct } from '@/hooks/queries/products';
import type { ScreenProps } from '@/lib/navigation';
import { useCartQuantity } from '@/stores/useCartStore';

function ProductFooter({ product, onOpenCart }: { product: Product; onOpenCart(): void }): ReactElement {
  const { t } = useTranslation();
  const isInCart = useCartQuantity(product.id) > 0;
  if (!product.active) return <Notice message={t('shop.notForSale')} />;
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">
        <AddToCartButton product={product} />
      </View>
      {isInCart && <Button label={t('shop.cart.view')} onPress={onOpenCart} className="flex-1" />}
    </View>
  );
}

function ProductDetail({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const earnedPoints = calculateEarnedPoints(applyDiscount(product.priceVnd, product.discountPct));
  return (
    <>
      <RemoteImage
        url={product.imageUrl}
        className="aspect-square w-full max-w-sm self-center rounded-2xl"
        placeholder={<LotusLogo width={96} className="opacity-60" />}
      />
      <View className="gap-1">
        <Text variant="caption">{product.category}</Text>
        <Text role="heading" variant="section">
          {product.name}
        </Text>
        <ProductPrice product={product} isLarge />
      </View>
      {product.description ? <Text tone="secondary">{product.description}</Text> : null}
      <RowGroup>
        {earnedPoints > 0 && (
          <ListRow
            icon={Gem}
            title={t('shop.earnsPoints', { count: earnedPoints })}
            subtitle={t('shop.earnsPointsHint')}
          />
        )}
        <ListRow
          icon={Truck}
          title={t('shop.fulfilmentChoices')}
          subtitle={t('shop.fulfilmentChoicesHint')}
        />
      </RowGroup>
    </>
  );
}

export function ProductScreen({ navigation, route }: ScreenProps<'Product'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('shop.product')} query={useProduct({ id: route.params.id })}>
      {(product) => (
        <Screen
          title={t('shop.product')}
          actions={<CartButton />}
          footer={<ProductFooter product={product} onOpenCart={() => navigation.navigate('Cart')} />}
        >
          <ProductDetail product={product} />
        </Screen>
      )}
    </QueryScreen>
  );
}
