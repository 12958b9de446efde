import { useBranches } from './queries/catalog';

/** Undefined until the branches have loaded. */
export function useBranchName(branchId: string | undefined): string | undefined {
  return useBranches({ includeInactive: true }).data?.find((branch) => branch.id === branchId)?.name;
}
