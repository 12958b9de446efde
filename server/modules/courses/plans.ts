import { ApiError, createFieldError } from '@/contract/api-error';
import type { CoursePlan, coursePlanRoutes } from '@/contract/routes/course-plans';
import { canFinishInTime } from '@/contract/rules/courses';
import { foldText } from '@/contract/rules/text';
import type { Db, Transaction } from '@/server/db/database';
import { queryPage } from '@/server/db/pagination';
import { sql, toAssignments, toInsertValues } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { recordAudit } from '../audit/audit-log';
import { getItem } from '../catalog/items';

const SELECT_PLANS = sql`
  select plan.*, service.name as service_name
  from course_plans plan join services service on service.id = plan.service_id`;

const IS_ON_SALE = sql`(plan.active and service.active)`;

function getCoursePlan(db: Db, id: string): Promise<CoursePlan> {
  return db.queryRow(sql`${SELECT_PLANS} where plan.id = ${id}`);
}

/** Refuses with `course_plan_inactive` when the plan or its service has been deactivated. */
export async function getCoursePlanOnSale(db: Db, id: string): Promise<CoursePlan> {
  const plan = await db.findRow<CoursePlan>(sql`${SELECT_PLANS} where plan.id = ${id} and ${IS_ON_SALE}`);
  if (plan) return plan;
  const { name } = await getCoursePlan(db, id);
  throw new ApiError('course_plan_inactive', { name });
}

/** Validates the plan as it was written, since an edit may change any subset of its terms. */
async function finishPlanChange(
  tx: Transaction,
  change: { id: string; previousPriceVnd: number | null; byUserId: string },
): Promise<CoursePlan> {
  const plan = await getCoursePlan(tx, change.id);
  if (!canFinishInTime(plan)) throw createFieldError('validMonths', 'validity_too_short');
  if (plan.priceVnd !== change.previousPriceVnd) {
    recordAudit(tx, {
      action: 'price_changed',
      byUserId: change.byUserId,
      branchId: null,
      subjectName: plan.name,
      refId: plan.id,
      before: change.previousPriceVnd,
      after: plan.priceVnd,
    });
  }
  tx.markStale(['catalog'], { everyone: true });
  return plan;
}

export const coursePlanHandlers: Handlers<typeof coursePlanRoutes> = {
  listCoursePlans: ({ db, scope, input }) =>
    queryPage<CoursePlan>(
      db,
      sql`${SELECT_PLANS} where ${IS_ON_SALE} or ${input.includeInactive && scope.isAdmin}`,
      { ...input, sortBy: 'searchName', order: 'asc' },
    ),

  async createCoursePlan({ tx, scope, input }) {
    await getItem(tx, 'service', input.serviceId);
    const { id } = await tx.queryRow<{ id: string }>(sql`
      insert into course_plans ${toInsertValues({ ...input, searchName: foldText(input.name) })} returning id`);
    return finishPlanChange(tx, { id, previousPriceVnd: null, byUserId: scope.userId });
  },

  async updateCoursePlan({ tx, scope, input: { id, ...changes } }) {
    const previous = await tx.queryRow<CoursePlan>(
      sql`${SELECT_PLANS} where plan.id = ${id} for no key update of plan`,
    );
    if (changes.serviceId) await getItem(tx, 'service', changes.serviceId);
    const searchName = foldText(changes.name ?? previous.name);
    tx.send(sql`update course_plans set ${toAssignments({ ...changes, searchName })} where id = ${id}`);
    return finishPlanChange(tx, { id, previousPriceVnd: previous.priceVnd, byUserId: scope.userId });
  },
};
