import { z } from 'zod';
import { ACCESS } from '../access';
import type { RouteTable } from '../route';
import { MAX_COURSE_GAP_DAYS, MAX_COURSE_SESSIONS, MAX_COURSE_VALID_MONTHS } from '../rules/courses';
import {
  createPageSchema,
  idSchema,
  nameSchema,
  pageInputSchema,
  priceSchema,
  queryBooleanSchema,
} from '../schemas';

const planFieldsSchema = z.object({
  name: nameSchema,
  serviceId: idSchema,
  sessions: z.int().min(1).max(MAX_COURSE_SESSIONS),
  priceVnd: priceSchema,
  validMonths: z.int().min(1).max(MAX_COURSE_VALID_MONTHS),
  /** The least number of days between two visits; null or 0 sets none. */
  minGapDays: z.int().min(0).max(MAX_COURSE_GAP_DAYS).nullable(),
  active: z.boolean(),
});

const coursePlanSchema = planFieldsSchema.extend({
  id: idSchema,
  searchName: z.string(),
  serviceName: z.string(),
});
export type CoursePlan = z.output<typeof coursePlanSchema>;

export const coursePlanRoutes = {
  listCoursePlans: {
    method: 'GET',
    path: '/course-plans',
    summary: 'List the course plans on sale by name. Only an admin receives the others',
    access: ACCESS.everyRole,
    input: pageInputSchema.extend({ includeInactive: queryBooleanSchema.default(false) }),
    output: createPageSchema(coursePlanSchema),
  },
  createCoursePlan: {
    method: 'POST',
    path: '/course-plans',
    summary: 'Define a course plan',
    access: ACCESS.admin,
    status: 201,
    input: planFieldsSchema.partial({ minGapDays: true, active: true }),
    output: coursePlanSchema,
  },
  updateCoursePlan: {
    method: 'PATCH',
    path: '/course-plans/:id',
    summary: 'Edit or deactivate a course plan. Courses already sold keep their terms',
    access: ACCESS.admin,
    input: planFieldsSchema.partial().extend({ id: idSchema }),
    output: coursePlanSchema,
  },
} satisfies RouteTable;
