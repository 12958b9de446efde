import { randomInt } from 'node:crypto';
import { ApiError, createFieldError } from '@/contract/api-error';
import type { User } from '@/contract/routes/profile';
import { foldText } from '@/contract/rules/text';
import { toLocalDate } from '@/contract/rules/time';
import type { Language } from '@/contract/schemas';
import type { Db, Transaction } from '@/server/db/database';
import { type Sql, sql, toAssignments } from '@/server/db/sql';

// Without 0, 1, I, L and O, which are misread at a counter.
const MEMBER_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const MEMBER_CODE_LENGTH = 8;
const DEFAULT_LANGUAGE: Language = 'vi';

const USER_COLUMNS = sql`id, phone, name, birthday, avatar_url, language, created_at`;

function generateMemberCode(): string {
  const pickCharacter = (): string => MEMBER_CODE_ALPHABET.charAt(randomInt(MEMBER_CODE_ALPHABET.length));
  return Array.from({ length: MEMBER_CODE_LENGTH }, pickCharacter).join('');
}

export function getUser(db: Db, userId: string): Promise<User> {
  return db.queryRow(sql`select ${USER_COLUMNS} from users where id = ${userId} and deleted_at is null`);
}

export function findUserByPhone(db: Db, phone: string): Promise<User | undefined> {
  return db.findRow(sql`select ${USER_COLUMNS} from users where phone = ${phone}`);
}

export async function findUserIdsByPhone(db: Db, phones: string[]): Promise<Map<string, string>> {
  const users = await db.queryRows<{ id: string; phone: string }>(
    sql`select id, phone from users where phone = any(${phones})`,
  );
  return new Map(users.map((user) => [user.phone, user.id]));
}

/** Serialises one person's bookings, points and leave. Take this lock before any other. `userId` can be a subquery. */
export function lockUser(tx: Transaction, userId: string | Sql): void {
  tx.send(sql`select 1 from users where id = ${userId} for no key update`);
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

export type NamedUser = NewUser & { name: string };

/** Skips a user whose phone is taken or whose random member code is in use, so the caller reads back and retries. */
function insertUsers(tx: Transaction, users: readonly NamedUser[]): void {
  tx.send(sql`
    insert into users (phone, name, search_name, language, birthday, created_at_branch_id, member_code, created_at)
    select *, ${tx.now} from unnest(
      ${users.map((user) => user.phone)}::text[],
      ${users.map((user) => user.name)}::text[],
      ${users.map((user) => foldText(user.name))}::text[],
      ${users.map((user) => user.language ?? DEFAULT_LANGUAGE)}::text[],
      ${users.map((user) => user.birthday)}::date[],
      ${users.map((user) => user.createdAtBranchId)}::uuid[],
      ${users.map(generateMemberCode)}::text[])
    on conflict do nothing`);
}

/** A known phone keeps its profile unchanged. A new one needs `name`. */
export async function findOrCreateUser(tx: Transaction, newUser: NewUser): Promise<User> {
  const { phone, name } = newUser;
  const existingUser = await findUserByPhone(tx, phone);
  if (existingUser) return existingUser;
  if (!name) throw new ApiError('name_required');

  insertUsers(tx, [{ ...newUser, name }]);
  return findOrCreateUser(tx, newUser);
}

/** `findOrCreateUser` for many people at once. Returns each with its `userId`. */
export async function findOrCreateUsers<Person extends NamedUser>(
  tx: Transaction,
  people: readonly Person[],
): Promise<(Person & { userId: string })[]> {
  if (people.length === 0) return [];
  insertUsers(tx, people);
  const userIds = await findUserIdsByPhone(
    tx,
    people.map((person) => person.phone),
  );
  const storedPeople = people.flatMap((person) => {
    const userId = userIds.get(person.phone);
    return userId ? [{ ...person, userId }] : [];
  });
  const skippedPeople = people.filter((person) => !userIds.has(person.phone));
  return [...storedPeople, ...(await findOrCreateUsers(tx, skippedPeople))];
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
