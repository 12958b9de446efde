import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';

export async function eraseAuditNotes(tx: Transaction, subjectUserId: string): Promise<void> {
  await tx.execute(sql`update audit_entries set note = null where subject_user_id = ${subjectUserId}`);
}
