import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/shell/TabScreen';

export function InvestorScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.roles.investor')} hasAvatar isFullWidth>
      {null}
    </TabScreen>
  );
}
