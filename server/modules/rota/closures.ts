import { ApiError, createFieldError } from '@/contract/api-error';
import type { ParsedInput } from '@/contract/routes';
import type { Closure } from '@/contract/routes/rota';
import { toLocalDate } from '@/contract/rules/time';
import type { Page } from '@/contract/schemas';
import type { Db, Transaction } from '@/server/db/database';
import { queryPage } from '@/server/db/pagination';
import { sql, toInsertValues } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { getBranch } from '../catalog/branches';

const CLOSURE_COLUMNS = sql`c.*, (select name from branches where id = c.branch_id) as branch_name`;

function assertCanClose(scope: Scope, branchId: string | null): void {
  const isAllowed = branchId === null ? scope.isAdmin : scope.hasBranch(branchId);
  if (!isAllowed) throw new ApiError('forbidden');
}

export function listClosures(
  db: Db,
  scope: Scope,
  input: ParsedInput<'listClosures'>,
): Promise<Page<Closure>> {
  const query = sql`
    select ${CLOSURE_COLUMNS} from closures c
    where c.end_date >= ${toLocalDate(db.now)}
      and (c.branch_id is null or ${scope.matchBranch(sql`c.branch_id`, input.branchId)})`;
  return queryPage<Closure>(db, query, { ...input, sortBy: 'startDate', order: 'asc' });
}

export async function createClosure(
  tx: Transaction,
  scope: Scope,
  input: ParsedInput<'createClosure'>,
): Promise<Closure> {
  assertCanClose(scope, input.branchId);
  if (input.branchId) await getBranch(tx, input.branchId);
  if (input.endDate < toLocalDate(tx.now)) throw createFieldError('endDate', 'period_has_ended');
  return tx.queryRow(sql`insert into closures as c ${toInsertValues(input)} returning ${CLOSURE_COLUMNS}`);
}

export async function deleteClosure(tx: Transaction, scope: Scope, id: string): Promise<Closure> {
  const closure = await tx.queryRow<Closure>(sql`
    select ${CLOSURE_COLUMNS} from closures c
    where c.id = ${id} and (c.branch_id is null or ${scope.matchBranch(sql`c.branch_id`)})`);
  assertCanClose(scope, closure.branchId);
  await tx.execute(sql`delete from closures where id = ${id}`);
  return closure;
}
