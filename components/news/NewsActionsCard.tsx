import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import type { NewsPost, Readership } from '@/contract/routes/news';
import { useWithdrawNewsPost } from '@/hooks/queries/news';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ReadershipBar } from './ReadershipBar';

/** What the author of a post, or an admin, can do with it. */
export function NewsActionsCard({
  post,
  readership,
}: {
  post: NewsPost;
  readership: Readership;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const withdrawDialog = useDisclosure();
  const withdrawPost = useWithdrawNewsPost();
  const { id } = post;
  return (
    <Card className="mt-2">
      <ReadershipBar readership={readership} />
      <Button
        variant="outline"
        icon={Users}
        label={t('news.readers.open')}
        onPress={() => navigation.navigate('NewsReaders', { id })}
      />
      {post.withdrawnAt === null && (
        <View className="flex-row gap-3">
          <Button
            variant="outline"
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => navigation.navigate('EditNews', { id })}
            className="flex-1"
          />
          <Button
            variant="danger"
            label={t('news.withdraw.action')}
            onPress={withdrawDialog.open}
            className="flex-1"
          />
        </View>
      )}
      {withdrawDialog.isOpen && (
        <ConfirmDialog
          title={t('news.withdraw.title')}
          description={t('news.withdraw.description')}
          confirmLabel={t('news.withdraw.confirm')}
          mutation={withdrawPost}
          onConfirm={() => withdrawPost.mutate({ id }, { onSuccess: withdrawDialog.close })}
          onClose={withdrawDialog.close}
        />
      )}
    </Card>
  );
}
