import { useNavigation } from '@react-navigation/native';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { FilterChips } from '@/components/ui/filter-chips';
import { PagedList } from '@/components/ui/paged-list';
import { QueryView } from '@/components/ui/query-view';
import { RowHighlight } from '@/components/ui/row-highlight';
import { ScrollBody } from '@/components/ui/screen';
import { SplitView } from '@/components/ui/split-view';
import { canDecideLeave, LEAVE_STATUSES, type LeaveStatus } from '@/contract/rules/leave';
import { useLeaveRequest, useLeaveRequests } from '@/hooks/queries/leave';
import { useAccess } from '@/hooks/useAccess';
import { useIsWide } from '@/hooks/useIsWide';
import { LeaveDecisionRow } from './LeaveDecisionRow';
import { LeaveRequestRow } from './LeaveRequestRow';
import { LeaveRequestSection } from './LeaveRequestSection';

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
  const [status, setStatus] = useState<LeaveStatus | undefined>('pending');
  const [selectedId, setSelectedId] = useState<string>();
  const requests = useLeaveRequests({ branchId, status });

  function openRequest(id: string): void {
    if (isWide) setSelectedId(id);
    else navigation.navigate('LeaveRequest', { id });
  }

  const statusOptions = LEAVE_STATUSES.map((value) => ({ value, label: t(`leave.statuses.${value}`) }));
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
        header={<FilterChips options={statusOptions} value={status} onChange={setStatus} />}
        renderItem={(request) => (
          <RowHighlight isSelected={request.id === selectedId}>
            <LeaveRequestRow request={request} showsEmployee onPress={() => openRequest(request.id)} />
          </RowHighlight>
        )}
        empty={{
          icon: TreePalm,
          title: t(status === 'pending' ? 'leave.empty.nonePending' : 'leave.empty.title'),
          description: t('leave.empty.managerHint'),
        }}
      />
    </SplitView>
  );
}
