import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/shell/TabScreen';

export function ShopScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.Shop')}>{null}</TabScreen>;
}
