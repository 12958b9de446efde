import { ACCESS, type Actor } from '@/contract/access';
import type { Branch } from '@/contract/routes/catalog';
import { useBranchStore } from '@/stores/useBranchStore';
import { useBranches } from './queries/catalog';
import { useAccess } from './useAccess';

interface BranchSelection {
  query: ReturnType<typeof useBranches>;
  /** The branches that the user holds as one of `actors`. */
  branches: Branch[];
  /** For screens that can show several branches. Undefined means all of `branches`. */
  branchFilter: string | undefined;
  /** For screens that need one branch: the selected one, otherwise the first. */
  branch: Branch | undefined;
}

export function useSelectedBranch(actors: readonly Actor[] = ACCESS.manager): BranchSelection {
  const { hasAccess } = useAccess();
  const query = useBranches({ includeInactive: true });
  const selectedBranchId = useBranchStore((state) => state.selectedBranchId);

  const branches = query.data?.filter((branch) => hasAccess(actors, branch.id)) ?? [];
  const branchFilter = selectedBranchId && hasAccess(actors, selectedBranchId) ? selectedBranchId : undefined;
  return {
    query,
    branches,
    branchFilter,
    branch: branches.find(({ id }) => id === branchFilter) ?? branches[0],
  };
}
