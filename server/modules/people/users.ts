import { randomInt } from 'node:crypto';
import { ApiError, createFieldError } from '@/contract/api-error';
import type { User } from '@/contract/routes/profile';
import { foldText } from '@/contract/rules/text';
import { toLocalDate } from '@/contract/rules/time';
import type { Language } from '@/contract/schemas';
import type { Db, Transaction } from '@/server/db/database';
import { sql, toAssignments, toInsertValues } from '@/server/db/sql';

// Without 0, 1, I, L and O, which are misread at a counter.
const MEMBER_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const MEMBER_CODE_LENGTH = 8;

const USER_COLUMNS = sql`id, phone, name, birthday, avatar_url, language, created_at`;

export function generateMemberCode(): string {
  const pickCharacter = (): string => MEMBER_CODE_ALPHABET.charAt(randomInt(MEMBER_CODE_ALPHABET.length));
  return Array.from({ length: MEMBER_CODE_LENGTH }, pickCharacter).join('');
}

export function getUser(db: Db, userId: string): Promise<User> {
  return db.queryRow(sql`select ${USER_COLUMNS} from users where id = ${userId} and deleted_at is null`);
}

export function findUserByPhone(db: Db, phone: string): Promise<User | undefined> {
  return db.findRow(sql`select ${USER_COLUMNS} from users where phone = ${phone}`);
}

/** Serialises one person's bookings, points and leave. Take this lock before any other. */
export async function lockUser(tx: Transaction, userId: string): Promise<void> {
  await tx.queryRow(sql`select 1 from users where id = ${userId} for no key update`);
}

/** As `lockUser`, and refuses with `not_found` once the account is deleted. For starting anything new. */
export async function lockActiveUser(tx: Transaction, userId: string): Promise<void> {
  await tx.queryRow(sql`select 1 from users where id = ${userId} and deleted_at is null for no key update`);
}

interface NewUser {
  phone: string;
  name?: string;
  language?: Language;
  birthday?: string | null;
  /** The branch that added a walk-in. */
  createdAtBranchId?: string;
}

/** A known phone keeps its profile unchanged. A new one needs `name`. */
export async function findOrCreateUser(tx: Transaction, newUser: NewUser): Promise<User> {
  const { phone, name, language, birthday, createdAtBranchId } = newUser;
  const existingUser = await findUserByPhone(tx, phone);
  if (existingUser) return existingUser;
  if (!name) throw new ApiError('name_required');

  const values = toInsertValues({
    phone,
    name,
    language,
    birthday,
    createdAtBranchId,
    searchName: foldText(name),
    memberCode: generateMemberCode(),
    createdAt: tx.now,
  });
  const user = await tx.findRow<User>(
    sql`insert into users ${values} on conflict do nothing returning ${USER_COLUMNS}`,
  );
  // A conflict means a concurrent request took the phone, or the member code is in use.
  return user ?? findOrCreateUser(tx, newUser);
}

export async function updateUser(
  tx: Transaction,
  userId: string,
  changes: Partial<Pick<User, 'name' | 'birthday' | 'avatarUrl' | 'language'>>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  if (changes.birthday && changes.birthday > toLocalDate(tx.now))
    throw createFieldError('birthday', 'in_future');

  const searchName = changes.name === undefined ? undefined : foldText(changes.name);
  await tx.queryRow(sql`
    update users set ${toAssignments({ ...changes, searchName })} where id = ${userId} and deleted_at is null returning id`);
  tx.markStale(['profile', 'notifications'], { userIds: [userId] });
  if (searchName === undefined) return;

  const links = await tx.queryRows<{ branchId: string }>(sql`
    update branch_customers set search_name = ${searchName} where customer_id = ${userId} returning branch_id`);
  for (const { branchId } of links) tx.markStale(['customers', 'appointments'], { branchId });
}
