import type { IncomingHttpHeaders } from 'node:http';
import pg from 'pg';
import { ApiError } from '@/contract/api-error';
import { addMinutes, DAY_MINUTES } from '@/contract/rules/time';
import type { Database, Db, Transaction } from '../db/database';
import { sql } from '../db/sql';

interface IdempotentRequest {
  userId: string;
  key: string;
  requestHash: Buffer;
}

async function getFirstResult<Result>(
  db: Db,
  { userId, key, requestHash }: IdempotentRequest,
): Promise<Result> {
  const first = await db.queryRow<{ requestHash: Buffer; result: Result }>(sql`
    select request_hash, result from idempotency_keys where user_id = ${userId} and key = ${key}`);
  if (!first.requestHash.equals(requestHash)) throw new ApiError('idempotency_key_reused');
  return first.result;
}

/**
 * Commits `work` once per key. In a retry the key's insert waits for the first attempt and then fails the
 * transaction, so none of the statements behind it run.
 */
export async function runOncePerKey<Result>(
  database: Database,
  request: IdempotentRequest,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const { userId, key, requestHash } = request;
  try {
    return await database.runTransaction(async (tx) => {
      tx.send(sql`
        insert into idempotency_keys (user_id, key, request_hash, created_at)
        values (${userId}, ${key}, ${requestHash}, ${tx.now})`);
      const result = await work(tx);
      tx.send(sql`
        update idempotency_keys set result = ${JSON.stringify(result)} where user_id = ${userId} and key = ${key}`);
      return result;
    });
  } catch (error) {
    const isRetry = error instanceof pg.DatabaseError && error.constraint === 'idempotency_keys_pkey';
    if (!isRetry) throw error;
    return getFirstResult(database.getReader(), request);
  }
}

/** For a handler that undoes its committed transaction: a retry with the same key then runs as a new request. */
export function releaseIdempotencyKey(tx: Transaction, userId: string, headers: IncomingHttpHeaders): void {
  tx.send(
    sql`delete from idempotency_keys where user_id = ${userId} and key = ${headers['idempotency-key']}`,
  );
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
