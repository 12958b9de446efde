import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { RemoteImage } from '@/components/ui/remote-image';
import { Text } from '@/components/ui/text';
import type { NewsPostDetail } from '@/contract/routes/news';
import { formatDate, toLocalDate } from '@/contract/rules/time';
import { cn } from '@/lib/cn';
import { joinDetails } from '@/lib/format';
import { ReadershipBar } from './ReadershipBar';

interface ManagedNewsCardProps {
  post: NewsPostDetail;
  isSelected: boolean;
  onPress(): void;
}

export function ManagedNewsCard({ post, isSelected, onPress }: ManagedNewsCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-70">
      <Card className={cn(isSelected && 'border-feature')}>
        <View className="flex-row gap-3">
          <RemoteImage url={post.imageUrl} className="h-14 w-14 rounded-xl" />
          <View className="flex-1 items-start gap-1">
            <Text variant="strong">{post.title}</Text>
            <Text variant="caption">
              {joinDetails(
                post.branchName ?? t('news.allBranches'),
                formatDate(toLocalDate(post.publishedAt)),
              )}
            </Text>
            {post.withdrawnAt ? <Pill tone="muted" label={t('news.withdrawn')} /> : null}
          </View>
        </View>
        {post.readership && post.withdrawnAt === null && <ReadershipBar readership={post.readership} />}
      </Card>
    </Pressable>
  );
}
