import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/shell/TabScreen';

export function LeaveScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.Leave')}>{null}</TabScreen>;
}
