import type { ParsedInput, RouteOutput } from '@/contract/routes';
import type { BankAccount } from '@/contract/routes/till';
import type { Db, Transaction } from '@/server/db/database';
import { sql, toAssignments, toInsertValues } from '@/server/db/sql';
import { recordAudit } from '../audit/audit-log';
import { getBranch } from '../catalog/branches';

function findBankAccount(db: Db, branchId: string): Promise<BankAccount | undefined> {
  return db.findRow(
    sql`select bank_bin, account_number, account_name from bank_accounts where branch_id = ${branchId}`,
  );
}

export async function getTillSettings(db: Db, branchId: string): Promise<RouteOutput<'getTillSettings'>> {
  return {
    bankAccount: (await findBankAccount(db, branchId)) ?? null,
    sellers: await db.queryRows(sql`
      select u.id, u.name, e.title from employees e join users u on u.id = e.user_id
      where e.branch_id = ${branchId} and e.end_date is null order by u.search_name`),
  };
}

export async function setBankAccount(
  tx: Transaction,
  { branchId, ...account }: ParsedInput<'setBankAccount'>,
  byUserId: string,
): Promise<BankAccount> {
  const branch = await getBranch(tx, branchId);
  const previousAccount = await findBankAccount(tx, branchId);
  tx.send(sql`
    insert into bank_accounts ${toInsertValues({ branchId, ...account })}
    on conflict (branch_id) do update set ${toAssignments(account)}`);
  recordAudit(tx, {
    action: 'bank_account_changed',
    byUserId,
    branchId,
    subjectName: branch.name,
    before: previousAccount?.accountNumber ?? null,
    after: account.accountNumber,
  });
  tx.markStale(['bills'], { branchId });
  return account;
}
