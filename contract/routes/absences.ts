import { z } from 'zod';
import { ACCESS, JOBS } from '../access';
import { periodInputSchema } from '../period-schema';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import { LEAVE_STATUSES } from '../rules/leave';
import {
  createPageSchema,
  dateSchema,
  idInputSchema,
  idSchema,
  nameSchema,
  noteSchema,
  pageInputSchema,
} from '../schemas';
import { appointmentSchema } from './appointments';
import { branchFieldsSchema, branchSchema } from './catalog';
import { employeeSchema, employmentChangeSchema, newEmployeeSchema } from './employees';
import { leaveRequestSchema } from './leave';
import { roleAssignmentSchema } from './roles';
import { ABSENCE_REASONS, absenceSchema, closureSchema, rotaFieldsSchema, rotaSchema } from './rota';

const handoverCountsSchema = z.object({ reassignedCount: z.int(), flaggedCount: z.int() });
export type HandoverCounts = z.output<typeof handoverCountsSchema>;

const handoverSchema = appointmentSchema.extend({ customerPhone: z.string().nullable() });
export type Handover = z.output<typeof handoverSchema>;

const absentColleagueSchema = z.object({
  /** The id of the absence or of the pending request. */
  id: idSchema,
  name: z.string(),
  job: z.enum(JOBS),
  reason: z.enum(['leave', 'pending_leave', ...ABSENCE_REASONS]),
  startDate: dateSchema,
  endDate: dateSchema,
});
export type AbsentColleague = z.output<typeof absentColleagueSchema>;

const leaveImpactSchema = z.object({
  absentColleagues: z.array(absentColleagueSchema),
  appointments: z.array(appointmentSchema.extend({ hasSubstitute: z.boolean() })),
});
export type LeaveImpact = z.output<typeof leaveImpactSchema>;

export const absencesErrors = { employment_ended: 409 } as const satisfies ErrorTable;

/** Changes to working time, each of which hands the affected appointments over. */
export const absencesRoutes = {
  listHandovers: {
    method: 'GET',
    path: '/handovers',
    summary: 'List the appointments that need rearranging, soonest first',
    access: ACCESS.desk,
    input: pageInputSchema.extend({ branchId: idSchema.optional() }),
    output: createPageSchema(handoverSchema),
  },
  updateBranch: {
    method: 'PATCH',
    path: '/branches/:id',
    summary: 'Edit or deactivate a branch',
    access: ACCESS.admin,
    input: branchFieldsSchema.partial().extend({ id: idSchema }),
    output: branchSchema,
  },
  createClosure: {
    method: 'POST',
    path: '/closures',
    summary: 'Close a branch for a period. An admin closes the chain with a null `branchId`',
    access: ACCESS.manager,
    status: 201,
    input: periodInputSchema.safeExtend({ branchId: idSchema.nullable(), name: nameSchema }),
    output: closureSchema,
  },
  deleteClosure: {
    method: 'DELETE',
    path: '/closures/:id',
    summary: 'Remove a closure',
    access: ACCESS.manager,
    input: idInputSchema,
    output: closureSchema,
  },
  createEmployee: {
    method: 'POST',
    path: '/employees',
    summary: 'Employ a person at a branch and grant them the employee role',
    access: ACCESS.manager,
    status: 201,
    input: newEmployeeSchema,
    output: employeeSchema,
  },
  updateEmployee: {
    method: 'PATCH',
    path: '/employees/:id',
    summary: 'Edit an employment. A transfer needs access to both branches',
    access: ACCESS.manager,
    input: employmentChangeSchema.partial().extend({ id: idSchema }),
    output: employeeSchema,
  },
  endEmployment: {
    method: 'POST',
    path: '/employees/:id/end',
    summary: 'End an employment today and remove the employee role',
    access: ACCESS.manager,
    input: idInputSchema,
    output: employeeSchema,
  },
  deleteRoleAssignment: {
    method: 'DELETE',
    path: '/role-assignments/:id',
    summary: 'Remove a role. Removing `employee` ends the employment',
    access: ACCESS.manager,
    input: idInputSchema,
    output: roleAssignmentSchema,
  },
  updateRota: {
    method: 'PUT',
    path: '/rotas/:id',
    summary: "Replace a therapist's weekly hours and services",
    access: ACCESS.desk,
    input: rotaFieldsSchema,
    output: rotaSchema,
  },
  createAbsence: {
    method: 'POST',
    path: '/absences',
    summary: 'Record that a therapist is off sick or has days off',
    access: ACCESS.desk,
    status: 201,
    input: periodInputSchema.safeExtend({ employeeId: idSchema, reason: z.enum(ABSENCE_REASONS) }),
    output: absenceSchema.extend(handoverCountsSchema.shape),
  },
  deleteAbsence: {
    method: 'DELETE',
    path: '/absences/:id',
    summary: 'Remove sick days or days off',
    access: ACCESS.desk,
    input: idInputSchema,
    output: absenceSchema,
  },
  getLeaveImpact: {
    method: 'GET',
    path: '/leave-requests/:id/impact',
    summary: 'Read who else is away during a leave, and the appointments within it',
    access: ACCESS.manager,
    input: idInputSchema,
    output: leaveImpactSchema,
  },
  setLeaveRequestStatus: {
    method: 'POST',
    path: '/leave-requests/:id/status',
    summary: 'Approve, reject or withdraw a leave request. The employee reads `note`',
    access: ACCESS.staff,
    input: idInputSchema.extend({ status: z.enum(LEAVE_STATUSES), note: noteSchema.optional() }),
    output: leaveRequestSchema,
  },
} satisfies RouteTable;
