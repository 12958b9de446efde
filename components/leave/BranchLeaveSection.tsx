import { useNavigation } from '@react-navigation/native';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { QueryView } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/screen';
import { SplitView } from '@/components/ui/split-view';
import { canDecideLeave } from '@/contract/rules/leave';
import { useLeaveRequest, useLeaveRequests } from '@/hooks/queries/leave';
import { useAccess } from '@/hooks/useAccess';
import { useIsWide } from '@/hooks/useIsWide';
import { cn } from '@/lib/cn';
import { LeaveDecisionRow } from './LeaveDecisionRow';
import { LeaveRequestRow } from './LeaveRequestRow';
import { LeaveRequestSection } from './LeaveRequestSection';

const FILTERS = ['pending', 'approved', 'all'] as const;

function LeaveRequestPane({ id }: { id: string }): ReactElement {
  const { userId } = useAccess();
  return (
    <QueryView query={useLeaveRequest({ id })}>
      {(request) => (
        <>
          <ScrollBody>
            <LeaveRequestSection request={request} />
          </ScrollBody>
          {canDecideLeave(request, userId) && (
            <View className="border-t border-divider p-4">
              <LeaveDecisionRow id={id} />
            </View>
          )}
        </>
      )}
    </QueryView>
  );
}

/** The Leave section of the Staff tab. An undefined `branchId` means all of the user's branches. */
export function BranchLeaveSection({ branchId }: { branchId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('pending');
  const [selectedId, setSelectedId] = useState<string>();
  const requests = useLeaveRequests({ branchId, status: filter === 'all' ? undefined : filter });

  function openRequest(id: string): void {
    if (isWide) setSelectedId(id);
    else navigation.navigate('LeaveRequest', { id });
  }

  const filterChips = (
    <View role="radiogroup" className="flex-row flex-wrap gap-2">
      {FILTERS.map((option) => (
        <Chip
          key={option}
          label={option === 'all' ? t('common.all') : t(`leave.statuses.${option}`)}
          isSelected={option === filter}
          onPress={() => setFilter(option)}
        />
      ))}
    </View>
  );
  return (
    <SplitView
      detail={
        selectedId ? (
          <LeaveRequestPane key={selectedId} id={selectedId} />
        ) : (
          <EmptyState icon={TreePalm} title={t('leave.chooseRequest')} />
        )
      }
    >
      <PagedList
        query={requests}
        header={filterChips}
        renderItem={(request) => (
          <View className={cn('-mx-2 rounded-xl px-2', request.id === selectedId && 'bg-link-deep/30')}>
            <LeaveRequestRow request={request} showsEmployee onPress={() => openRequest(request.id)} />
          </View>
        )}
        empty={{
          icon: TreePalm,
          title: t(filter === 'pending' ? 'leave.empty.nonePending' : 'leave.empty.title'),
          description: t('leave.empty.managerHint'),
        }}
      />
    </SplitView>
  );
}
