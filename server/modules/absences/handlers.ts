import type { absencesRoutes, Handover } from '@/contract/routes/absences';
import type { Branch } from '@/contract/routes/catalog';
import { queryPage } from '@/server/db/pagination';
import { sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { handOverAppointments } from '../booking/handover';
import { SELECT_APPOINTMENTS } from '../booking/queries';
import { updateBranch } from '../catalog/branches';
import { lockUser } from '../people/users';
import { createAbsence, deleteAbsence } from '../rota/absences';
import { createClosure, deleteClosure } from '../rota/closures';
import { getRota, saveRota } from '../rota/rotas';
import { handOverForClosure } from './closure-handover';
import { createEmployee, deleteRoleAssignment, endEmployment, updateEmployee } from './employment';
import { getLeaveImpact } from './leave-impact';
import { setLeaveRequestStatus } from './leave-status';

const WORKING_TIME_FIELDS = ['openTime', 'closeTime', 'active'] as const;

export const absencesHandlers: Handlers<typeof absencesRoutes> = {
  listHandovers({ db, scope, input }) {
    const query = sql`
      select appointment.*, (select phone from users where id = customer_id) as customer_phone
      from (${SELECT_APPOINTMENTS}) appointment
      where needs_handover and ${scope.matchBranch(sql`branch_id`, input.branchId)}`;
    return queryPage<Handover>(db, query, { ...input, sortBy: 'startAt', order: 'asc' });
  },

  async updateBranch({ tx, scope, input }) {
    const previous = await tx.queryRow<Branch>(
      sql`select * from branches where id = ${input.id} for no key update`,
    );
    const branch = await updateBranch(tx, input);
    if (WORKING_TIME_FIELDS.every((field) => branch[field] === previous[field])) return branch;
    await handOverAppointments(tx, { branchId: branch.id, byUserId: scope.userId });
    return branch;
  },

  async createClosure({ tx, scope, input }) {
    const closure = await createClosure(tx, scope, input);
    await handOverForClosure(tx, closure, scope.userId);
    return closure;
  },

  async deleteClosure({ tx, scope, input }) {
    const closure = await deleteClosure(tx, scope, input.id);
    await handOverForClosure(tx, closure, scope.userId);
    return closure;
  },

  createEmployee: ({ tx, scope, input }) => createEmployee(tx, scope, input),
  updateEmployee: ({ tx, scope, input }) => updateEmployee(tx, scope, input),
  endEmployment: ({ tx, scope, input }) => endEmployment(tx, scope, input.id),
  deleteRoleAssignment: ({ tx, scope, input }) => deleteRoleAssignment(tx, scope, input.id),

  async updateRota({ tx, scope, input }) {
    lockUser(tx, input.id);
    const rota = await getRota(tx, scope, input.id);
    await saveRota(tx, input);
    await handOverAppointments(tx, { branchId: rota.branchId, therapistId: rota.id, byUserId: scope.userId });
    return { ...rota, ...input };
  },

  async createAbsence({ tx, scope, input }) {
    lockUser(tx, input.employeeId);
    const { id: therapistId, branchId } = await getRota(tx, scope, input.employeeId);
    const absence = await createAbsence(tx, input);
    const counts = await handOverAppointments(tx, {
      branchId,
      therapistId,
      period: absence,
      byUserId: scope.userId,
    });
    return { ...absence, ...counts };
  },

  async deleteAbsence({ tx, scope, input }) {
    const { branchId, ...absence } = await deleteAbsence(tx, scope, input.id);
    const therapistId = absence.employeeId;
    await handOverAppointments(tx, { branchId, therapistId, period: absence, byUserId: scope.userId });
    return absence;
  },

  getLeaveImpact: ({ db, scope, input }) => getLeaveImpact(db, scope, input.id),
  setLeaveRequestStatus: ({ tx, scope, input }) => setLeaveRequestStatus(tx, scope, input),
};
