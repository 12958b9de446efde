import { useNavigation } from '@react-navigation/native';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchSwitcher } from '@/components/branches/BranchSwitcher';
import { ClosureRow } from '@/components/rota/ClosureRow';
import { HandoverBanner } from '@/components/rota/HandoverBanner';
import { ListScreen } from '@/components/ui/list-screen';
import { PagedList } from '@/components/ui/paged-list';
import { useClosures } from '@/hooks/queries/rota';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';

export function ClosuresScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { branch, branchFilter } = useSelectedBranch();
  return (
    <ListScreen
      title={t('rota.closures.title')}
      subtitle={<BranchSwitcher allowsAll />}
      addLabel={t('rota.closures.add')}
      onAdd={branch && (() => navigation.navigate('NewClosure', { branchId: branch.id }))}
    >
      <PagedList
        query={useClosures({ branchId: branchFilter })}
        header={<HandoverBanner branchId={branchFilter} />}
        renderItem={(closure) => <ClosureRow closure={closure} />}
        empty={{
          icon: DoorClosed,
          title: t('rota.closures.empty'),
          description: t('rota.closures.emptyHint'),
        }}
      />
    </ListScreen>
  );
}
