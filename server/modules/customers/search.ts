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

function selectListedCustomers(db: Db, scope: Scope, query: string, namedBranchId?: string): Sql {
  const columns = sql`${selectCustomerColumns(db.now)}, true as is_listed`;
  const isPhoneFragment = PHONE_FRAGMENT.test(query);
  if (isOneBranchSearch(scope, namedBranchId) && !isPhoneFragment) {
    return sql`
      select link.customer_id as id, link.search_name, ${columns}
      from branch_customers link join users u on u.id = link.customer_id
      where ${scope.matchBranch(sql`link.branch_id`, namedBranchId)} and ${matchSearch(sql`link.search_name`, query)}`;
  }
  return sql`
    select u.id, u.search_name, ${columns} from users u
    where u.deleted_at is null and ${matchListed(scope, namedBranchId)}
      and ${isPhoneFragment ? matchPhoneEnding(query) : matchSearch(sql`u.search_name`, query)}`;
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
      select u.id, u.search_name, ${selectCustomerColumns(db.now)}, ${matchListed(scope, branchId)} as is_listed
      from users u where ${exactCondition} and u.deleted_at is null`));
  if (exactMatch) return toSinglePage([exactMatch]);

  return queryPage<Customer>(db, selectListedCustomers(db, scope, query, branchId), {
    ...input,
    sortBy: 'searchName',
    order: 'asc',
  });
}
