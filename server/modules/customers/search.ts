import type { ParsedInput } from '@/contract/routes';
import type { Customer } from '@/contract/routes/customers';
import { normalizeMemberCode } from '@/contract/rules/member-code';
import { normalizePhone } from '@/contract/rules/phone';
import type { Page } from '@/contract/schemas';
import type { Db } from '@/server/db/database';
import { queryPage, toSinglePage } from '@/server/db/pagination';
import { matchSearch, type Sql, sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { matchListed, selectCustomerColumns } from './profile';

const PHONE_FRAGMENT = /^\+?\d[\d\s.-]*$/;

function matchExactly(query: string): Sql | null {
  const phone = /\d/.test(query) && normalizePhone(query);
  if (phone) return sql`u.phone = ${phone}`;
  const memberCode = normalizeMemberCode(query);
  return memberCode ? sql`u.member_code = ${memberCode}` : null;
}

/** A range over reversed phones, which a prepared statement can serve from the index; ':' follows '9'. */
function matchPhoneEnding(query: string): Sql {
  const reversedDigits = [...query.replace(/\D/g, '')].reverse().join('');
  return sql`reverse(u.phone) collate "C" >= ${reversedDigits} and reverse(u.phone) collate "C" < ${`${reversedDigits}:`}`;
}

export function isOneBranchSearch(scope: Scope, namedBranchId?: string): boolean {
  return namedBranchId !== undefined || (scope.branchIds !== 'all' && scope.branchIds.length === 1);
}

/** Each form reads one index and no table. */
function selectMatchingIds(scope: Scope, query: string, namedBranchId?: string): Sql {
  const isListed = matchListed(scope, namedBranchId);
  if (PHONE_FRAGMENT.test(query))
    return sql`select u.id from users u where ${matchPhoneEnding(query)} and ${isListed}`;

  const isMatch = matchSearch(sql`search_name`, query);
  return isOneBranchSearch(scope, namedBranchId)
    ? sql`select customer_id as id from branch_customers where ${scope.matchBranch(sql`branch_id`, namedBranchId)} and ${isMatch}`
    : sql`select u.id from users u where u.deleted_at is null and ${isMatch} and ${isListed}`;
}

export async function searchCustomers(
  db: Db,
  scope: Scope,
  input: ParsedInput<'listCustomers'>,
): Promise<Page<Customer>> {
  const { q: query = '', branchId } = input;
  const exactCondition = matchExactly(query);
  const exactMatch =
    exactCondition &&
    (await db.findRow<Customer>(sql`
      select u.id, ${selectCustomerColumns(db.now)}, ${matchListed(scope, branchId)} as is_listed
      from users u where ${exactCondition} and u.deleted_at is null`));
  if (exactMatch) return toSinglePage([exactMatch]);

  const matches = sql`
    select matching.id, ${selectCustomerColumns(db.now)}, true as is_listed
    from (${selectMatchingIds(scope, query, branchId)}) matching join users u on u.id = matching.id`;
  // Newest first: matches are spread evenly in that order, so a page fills early. By name they cluster.
  return queryPage<Customer>(db, matches, { ...input, sortBy: 'id', order: 'desc' });
}
