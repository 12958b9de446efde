import { ApiError } from '@/contract/api-error';
import { addMinutes, DAY_MINUTES } from '@/contract/rules/time';
import type { Database, Transaction } from '../db/database';
import { sql } from '../db/sql';

interface IdempotentRequest {
  userId: string;
  key: string;
  requestHash: Buffer;
}

/** Runs `work` once per key. A concurrent retry waits on the key's row, then gets the first result. */
export async function runOncePerKey<Result>(
  tx: Transaction,
  { userId, key, requestHash }: IdempotentRequest,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const insertedCount = await tx.execute(sql`
    insert into idempotency_keys (user_id, key, request_hash, created_at)
    values (${userId}, ${key}, ${requestHash}, ${tx.now})
    on conflict do nothing`);

  if (insertedCount === 0) {
    const first = await tx.queryRow<{ requestHash: Buffer; result: Result }>(sql`
      select request_hash, result from idempotency_keys where user_id = ${userId} and key = ${key}`);
    if (!first.requestHash.equals(requestHash)) throw new ApiError('idempotency_key_reused');
    return first.result;
  }

  const result = await work(tx);
  tx.send(sql`
    update idempotency_keys set result = ${JSON.stringify(result)} where user_id = ${userId} and key = ${key}`);
  return result;
}

export async function deleteExpiredIdempotencyKeys(database: Database): Promise<void> {
  await database.runTransaction((tx) =>
    tx.execute(sql`delete from idempotency_keys where created_at < ${addMinutes(tx.now, -DAY_MINUTES)}`),
  );
}

/** For account deletion: a stored result is a copy of a reply, the user's own or the staff's about their records. */
export async function eraseStoredResults(tx: Transaction, userId: string): Promise<void> {
  await tx.execute(sql`
    delete from idempotency_keys
    where user_id = ${userId} or result::text ~ (
      select string_agg(id::text, '|') from (
        select id from users where id = ${userId}
        union all select id from appointments where customer_id = ${userId}
        union all select id from orders where customer_id = ${userId}
        union all select id from courses where customer_id = ${userId}) record)`);
}
