import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveBalanceCard } from '@/components/leave/LeaveBalanceCard';
import { LeaveRequestRow } from '@/components/leave/LeaveRequestRow';
import { WithdrawLeaveButton } from '@/components/leave/WithdrawLeaveButton';
import { TabScreen } from '@/components/shell/TabScreen';
import { PagedList } from '@/components/ui/paged-list';
import { Section } from '@/components/ui/section';
import { WriteButton } from '@/components/ui/write-button';
import { getYear } from '@/contract/rules/leave';
import { useMyLeaveBalance, useMyLeaveRequests } from '@/hooks/queries/leave';
import { useToday } from '@/hooks/useNow';

export function LeaveScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balance = useMyLeaveBalance({ year: getYear(useToday()) });

  const header = (
    <>
      <LeaveBalanceCard query={balance} />
      <WriteButton
        icon={Plus}
        label={t('leave.form.title')}
        onPress={() => navigation.navigate('NewLeaveRequest')}
      />
      <Section
        title={t('leave.myRequests')}
        action={{ label: t('leave.holidays.shortTitle'), onPress: () => navigation.navigate('Holidays') }}
      />
    </>
  );
  return (
    <TabScreen title={t('common.tabs.Leave')} isScrollable={false}>
      <PagedList
        query={useMyLeaveRequests({})}
        header={header}
        renderItem={(request) => (
          <>
            <LeaveRequestRow
              request={request}
              onPress={() => navigation.navigate('LeaveRequest', { id: request.id })}
            />
            {request.status === 'pending' && <WithdrawLeaveButton request={request} className="pb-3" />}
          </>
        )}
        empty={{ icon: TreePalm, title: t('leave.empty.title'), description: t('leave.empty.employeeHint') }}
      />
    </TabScreen>
  );
}
