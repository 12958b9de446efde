import { useNavigation } from '@react-navigation/native';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';

export function EmptyCartSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openShop = (): void => navigation.navigate('CustomerTabs', { screen: 'Shop' }, { pop: true });
  return (
    <EmptyState
      icon={ShoppingCart}
      title={t('shop.cart.empty')}
      action={{ label: t('shop.goToShop'), onPress: openShop }}
    />
  );
}
