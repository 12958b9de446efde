import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/button';
import { QuantityStepper } from '@/components/ui/quantity-stepper';
import { Text } from '@/components/ui/text';
import { LIMITS } from '@/contract/limits';
import type { Product } from '@/contract/routes/catalog';
import { addToCart, setCartQuantity, useCartQuantity, useCartStore } from '@/stores/useCartStore';

/** Becomes a stepper once the product is in the cart. */
export function AddToCartButton({
  product,
  variant,
}: {
  product: Product;
  variant?: ButtonProps['variant'];
}): ReactElement {
  const { t } = useTranslation();
  const qty = useCartQuantity(product.id);
  const isCartFull = useCartStore((state) => state.lines.length >= LIMITS.orderLines);

  if (qty > 0) {
    return (
      <QuantityStepper
        label={product.name}
        value={qty}
        onChange={(value) => setCartQuantity(product.id, value)}
      />
    );
  }
  if (isCartFull) return <Text variant="small">{t('shop.cart.full', { limit: LIMITS.orderLines })}</Text>;
  return (
    <Button
      variant={variant}
      label={t('shop.addToCart')}
      onPress={() => addToCart([{ productId: product.id, qty: 1 }])}
      className="px-1"
    />
  );
}
