import { sellCourse } from '@/server/modules/courses/sales';
import type { StaffedBranch } from './branch';

/** Three visits of the branch's service for 1,000,000 ₫, valid for 6 months, unless overridden. */
export function createCoursePlan(spa: StaffedBranch, fields = {}) {
  return spa.admin.call('createCoursePlan', {
    name: 'Liệu trình trị mụn 3 buổi',
    serviceId: spa.service.id,
    sessions: 3,
    priceVnd: 1_000_000,
    validMonths: 6,
    ...fields,
  });
}

/** Sells a new plan to the branch's customer without a bill. Returns the course's id. */
export async function createCourse(spa: StaffedBranch, planFields = {}) {
  const plan = await createCoursePlan(spa, planFields);
  return spa.server.database.runTransaction((tx) =>
    sellCourse(tx, {
      planId: plan.id,
      customerId: spa.customer.id,
      branchId: spa.branchId,
      priceVnd: plan.priceVnd,
      byUserId: spa.receptionist.id,
    }),
  );
}
