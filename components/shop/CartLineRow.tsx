import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { InlineError } from '@/components/ui/notice';
import { QuantityStepper } from '@/components/ui/quantity-stepper';
import { RemoteImage } from '@/components/ui/remote-image';
import { Text } from '@/components/ui/text';
import type { CartLine } from '@/hooks/useCartLines';
import { setCartQuantity } from '@/stores/useCartStore';
import { ProductPrice } from './ProductPrice';

export function CartLineRow({ line: { product, qty } }: { line: CartLine }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3 py-3">
      <RemoteImage url={product.imageUrl} className="h-20 w-20 rounded-xl" />
      <View className="flex-1 gap-1">
        <Text variant="strong">{product.name}</Text>
        {product.active ? <ProductPrice product={product} /> : <InlineError message={t('shop.notForSale')} />}
        <View className="flex-row items-center justify-between pt-1">
          <QuantityStepper
            label={product.name}
            value={qty}
            min={1}
            onChange={(value) => setCartQuantity(product.id, value)}
          />
          <IconButton
            icon={Trash}
            label={t('shop.cart.remove', { name: product.name })}
            onPress={() => setCartQuantity(product.id, 0)}
          />
        </View>
      </View>
    </View>
  );
}
