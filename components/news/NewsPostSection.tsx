import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { RemoteImage } from '@/components/ui/remote-image';
import { Text } from '@/components/ui/text';
import type { NewsPostDetail } from '@/contract/routes/news';
import { formatDateTime } from '@/contract/rules/time';
import { useMarkNewsRead, useNewsFeed, useNewsPost } from '@/hooks/queries/news';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatPersonName, joinDetails } from '@/lib/format';
import { NewsActionsCard } from './NewsActionsCard';

function NewsArticle({ post }: { post: NewsPostDetail }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMarkNewsRead();
  const { id, readAt } = post;

  useEffect(() => {
    if (readAt === null && isOnline) markRead({ id });
  }, [id, readAt, isOnline, markRead]);

  return (
    <>
      {post.withdrawnAt ? <Notice tone="muted" message={t('news.withdrawnHint')} /> : null}
      {post.imageUrl ? <RemoteImage url={post.imageUrl} className="aspect-[3/2] w-full rounded-2xl" /> : null}
      <View className="gap-1 border-b border-divider">
        <Text variant="label" tone="link">
          {post.branchName ?? t('news.allBranches')}
        </Text>
        <Text role="heading" variant="title">
          {post.title}
        </Text>
        <ListRow
          leading={<Avatar name={post.authorName} />}
          title={formatPersonName(post.authorName)}
          subtitle={joinDetails(formatDateTime(post.publishedAt), post.editedAt && t('news.edited'))}
        />
      </View>
      <Text selectable tone="secondary" className="leading-7">
        {post.body}
      </Text>
      {post.readership && <NewsActionsCard post={post} readership={post.readership} />}
    </>
  );
}

/** A whole post. Showing it marks it as read. */
export function NewsPostSection({ id }: { id: string }): ReactElement {
  const query = useNewsPost({ id });
  // The feed is saved on the device, so its copy opens at once, also offline.
  const feedPost = useNewsFeed({}).data?.find((post) => post.id === id);
  const data = query.data ?? (feedPost && { ...feedPost, readership: null });
  return <QueryView query={{ ...query, data }}>{(post) => <NewsArticle post={post} />}</QueryView>;
}
