import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/shell/TabScreen';

export function CustomersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.Customers')} hasAvatar isFullWidth>
      {null}
    </TabScreen>
  );
}
