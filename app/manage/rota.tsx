import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchSwitcher } from '@/components/branches/BranchSwitcher';
import { SelectedBranchView } from '@/components/branches/SelectedBranchView';
import { HandoverBanner } from '@/components/rota/HandoverBanner';
import { RotaCard } from '@/components/rota/RotaCard';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { ACCESS } from '@/contract/access';
import { useRotas } from '@/hooks/queries/rota';
import { useIsWide } from '@/hooks/useIsWide';

function RotaList({ branchId }: { branchId: string }): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <PagedList
      query={useRotas({ branchId })}
      layout="cards"
      columnCount={isWide ? 2 : 1}
      header={<HandoverBanner branchId={branchId} />}
      renderItem={(rota) => <RotaCard rota={rota} />}
      empty={{ icon: CalendarClock, title: t('rota.empty'), description: t('rota.emptyHint') }}
    />
  );
}

export function RotaScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('rota.title')}
      subtitle={<BranchSwitcher actors={ACCESS.desk} />}
      isScrollable={false}
      isFullWidth
    >
      <SelectedBranchView actors={ACCESS.desk}>
        {(branch) => <RotaList branchId={branch.id} />}
      </SelectedBranchView>
    </Screen>
  );
}
