import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/shell/TabScreen';

export function InventoryScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.Inventory')} hasAvatar isFullWidth>
      {null}
    </TabScreen>
  );
}
