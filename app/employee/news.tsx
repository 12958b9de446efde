import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/shell/TabScreen';

export function NewsScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.News')}>{null}</TabScreen>;
}
