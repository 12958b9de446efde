import { z } from 'zod';
import { ACCESS, JOBS, ROLES } from '../access';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import {
  idSchema,
  nameSchema,
  pageInputSchema,
  createPageSchema,
  phoneSchema,
  searchSchema,
} from '../schemas';

export const roleAssignmentSchema = z.object({
  id: idSchema,
  userId: idSchema,
  role: z.enum(ROLES),
  branchId: idSchema.nullable(),
  branchName: z.string().nullable(),
  job: z.enum(JOBS).nullable(),
  name: z.string(),
  phone: z.string(),
});
export type RoleAssignment = z.output<typeof roleAssignmentSchema>;

export const rolesErrors = {
  name_required: 409,
  last_admin: 409,
  employed_elsewhere: 409,
} as const satisfies ErrorTable;

export const rolesRoutes = {
  listRoleAssignments: {
    method: 'GET',
    path: '/role-assignments',
    summary: 'List who holds which role. `q` matches a name or a whole phone number',
    access: ACCESS.admin,
    input: pageInputSchema.extend({ role: z.enum(ROLES).optional(), q: searchSchema.optional() }),
    output: createPageSchema(roleAssignmentSchema),
  },
  createRoleAssignment: {
    method: 'POST',
    path: '/role-assignments',
    summary: 'Grant a role to a phone number. A partner grants only `employee`',
    access: ACCESS.manager,
    status: 201,
    input: z
      .object({
        phone: phoneSchema,
        name: nameSchema.optional(),
        role: z.enum(ROLES),
        branchId: idSchema.nullish(),
      })
      // All branches is an explicit null, so a forgotten branchId cannot grant the whole chain.
      .refine(({ role, branchId }) => role === 'admin' || role === 'customer' || branchId !== undefined, {
        path: ['branchId'],
        error: 'required',
      })
      .refine(({ role, branchId }) => role !== 'employee' || branchId !== null, {
        path: ['branchId'],
        error: 'required',
      })
      .refine(({ role, branchId }) => role !== 'admin' || !branchId, {
        path: ['branchId'],
        error: 'invalid',
      }),
    output: roleAssignmentSchema,
  },
} satisfies RouteTable;
