import { ACCESS } from '../access';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import { idInputSchema, idSchema } from '../schemas';
import { branchFieldsSchema, branchSchema } from './catalog';
import { roleAssignmentSchema } from './roles';

export const absencesErrors = {} as const satisfies ErrorTable;

/** Changes that can take working time away from booked appointments. */
export const absencesRoutes = {
  updateBranch: {
    method: 'PATCH',
    path: '/branches/:id',
    summary: 'Edit or deactivate a branch',
    access: ACCESS.admin,
    input: branchFieldsSchema.partial().extend({ id: idSchema }),
    output: branchSchema,
  },
  deleteRoleAssignment: {
    method: 'DELETE',
    path: '/role-assignments/:id',
    summary: 'Remove a role. Removing `employee` ends the employment',
    access: ACCESS.manager,
    input: idInputSchema,
    output: roleAssignmentSchema,
  },
} satisfies RouteTable;
