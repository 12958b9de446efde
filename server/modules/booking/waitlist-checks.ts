import type { Transaction } from '@/server/db/database';
import { matchOptional, sql } from '@/server/db/sql';

/**
 * Asks the waitlist sweep to read the branch's awaited days again, or only `date`.
 * Triggers do the same when an appointment or a service changes.
 */
export function queueWaitlistChecks(tx: Transaction, branchId: string, date?: string): void {
  tx.send(sql`
    insert into waitlist_checks (branch_id, date)
    select distinct branch_id, date from waitlist_entries
    where branch_id = ${branchId} and ${matchOptional(sql`date`, date)}`);
}
