import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { useDayBoard } from '@/hooks/queries/desk';
import { DayBoardCard } from './DayBoardCard';
import type { BoardInteractions } from './TherapistColumnSection';

export function DayBoardSection({
  branchId,
  date,
  ...interactions
}: { branchId: string; date: string } & BoardInteractions): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 gap-3">
      <QueryView query={useDayBoard({ branchId, date })}>
        {(board) => (
          <>
            {board.closureName ? <Notice message={t('desk.closed', { name: board.closureName })} /> : null}
            {board.columns.length > 0 ? (
              <DayBoardCard key={date} board={board} {...interactions} />
            ) : (
              <EmptyState
                icon={UsersRound}
                title={t('desk.noTherapists')}
                description={t('desk.noTherapistsHint')}
              />
            )}
          </>
        )}
      </QueryView>
    </View>
  );
}
