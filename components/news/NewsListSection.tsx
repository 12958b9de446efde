import { useNavigation } from '@react-navigation/native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { type ComponentType, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import type { QueryState } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/screen';
import { SplitView } from '@/components/ui/split-view';
import type { NewsPost } from '@/contract/routes/news';
import { useIsWide } from '@/hooks/useIsWide';
import { NewsPostSection } from './NewsPostSection';

interface NewsListSectionProps<Post> {
  query: QueryState<Post[]>;
  PostCard: ComponentType<{ post: Post; isSelected: boolean; onPress(): void }>;
  emptyHint: string;
  header?: ReactNode;
}

/** A list of posts that opens one beside it on a tablet, and as a screen on a phone. */
export function NewsListSection<Post extends NewsPost>({
  query,
  PostCard,
  emptyHint,
  header,
}: NewsListSectionProps<Post>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const posts = query.data ?? [];
  const selectedPost = posts.find((post) => post.id === selectedId);

  function openPost(id: string): void {
    if (isWide) setSelectedId(id);
    else navigation.navigate('NewsPost', { id });
  }

  const detail = selectedPost ? (
    <ScrollBody key={selectedPost.id}>
      <NewsPostSection id={selectedPost.id} />
    </ScrollBody>
  ) : (
    posts.length > 0 && <EmptyState icon={Newspaper} title={t('news.selectPost')} />
  );
  return (
    <SplitView detail={detail}>
      <PagedList
        query={query}
        layout="cards"
        header={header}
        renderItem={(post) => (
          <PostCard
            post={post}
            isSelected={isWide && post === selectedPost}
            onPress={() => openPost(post.id)}
          />
        )}
        empty={{ icon: Newspaper, title: t('news.empty'), description: emptyHint }}
      />
    </SplitView>
  );
}
