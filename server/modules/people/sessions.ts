import { hash, randomBytes } from 'node:crypto';
import DataLoader from 'dataloader';
import { SESSION_IDLE_DAYS } from '@/contract/rules/sign-in';
import { addMinutes, DAY_MINUTES } from '@/contract/rules/time';
import type { Language } from '@/contract/schemas';
import type { Database, Db, Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import type { Caller } from '@/server/http/scope';

// Recording use at most this often keeps a read from becoming a write.
const USE_RECORDING_INTERVAL_MINUTES = 60;

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

function getIdleCutoff(now: Date): Date {
  return addMinutes(now, -SESSION_IDLE_DAYS * DAY_MINUTES);
}

/** Returns the bearer token, which is stored only as a hash. */
export async function createSession(
  tx: Transaction,
  userId: string,
  deviceLanguage?: Language,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  // Someone whom staff added has chosen no language yet, so their first sign-in takes the device's.
  await tx.execute(
    sql`update users set first_signed_in_at = ${tx.now}, language = coalesce(${deviceLanguage}, language)
      where id = ${userId} and first_signed_in_at is null`,
  );
  await tx.execute(sql`
    insert into sessions (token_hash, user_id, last_used_at) values (${hashToken(token)}, ${userId}, ${tx.now})`);
  return token;
}

export async function deleteSession(tx: Transaction, sessionId: string): Promise<void> {
  await tx.execute(sql`delete from sessions where id = ${sessionId}`);
}

export async function deleteIdleSessions(database: Database): Promise<void> {
  await database.runTransaction((tx) =>
    tx.execute(sql`delete from sessions where last_used_at <= ${getIdleCutoff(tx.now)}`),
  );
}

async function loadCallers(db: Db, tokenHashes: readonly string[]): Promise<(Caller | undefined)[]> {
  const callers = await db.queryRows<Caller & { tokenHash: string; isUseUnrecorded: boolean }>(sql`
    select s.token_hash, s.id as session_id, s.user_id,
      s.last_used_at < ${addMinutes(db.now, -USE_RECORDING_INTERVAL_MINUTES)} as is_use_unrecorded,
      (select coalesce(json_agg(json_build_object('role', r.role, 'branchId', r.branch_id, 'job', e.job)), '[]')
        from role_assignments r
        left join employees e on r.role = 'employee' and e.user_id = r.user_id and e.end_date is null
        where r.user_id = s.user_id) as grants
    from sessions s
    where s.token_hash = any(${tokenHashes}) and s.last_used_at > ${getIdleCutoff(db.now)}`);

  const sessionIds = callers.filter((caller) => caller.isUseUnrecorded).map((caller) => caller.sessionId);
  if (sessionIds.length > 0) {
    await db.execute(sql`
      update sessions set last_used_at = ${db.now}
      where id in (select id from sessions where id = any(${sessionIds}) for no key update skip locked)`);
  }
  return tokenHashes.map((tokenHash) => callers.find((caller) => caller.tokenHash === tokenHash));
}

/** Reads the roles on every request, with no cache. Requests that arrive together share one query. */
export function createCallerLoader(database: Database): (token: string) => Promise<Caller | undefined> {
  const loader = new DataLoader(
    (tokenHashes: readonly string[]) => loadCallers(database.getReader(), tokenHashes),
    {
      cache: false,
      batchScheduleFn: (dispatch) => setImmediate(dispatch),
    },
  );
  return (token) => loader.load(hashToken(token));
}
