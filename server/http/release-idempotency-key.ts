import type { IncomingHttpHeaders } from 'node:http';
import type { Transaction } from '../db/database';
import { sql } from '../db/sql';

/** For a handler that undoes its committed transaction: a retry with the same key then runs as a new request. */
export async function releaseIdempotencyKey(
  tx: Transaction,
  userId: string,
  headers: IncomingHttpHeaders,
): Promise<void> {
  await tx.execute(
    sql`delete from idempotency_keys where user_id = ${userId} and key = ${headers['idempotency-key']}`,
  );
}
