import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchSwitcher } from '@/components/branches/BranchSwitcher';
import { KpiSection } from '@/components/dashboard/KpiSection';
import { SetupChecklistCard } from '@/components/dashboard/SetupChecklistCard';
import { ShortcutGrid } from '@/components/dashboard/ShortcutGrid';
import { UpNextSection } from '@/components/dashboard/UpNextSection';
import { HandoverBanner } from '@/components/rota/HandoverBanner';
import { TabScreen } from '@/components/shell/TabScreen';
import { Columns } from '@/components/ui/columns';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { ACCESS } from '@/contract/access';
import { useDashboard } from '@/hooks/queries/dashboard';
import { useOrderCounts } from '@/hooks/queries/orders';
import { useAccess } from '@/hooks/useAccess';
import { useIsWide } from '@/hooks/useIsWide';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';

const DAILY_SCREENS = ['FrontDesk', 'OrderQueue', 'ManageNews', 'Rota'] as const;
const OCCASIONAL_SCREENS = ['Closures', 'Import', 'AuditLog'] as const;
const HEAD_OFFICE_SCREENS = [
  'Catalog',
  'Branches',
  'Roles',
  'Promotions',
  'CoursePlans',
  'Holidays',
  'FranchiseTerms',
] as const;

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isAdmin = useAccess().hasAccess(ACCESS.admin);
  const branchId = useSelectedBranch().branchFilter;
  const query = useDashboard({ branchId });
  const badgeCounts = { OrderQueue: useOrderCounts({ branchId }).data?.byStatus.placed };

  return (
    <TabScreen
      title={t('common.tabs.Dashboard')}
      subtitle={<BranchSwitcher allowsAll />}
      hasAvatar
      isFullWidth
    >
      {isAdmin && <SetupChecklistCard />}
      <HandoverBanner branchId={branchId} />
      <QueryView query={query}>{(figures) => <KpiSection figures={figures} branchId={branchId} />}</QueryView>
      {!isWide && <ShortcutGrid screens={DAILY_SCREENS} badgeCounts={badgeCounts} />}
      <Columns>
        <UpNextSection />
        <>
          <Section title={t('dashboard.branchTools')}>
            <ShortcutGrid
              screens={isWide ? [...DAILY_SCREENS, ...OCCASIONAL_SCREENS] : OCCASIONAL_SCREENS}
              badgeCounts={badgeCounts}
            />
          </Section>
          {isAdmin && (
            <Section title={t('dashboard.headOffice')}>
              <ShortcutGrid screens={HEAD_OFFICE_SCREENS} />
            </Section>
          )}
        </>
      </Columns>
    </TabScreen>
  );
}
