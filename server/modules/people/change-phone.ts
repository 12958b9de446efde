import pg from 'pg';
import { ApiError } from '@/contract/api-error';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';

/** Ends the user's sessions, since they belong to whoever held the old number. */
export async function changeUserPhone(tx: Transaction, userId: string, phone: string): Promise<void> {
  try {
    await tx.execute(sql`update users set phone = ${phone} where id = ${userId}`);
  } catch (error) {
    throw error instanceof pg.DatabaseError && error.constraint === 'users_phone_key'
      ? new ApiError('phone_in_use')
      : error;
  }
  await tx.execute(sql`delete from sessions where user_id = ${userId}`);
  tx.markStale(['profile'], { userIds: [userId] });
  tx.markStale(['customers'], { allBranches: true });
}
