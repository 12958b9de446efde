import { calculateSessionShare, getNextVisitDueDate } from '@/contract/rules/courses';
import { toLocalDate } from '@/contract/rules/time';
import type { Transaction } from '@/server/db/database';
import { type Sql, sql, toInsertValues } from '@/server/db/sql';
import type { CourseRecord } from './queries';

export interface NewCourse {
  customerId: string;
  planId?: string;
  name: string;
  serviceId: string;
  sessions: number;
  /** The visits made before the course was imported. */
  sessionsUsed: number;
  /** What the customer paid for all the sessions. */
  priceVnd: number;
  minGapDays: number;
  /** The last valid date. */
  expiresOn: string;
}

interface CourseEntry {
  type: 'used' | 'refunded' | 'expired' | 'reinstated';
  /** Signed changes of the open sessions and of the balance. */
  sessionDelta: number;
  amountVnd: number;
  appointmentId?: string;
  servingBranchId?: string;
  /** Null for the sweep. */
  byUserId: string | null;
}

const SESSION_COLUMNS: Record<CourseEntry['type'], Sql> = {
  used: sql`sessions_used`,
  refunded: sql`sessions_refunded`,
  expired: sql`sessions_expired`,
  reinstated: sql`sessions_expired`,
};

/** Creates the courses with their opening entries in one statement. Returns their ids. */
export async function openCourses(
  tx: Transaction,
  origin: { type: 'sold' | 'imported'; branchId: string; byUserId: string },
  courses: readonly NewCourse[],
): Promise<string[]> {
  const today = toLocalDate(tx.now);
  const rows = courses.map((course) => ({
    ...course,
    balanceVnd: course.priceVnd - calculateSessionShare(course) * course.sessionsUsed,
  }));
  const entries = await tx.queryRows<{ courseId: string }>(sql`
    with course as (
      insert into courses (branch_id, next_visit_due_on, created_at, customer_id, plan_id, name, service_id,
        sessions, sessions_used, price_vnd, balance_vnd, min_gap_days, expires_on)
      select ${origin.branchId}, ${getNextVisitDueDate(today)}, ${tx.now}, new_course.*
      from json_to_recordset(${JSON.stringify(rows)}) as new_course(
        "customerId" uuid, "planId" uuid, name text, "serviceId" uuid, sessions integer, "sessionsUsed" integer,
        "priceVnd" bigint, "balanceVnd" bigint, "minGapDays" integer, "expiresOn" date)
      returning id, branch_id, sessions_open, balance_vnd)
    insert into course_entries (course_id, branch_id, session_delta, amount_vnd, type, date, by_user_id)
    select course.*, ${origin.type}, ${today}, ${origin.byUserId} from course
    returning course_id`);
  return entries.map((entry) => entry.courseId);
}

/** The one writer of an existing course's ledger, session counts and balance. The caller holds the customer's lock. */
export function postCourseEntry(tx: Transaction, course: CourseRecord, entry: CourseEntry): void {
  const { id: courseId, branchId, customerId } = course;
  const column = SESSION_COLUMNS[entry.type];
  tx.send(sql`
    with entry as (
      insert into course_entries ${toInsertValues({ ...entry, courseId, branchId, date: toLocalDate(tx.now) })})
    update courses
    set ${column} = ${column} - ${entry.sessionDelta}, balance_vnd = balance_vnd + ${entry.amountVnd}
    where id = ${courseId}`);
  tx.markStale(['courses'], { userIds: [customerId], branchId });
}
