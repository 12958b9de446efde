import { HOLDER_ACTORS, type ReportScope } from '@/contract/routes/finance';
import type { Sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';

/** The caller with only the branches that they hold as `heldAs`, when it is set. */
export function getHolderScope(scope: Scope, { heldAs }: ReportScope): Scope {
  return heldAs ? scope.narrowTo(HOLDER_ACTORS[heldAs]) : scope;
}

/** A condition that limits `column` to the branches that a report covers. */
export function matchReportBranch(scope: Scope, column: Sql, report: ReportScope): Sql {
  return getHolderScope(scope, report).matchBranch(column, report.branchId);
}
