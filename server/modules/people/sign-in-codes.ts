import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { ApiError } from '@/contract/api-error';
import {
  CODE_LENGTH,
  CODE_MAX_ATTEMPTS,
  CODE_VALIDITY_MINUTES,
  getCodeRetrySeconds,
} from '@/contract/rules/sign-in';
import { addMinutes, DAY_MINUTES } from '@/contract/rules/time';
import type { Database, Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';

function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function hashCode(recipient: string, code: string, secret: string): Buffer {
  return createHmac('sha256', secret).update(`${recipient}:${code}`).digest();
}

/** Returns a new code, which replaces the phone's earlier ones. */
export async function issueCode(tx: Transaction, phone: string, secret: string): Promise<string> {
  tx.acquireLock(`sign-in-code:${phone}`);
  const requests = await tx.queryRows<{ createdAt: string }>(sql`
    select created_at from sign_in_codes where phone = ${phone} order by created_at desc`);
  const retryAfterSeconds = getCodeRetrySeconds(
    requests.map((request) => request.createdAt),
    tx.now,
  );
  if (retryAfterSeconds > 0) throw new ApiError('too_many_requests', { retryAfterSeconds });

  const code = generateCode();
  tx.send(sql`
    insert into sign_in_codes (phone, code_hash, created_at)
    values (${phone}, ${hashCode(phone, code, secret)}, ${tx.now})`);
  return code;
}

interface StoredCode {
  id: string;
  codeHash: Buffer;
  failedAttempts: number;
  isUsable: boolean;
}

/** Uses the code up. A refusal is returned instead of thrown, so that the failed attempt commits. */
export async function consumeCode(
  tx: Transaction,
  { phone, code }: { phone: string; code: string },
  secret: string,
): Promise<ApiError | null> {
  const stored = await tx.findRow<StoredCode>(sql`
    select id, code_hash, failed_attempts,
      used_at is null and failed_attempts < ${CODE_MAX_ATTEMPTS}
        and created_at > ${addMinutes(tx.now, -CODE_VALIDITY_MINUTES)} as is_usable
    from sign_in_codes where phone = ${phone}
    order by created_at desc limit 1
    for update`);
  if (!stored?.isUsable) return new ApiError('code_expired');

  if (!timingSafeEqual(stored.codeHash, hashCode(phone, code, secret))) {
    tx.send(sql`update sign_in_codes set failed_attempts = failed_attempts + 1 where id = ${stored.id}`);
    return new ApiError('wrong_code', { attemptsLeft: CODE_MAX_ATTEMPTS - stored.failedAttempts - 1 });
  }
  tx.send(sql`update sign_in_codes set used_at = ${tx.now} where id = ${stored.id}`);
  return null;
}

/** A code is kept for a day, because it counts toward the daily limit of its phone. */
export async function deleteOldCodes(database: Database): Promise<void> {
  await database.runTransaction((tx) =>
    tx.execute(sql`delete from sign_in_codes where created_at < ${addMinutes(tx.now, -DAY_MINUTES)}`),
  );
}
