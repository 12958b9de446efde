import type { AuditAction } from '@/contract/routes/audit';
import type { Transaction } from '@/server/db/database';
import { sql, toInsertValues } from '@/server/db/sql';

interface AuditRecord {
  action: AuditAction;
  /** Null for a server command. */
  byUserId: string | null;
  /** Null for a chain-wide change, which only admins read. */
  branchId: string | null;
  /** The person concerned. Their name is joined at read time, so account deletion reaches it. */
  subjectUserId?: string;
  /** The thing concerned, such as a product's name. Never a person's name or phone. */
  subjectName?: string;
  refId?: string;
  before?: number | string | null;
  after?: number | string | null;
  note?: string | null;
}

export async function recordAudit(tx: Transaction, record: AuditRecord): Promise<void> {
  const row = {
    ...record,
    before: JSON.stringify(record.before),
    after: JSON.stringify(record.after),
    at: tx.now,
  };
  tx.send(sql`insert into audit_entries ${toInsertValues(row)}`);
  tx.markStale(['audit'], record.branchId ? { branchId: record.branchId } : { allBranches: true });
}
