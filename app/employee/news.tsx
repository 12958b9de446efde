import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewsCard } from '@/components/news/NewsCard';
import { NewsListSection } from '@/components/news/NewsListSection';
import { TabScreen } from '@/components/shell/TabScreen';
import { useNewsFeed } from '@/hooks/queries/news';

export function NewsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.News')} isScrollable={false} isFullWidth>
      <NewsListSection query={useNewsFeed({})} PostCard={NewsCard} emptyHint={t('news.emptyFeedHint')} />
    </TabScreen>
  );
}
