import { z } from 'zod';
import type { ImportProblem } from '@/contract/routes/imports';
import { MAX_COURSE_SESSIONS } from '@/contract/rules/courses';
import { toLocalDate } from '@/contract/rules/time';
import { priceSchema } from '@/contract/schemas';
import { importCourses } from '../../courses/sales';
import { addCustomersToBranch } from '../../people/branch-customers';
import { findUserIdsByPhone } from '../../people/users';
import { type CatalogItem, listItemsByName, resolveItem } from '../catalog-lookup';
import { CellProblem, createIntegerParser, parseDate, parseName, parsePhone } from '../cell-parsers';
import { excludeImportedRows, recordImportedRows } from '../imported-rows';
import type { Importer, ImportPlan, NumberedRow } from '../importer';

interface CourseRow {
  name: string;
  phone: string;
  service: string;
  sessions: number;
  sessionsLeft: number;
  /** What the customer paid for all the sessions. */
  priceVnd: number;
  expiresOn: string;
  courseName: string | null;
}

interface CourseChange extends CourseRow {
  rowNumber: number;
  serviceItem: CatalogItem;
}

/** Leaves out `sessionsLeft`, so that a later copy of the same list does not open the course again. */
function toRowKey(customerId: string | undefined, course: CourseChange): string {
  return [
    'course',
    customerId,
    course.serviceItem.id,
    course.sessions,
    course.priceVnd,
    course.expiresOn,
  ].join(':');
}

function resolveCourses(rows: NumberedRow<CourseRow>[], services: CatalogItem[]): ImportPlan<CourseChange> {
  const plan: ImportPlan<CourseChange> = { changes: [], problems: [] };
  for (const { rowNumber, values } of rows) {
    const serviceItem = resolveItem(services, values.service);
    if (serviceItem instanceof CellProblem) {
      plan.problems.push({
        row: rowNumber,
        column: 'service',
        code: serviceItem.code,
        value: values.service,
      });
    } else if (values.sessionsLeft > values.sessions) {
      plan.problems.push({ row: rowNumber, column: 'sessionsLeft', code: 'too_big', limit: values.sessions });
    } else {
      plan.changes.push({ ...values, rowNumber, serviceItem });
    }
  }
  return plan;
}

/** An imported course is a debt to the customer. It moves no money, since it was paid before. */
export function createCourseImporter(branchId: string, byUserId: string): Importer<CourseRow, CourseChange> {
  const parseSessionCount = createIntegerParser(z.int().min(1).max(MAX_COURSE_SESSIONS));
  return {
    kind: 'courses',
    branchId,
    cellParsers: {
      name: parseName,
      phone: parsePhone,
      service: parseName,
      sessions: parseSessionCount,
      sessionsLeft: parseSessionCount,
      priceVnd: createIntegerParser(priceSchema),
      expiresOn: parseDate,
      courseName: parseName,
    },
    uniqueFields: ['phone', 'service', 'sessions', 'priceVnd', 'expiresOn'],

    async planChanges(db, rows) {
      const services = await listItemsByName(
        db,
        'service',
        rows.map((row) => row.values.service),
      );
      const userIds = await findUserIdsByPhone(
        db,
        rows.map((row) => row.values.phone),
      );
      const resolved = resolveCourses(rows, services);
      const keyedChanges = resolved.changes.map((course) => ({
        ...course,
        rowKey: toRowKey(userIds.get(course.phone), course),
      }));
      const changes = await excludeImportedRows(db, branchId, keyedChanges);
      const expiryProblems = changes
        .filter((course) => course.expiresOn < toLocalDate(db.now))
        .map((course): ImportProblem => ({ row: course.rowNumber, column: 'expiresOn', code: 'in_past' }));
      return { changes, problems: [...resolved.problems, ...expiryProblems] };
    },

    async applyChanges(tx, changes) {
      const courses = await addCustomersToBranch(tx, branchId, changes);
      await importCourses(
        tx,
        { branchId, byUserId },
        courses.map((course) => ({
          customerId: course.userId,
          name: course.courseName ?? course.serviceItem.name,
          serviceId: course.serviceItem.id,
          sessions: course.sessions,
          sessionsUsed: course.sessions - course.sessionsLeft,
          priceVnd: course.priceVnd,
          minGapDays: 0,
          expiresOn: course.expiresOn,
        })),
      );
      await recordImportedRows(
        tx,
        branchId,
        courses.map((course) => ({ rowKey: toRowKey(course.userId, course) })),
      );
    },
  };
}
