import { randomUUID } from 'node:crypto';
import type { Grant } from '@/contract/access';
import { ApiError } from '@/contract/api-error';
import type { Profile } from '@/contract/routes/profile';
import type { RoleAssignment } from '@/contract/routes/roles';
import { foldText, matchesSearch } from '@/contract/rules/text';
import type { Language } from '@/contract/schemas';
import type { Handlers } from '../handler';
import { filterByScope, getRecord, insertRecord, toPage } from '../records';
import type { Store } from '../store';
import { getPointsBalance } from './points';

export function grantRole(store: Store, user: Profile, grant: Grant): RoleAssignment {
  const branchName = grant.branchId && getRecord(store.branches, grant.branchId).name;
  return insertRecord(user.roles, {
    ...grant,
    branchName,
    userId: user.id,
    name: user.name,
    phone: user.phone,
  });
}

export function findOrCreateUser(
  store: Store,
  { phone, name, language = 'vi' }: { phone: string; name?: string; language?: Language },
): Profile {
  const existingUser = store.users.find((user) => user.phone === phone);
  if (existingUser) return existingUser;
  if (!name) throw new ApiError('name_required');
  const user = insertRecord(store.users, {
    phone,
    name,
    language,
    birthday: null,
    avatarUrl: null,
    roles: [],
    createdAt: store.timestamp,
  });
  grantRole(store, user, { role: 'customer', branchId: null, job: null });
  return user;
}

export function createSession(store: Store, userId: string): string {
  const token = randomUUID();
  store.userIdsByToken.set(token, userId);
  return token;
}

export const peopleHandlers: Handlers = {
  getProfile: ({ store, scope }) => getRecord(store.users, scope.userId),

  updateProfile: ({ store, scope, input }) => Object.assign(getRecord(store.users, scope.userId), input),

  createRoleAssignment({ store, scope, input }) {
    if (!scope.isAdmin) throw new ApiError('forbidden');
    const grant = { role: input.role, branchId: input.branchId ?? null, job: null };
    return grantRole(store, findOrCreateUser(store, input), grant);
  },

  createEmployee({ store, scope, input }) {
    const { branchId, job } = input;
    scope.requireBranch(branchId);
    const branchName = getRecord(store.branches, branchId).name;
    const user = findOrCreateUser(store, input);
    grantRole(store, user, { role: 'employee', branchId, job });
    const employee = {
      ...input,
      ...user,
      userId: user.id,
      branchName,
      endDate: null,
      correctableUntil: null,
    };
    store.employees.push(employee);
    return employee;
  },

  listEmployees({ store, scope, input }) {
    const employees = filterByScope(store.employees, scope, input.branchId);
    const matches = employees.filter(({ name }) => matchesSearch(name, input.q ?? ''));
    return toPage(matches, input);
  },

  listCustomers({ store, scope, input }) {
    const purchases = filterByScope([...store.appointments, ...store.orders], scope, input.branchId);
    const customers = store.users
      .filter(({ id }) => purchases.some(({ customerId }) => customerId === id))
      .filter(({ name }) => matchesSearch(name, input.q ?? ''))
      .map((user) => ({
        ...user,
        searchName: foldText(user.name),
        isListed: true,
        pointsBalance: getPointsBalance(store, user.id),
      }));
    return toPage(customers, input);
  },
};
