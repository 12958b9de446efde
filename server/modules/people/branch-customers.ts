import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { findOrCreateUsers, type NamedUser } from './users';

async function linkCustomersToBranch(
  tx: Transaction,
  customerIds: string[],
  branchId: string,
): Promise<void> {
  const insertedCount = await tx.execute(sql`
    insert into branch_customers (customer_id, branch_id, search_name, created_at)
    select id, ${branchId}, search_name, ${tx.now} from users where id = any(${customerIds}) and deleted_at is null
    on conflict do nothing`);
  if (insertedCount > 0) tx.markStale(['customers'], { branchId });
}

/** Adds the customer to the branch's list. Call it whenever they book, order or are added there. */
export function linkCustomerToBranch(tx: Transaction, customerId: string, branchId: string): Promise<void> {
  return linkCustomersToBranch(tx, [customerId], branchId);
}

/** Creates the customers whose phone is new and lists all of them at the branch. Returns each with its `userId`. */
export async function addCustomersToBranch<Customer extends NamedUser>(
  tx: Transaction,
  branchId: string,
  customers: readonly Customer[],
): Promise<(Customer & { userId: string })[]> {
  const users = await findOrCreateUsers(
    tx,
    customers.map((customer) => ({ ...customer, createdAtBranchId: branchId })),
  );
  await linkCustomersToBranch(
    tx,
    users.map((user) => user.userId),
    branchId,
  );
  return users;
}
