import { HOLDER_ACTORS, type ReportScope } from '@/contract/routes/finance';
import type { Sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';

/** A condition that limits `column` to the branches that a report covers. */
export function matchReportBranch(scope: Scope, column: Sql, { branchId, heldAs }: ReportScope): Sql {
  const holderScope = heldAs ? scope.narrowTo(HOLDER_ACTORS[heldAs]) : scope;
  return holderScope.matchBranch(column, branchId);
}
