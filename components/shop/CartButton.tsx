import { useNavigation } from '@react-navigation/native';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/button';
import { CountBadge } from '@/components/ui/count-badge';
import { sumBy } from '@/contract/rules/money';
import { useCartStore } from '@/stores/useCartStore';

const MAX_BADGE_COUNT = 99;

export function CartButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unitCount = useCartStore((state) => sumBy(state.lines, (line) => line.qty));
  return (
    <IconButton
      icon={ShoppingCart}
      label={t('shop.cart.open', { count: unitCount })}
      onPress={() => navigation.navigate('Cart')}
    >
      {unitCount > 0 && (
        <CountBadge text={unitCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unitCount)} />
      )}
    </IconButton>
  );
}
