import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { Product } from '@/contract/routes/catalog';
import { applyDiscount, formatVnd } from '@/contract/rules/money';
import { formatDecimal } from '@/lib/format';

export function ProductPrice({
  product: { priceVnd, discountPct },
  isLarge,
}: {
  product: Product;
  isLarge?: boolean;
}): ReactElement {
  const detailVariant = isLarge ? 'caption' : 'small';
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text variant={isLarge ? 'title' : 'strong'} tone="link">
        {formatVnd(applyDiscount(priceVnd, discountPct))}
      </Text>
      {discountPct > 0 && (
        <View className="flex-row gap-2">
          <Text variant={detailVariant} className="line-through">
            {formatVnd(priceVnd)}
          </Text>
          <Text variant={detailVariant} tone="positive" className="font-semibold">
            −{formatDecimal(discountPct)}%
          </Text>
        </View>
      )}
    </View>
  );
}
