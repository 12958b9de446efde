import { createFieldError } from '@/contract/api-error';
import type { ParsedInput } from '@/contract/routes';
import type { Branch } from '@/contract/routes/catalog';
import { foldText } from '@/contract/rules/text';
import type { Db, Transaction } from '@/server/db/database';
import { sql, toAssignments, toInsertValues } from '@/server/db/sql';

export function getBranch(db: Db, branchId: string): Promise<Branch> {
  return db.queryRow(sql`select * from branches where id = ${branchId}`);
}

export function createBranch(tx: Transaction, input: ParsedInput<'createBranch'>): Promise<Branch> {
  tx.markStale(['catalog'], { everyone: true });
  return tx.queryRow(
    sql`insert into branches ${toInsertValues({ ...input, searchName: foldText(input.name) })} returning *`,
  );
}

export async function updateBranch(
  tx: Transaction,
  { id, ...changes }: ParsedInput<'updateBranch'>,
): Promise<Branch> {
  const current = await tx.queryRow<Branch>(sql`select * from branches where id = ${id} for no key update`);
  const { name, openTime, closeTime } = { ...current, ...changes };
  if (openTime >= closeTime) throw createFieldError('closeTime', 'end_before_start');

  tx.markStale(['catalog'], { everyone: true });
  tx.markStale(['slots'], { branchId: id });
  return tx.queryRow(sql`
    update branches set ${toAssignments({ ...changes, searchName: foldText(name) })} where id = ${id} returning *`);
}
