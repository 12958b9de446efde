import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { Text } from '@/components/ui/text';
import { formatDateTime } from '@/contract/rules/time';
import { useNewsPost, useNewsReaders } from '@/hooks/queries/news';
import { joinLines } from '@/lib/format';
import type { ScreenProps } from '@/lib/navigation';

export function NewsReadersScreen({ route }: ScreenProps<'NewsReaders'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const [filter, setFilter] = useState<'read' | 'unread'>('read');
  const post = useNewsPost({ id }).data;
  const { readCount = 0, audienceCount = 0 } = post?.readership ?? {};
  const isChainWide = post?.branchId === null;

  const header = (
    <>
      {post && <Text tone="secondary">{post.title}</Text>}
      <SegmentedTabs
        options={[
          { value: 'read', label: t('news.read'), count: readCount },
          { value: 'unread', label: t('news.readers.unread'), count: audienceCount - readCount },
        ]}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  return (
    <Screen title={t('news.readers.title')} isScrollable={false}>
      <PagedList
        query={useNewsReaders({ id, hasRead: filter === 'read' })}
        header={header}
        renderItem={({ name, avatarUrl, branchName, readAt }) => (
          <ListRow
            leading={<Avatar name={name} url={avatarUrl} />}
            title={name}
            subtitle={joinLines(isChainWide && branchName, readAt && formatDateTime(readAt))}
          />
        )}
        empty={{ icon: Users, title: t(`news.readers.empty.${filter}`) }}
      />
    </Screen>
  );
}
