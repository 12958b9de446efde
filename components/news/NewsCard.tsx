import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { InlineError } from '@/components/ui/notice';
import { RemoteImage } from '@/components/ui/remote-image';
import { Text } from '@/components/ui/text';
import { UnreadDot } from '@/components/ui/unread-dot';
import type { NewsPost } from '@/contract/routes/news';
import { formatDate, toLocalDate } from '@/contract/rules/time';
import { useMarkNewsRead } from '@/hooks/queries/news';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describeError } from '@/lib/api/errors';
import { cn } from '@/lib/cn';

interface NewsCardProps {
  post: NewsPost;
  isSelected: boolean;
  onPress(): void;
}

export function NewsCard({ post, isSelected, onPress }: NewsCardProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const markRead = useMarkNewsRead();
  return (
    <Card className={cn('gap-0 overflow-hidden p-0', isSelected && 'border-feature')}>
      <Pressable role="button" onPress={() => onPress()} className="active:opacity-70">
        {post.imageUrl ? <RemoteImage url={post.imageUrl} className="h-40 w-full" /> : null}
        <View className="gap-1 px-4 pt-4">
          <View className="flex-row items-center gap-2">
            <Text variant="label" tone="link" className="flex-1">
              {post.branchName ?? t('news.allBranches')}
            </Text>
            {post.readAt === null && <UnreadDot />}
          </View>
          <Text variant="section">{post.title}</Text>
          <Text tone="secondary" numberOfLines={2}>
            {post.body.replace(/\s+/g, ' ')}
          </Text>
        </View>
      </Pressable>
      <View className="px-4 py-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="caption">{formatDate(toLocalDate(post.publishedAt))}</Text>
          {post.readAt ? (
            <View className="min-h-11 flex-row items-center gap-1.5">
              <Icon icon={CheckCheck} color="muted" size={16} />
              <Text variant="caption">{t('news.read')}</Text>
            </View>
          ) : (
            <Button
              variant="link"
              icon={Check}
              label={t('news.markRead')}
              isDisabled={!isOnline}
              isLoading={markRead.isPending}
              onPress={() => markRead.mutate({ id: post.id })}
            />
          )}
        </View>
        {markRead.error && <InlineError message={describeError(markRead.error)} />}
      </View>
    </Card>
  );
}
