import type { AuditAction } from '@/contract/routes/audit';
import type { Transaction } from '@/server/db/database';
import { insertRows, sql } from '@/server/db/sql';

export interface AuditRecord {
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

export function recordAudits(tx: Transaction, records: readonly AuditRecord[]): void {
  if (records.length === 0) return;
  tx.send(
    insertRows(
      sql`audit_entries`,
      records.map((record) => ({ ...record, at: tx.now })),
    ),
  );
  for (const { branchId } of records)
    tx.markStale(['audit'], branchId ? { branchId } : { allBranches: true });
}

export function recordAudit(tx: Transaction, record: AuditRecord): void {
  recordAudits(tx, [record]);
}
