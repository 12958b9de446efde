import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchSwitcher } from '@/components/branches/BranchSwitcher';
import { HandoverCard } from '@/components/rota/HandoverCard';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { ACCESS } from '@/contract/access';
import { useHandovers } from '@/hooks/queries/rota';
import { useIsWide } from '@/hooks/useIsWide';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';

export function HandoversScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { branchFilter, branches } = useSelectedBranch(ACCESS.desk);
  const handovers = useHandovers({ branchId: branchFilter });
  const showsBranch = !branchFilter && branches.length > 1;
  return (
    <Screen
      title={t('rota.handovers.title')}
      subtitle={<BranchSwitcher actors={ACCESS.desk} allowsAll />}
      isScrollable={false}
      isFullWidth
    >
      <PagedList
        query={handovers}
        layout="cards"
        columnCount={isWide ? 2 : 1}
        header={handovers.data?.length ? <Text variant="caption">{t('rota.handovers.hint')}</Text> : null}
        renderItem={(handover) => <HandoverCard handover={handover} showsBranch={showsBranch} />}
        empty={{
          icon: CalendarCheck,
          tone: 'positive',
          title: t('rota.handovers.empty'),
          description: t('rota.handovers.emptyHint'),
        }}
      />
    </Screen>
  );
}
