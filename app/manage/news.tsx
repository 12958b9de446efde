import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ManagedNewsCard } from '@/components/news/ManagedNewsCard';
import { NewsCard } from '@/components/news/NewsCard';
import { NewsListSection } from '@/components/news/NewsListSection';
import { ListScreen } from '@/components/ui/list-screen';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { useManagedNews, useNewsFeed } from '@/hooks/queries/news';
import type { ScreenProps } from '@/lib/navigation';

const SECTIONS = ['managed', 'feed'] as const;

export function ManageNewsScreen({ navigation }: ScreenProps<'ManageNews'>): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('managed');
  const managedPosts = useManagedNews(section === 'managed' ? {} : null);
  const feed = useNewsFeed(section === 'feed' ? {} : null);

  const header = (
    <SegmentedTabs
      options={SECTIONS.map((value) => ({ value, label: t(`news.sections.${value}`) }))}
      value={section}
      onChange={setSection}
    />
  );
  return (
    <ListScreen
      title={t('common.tabs.News')}
      addLabel={t('news.form.newTitle')}
      onAdd={() => navigation.navigate('ComposeNews')}
      isFullWidth
    >
      {section === 'managed' ? (
        <NewsListSection
          query={managedPosts}
          PostCard={ManagedNewsCard}
          emptyHint={t('news.emptyManagedHint')}
          header={header}
        />
      ) : (
        <NewsListSection
          query={feed}
          PostCard={NewsCard}
          emptyHint={t('news.emptyFeedHint')}
          header={header}
        />
      )}
    </ListScreen>
  );
}
