import { ApiError } from '@/contract/api-error';
import type { absencesRoutes } from '@/contract/routes/absences';
import type { RoleAssignment } from '@/contract/routes/roles';
import { sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { handOverAppointments } from '../booking/handover';
import { updateBranch } from '../catalog/branches';
import { recordEmploymentEnd } from '../people/employees';
import { canManageRole, removeRole, SELECT_ROLE_ASSIGNMENTS } from '../people/roles';

export const absencesHandlers: Handlers<typeof absencesRoutes> = {
  async updateBranch({ tx, scope, input }) {
    const branch = await updateBranch(tx, input);
    await handOverAppointments(tx, { branchId: branch.id, byUserId: scope.userId });
    return branch;
  },

  async deleteRoleAssignment({ tx, scope, input }) {
    const assignment = await tx.queryRow<RoleAssignment>(sql`
      ${SELECT_ROLE_ASSIGNMENTS} where r.id = ${input.id} and ${scope.matchBranch(sql`r.branch_id`)}`);
    if (!canManageRole(scope, assignment)) throw new ApiError('forbidden');
    await removeRole(tx, assignment, scope.userId);

    const { role, userId, branchId } = assignment;
    if (role === 'employee' && branchId) {
      await recordEmploymentEnd(tx, userId, branchId);
      await handOverAppointments(tx, { branchId, therapistId: userId, byUserId: scope.userId });
    }
    return assignment;
  },
};
