import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewsPostSection } from '@/components/news/NewsPostSection';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/lib/navigation';

export function NewsPostScreen({ route }: ScreenProps<'NewsPost'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.News')}>
      <NewsPostSection id={route.params.id} />
    </Screen>
  );
}
