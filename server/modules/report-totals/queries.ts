import { type Sql, sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';

/** Like `scope.matchBranch`, for `report_figures`, where the whole chain has rows of its own. */
export function matchFigureBranch(scope: Scope, namedBranchId: string | undefined): Sql {
  const isChainWide = !namedBranchId && scope.branchIds === 'all';
  return isChainWide ? sql`branch_id is null` : scope.matchBranch(sql`branch_id`, namedBranchId);
}
