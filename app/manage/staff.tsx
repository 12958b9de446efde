import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BranchSwitcher } from '@/components/branches/BranchSwitcher';
import { BranchLeaveSection } from '@/components/leave/BranchLeaveSection';
import { PayrollSection } from '@/components/payroll/PayrollSection';
import { TabScreen } from '@/components/shell/TabScreen';
import { PeopleSection } from '@/components/staff/PeopleSection';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { useAllLeaveRequests } from '@/hooks/queries/leave';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';
import { useTabParams } from '@/hooks/useTabParams';

export function StaffScreen(): ReactElement {
  const { t } = useTranslation();
  const [{ section = 'people' }, setParams] = useTabParams<'Staff'>();
  const { branchFilter } = useSelectedBranch();
  const pendingRequests = useAllLeaveRequests({ branchId: branchFilter, status: 'pending' });

  return (
    <TabScreen
      title={t('common.tabs.Staff')}
      subtitle={<BranchSwitcher allowsAll={section !== 'payroll'} />}
      hasAvatar
      isFullWidth
      isScrollable={false}
    >
      <View className="px-4 pb-3">
        <SegmentedTabs
          options={[
            { value: 'people', label: t('staff.sections.people') },
            { value: 'leave', label: t('staff.sections.leave'), count: pendingRequests.data?.length },
            { value: 'payroll', label: t('staff.sections.payroll') },
          ]}
          value={section}
          onChange={(value) => setParams({ section: value })}
        />
      </View>
      {section === 'people' && <PeopleSection key={branchFilter} branchId={branchFilter} />}
      {section === 'leave' && <BranchLeaveSection key={branchFilter} branchId={branchFilter} />}
      {section === 'payroll' && <PayrollSection />}
    </TabScreen>
  );
}
