import Store from 'lucide-react-native/icons/store';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import type { Actor } from '@/contract/access';
import type { Branch } from '@/contract/routes/catalog';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';

interface SelectedBranchViewProps {
  actors?: readonly Actor[];
  children(branch: Branch): ReactNode;
}

/** Renders content that needs exactly one branch, once that branch is known. */
export function SelectedBranchView({ actors, children }: SelectedBranchViewProps): ReactElement {
  const { t } = useTranslation();
  const { query, branch } = useSelectedBranch(actors);
  return (
    <QueryView query={query}>
      {() => (branch ? children(branch) : <EmptyState icon={Store} title={t('common.branch.none')} />)}
    </QueryView>
  );
}
