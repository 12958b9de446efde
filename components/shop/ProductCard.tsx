import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { RemoteImage } from '@/components/ui/remote-image';
import { Text } from '@/components/ui/text';
import type { Product } from '@/contract/routes/catalog';
import { AddToCartButton } from './AddToCartButton';
import { ProductPrice } from './ProductPrice';

export function ProductCard({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card className="grow gap-0 overflow-hidden p-0">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Product', { id: product.id })}
        className="grow active:opacity-70"
      >
        <RemoteImage url={product.imageUrl} className="aspect-square w-full" />
        <View className="gap-1 p-3">
          <Text variant="label" numberOfLines={3}>
            {product.name}
          </Text>
          <ProductPrice product={product} />
        </View>
        {product.leading && (
          <View className="absolute left-2 top-2 rounded-full bg-page">
            <Pill label={t('shop.featured')} tone="link" />
          </View>
        )}
      </Pressable>
      <View className="px-3 pb-3">
        <AddToCartButton product={product} variant="outline" />
      </View>
    </Card>
  );
}
