import { ApiError } from '@/contract/api-error';
import type { RoleAssignment, rolesRoutes } from '@/contract/routes/roles';
import { normalizePhone } from '@/contract/rules/phone';
import { queryPage } from '@/server/db/pagination';
import { matchOptional, matchSearch, sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { canManageRole, getCustomerRole, grantRole, SELECT_ROLE_ASSIGNMENTS } from './roles';
import { findOrCreateUser } from './users';

export const roleHandlers: Handlers<typeof rolesRoutes> = {
  listRoleAssignments: ({ db, input }) =>
    queryPage<RoleAssignment>(
      db,
      sql`
        ${SELECT_ROLE_ASSIGNMENTS}
        where ${matchOptional(sql`r.role`, input.role)}
          and (${matchSearch(sql`u.search_name`, input.q)} or u.phone = ${normalizePhone(input.q ?? '')})`,
      {
        ...input,
        sortBy: 'name',
        order: 'asc',
      },
    ),

  async createRoleAssignment({ tx, scope, input }) {
    const { role, branchId = null } = input;
    if (!canManageRole(scope, { role, branchId })) throw new ApiError('forbidden');
    const user = await findOrCreateUser(tx, input);
    if (role === 'customer') return getCustomerRole(user);
    return grantRole(tx, { userId: user.id, role, branchId }, scope.userId);
  },
};
