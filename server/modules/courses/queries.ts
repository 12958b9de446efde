import type { Course } from '@/contract/routes/courses';
import type { CourseState } from '@/contract/rules/courses';
import { toLocalDate } from '@/contract/rules/time';
import type { Db, Transaction } from '@/server/db/database';
import { type Sql, sql } from '@/server/db/sql';
import { lockUser } from '../people/users';

/** True for an appointment (alias `a`) that holds a session of its course. */
export const HOLDS_SESSION = sql`a.status in ('pending', 'confirmed', 'in_service')`;

export interface CourseRecord extends CourseState {
  id: string;
  name: string;
  customerId: string;
  /** The selling branch. */
  branchId: string;
  serviceId: string;
}

/** Selects from the alias `c`. A course reads as expired from its date on, even before the sweep has run. */
export function selectCourses(now: Date): Sql {
  const isValid = sql`c.expires_on >= ${toLocalDate(now)}`;
  return sql`
    select c.id, c.name, c.customer_id, c.branch_id, c.service_id, c.sessions, c.sessions_used, c.price_vnd,
      c.balance_vnd, c.min_gap_days, c.expires_on, c.created_at, held.sessions as sessions_booked,
      case when ${isValid} then c.sessions_open - held.sessions else 0 end as sessions_left,
      case when ${isValid} then c.balance_vnd - held.amount_vnd else 0 end as refundable_vnd,
      case
        when c.sessions_used = c.sessions then 'completed'
        when c.sessions_used + c.sessions_refunded = c.sessions then 'refunded'
        when ${isValid} then 'active'
        else 'expired'
      end as status,
      (select name from users where id = c.customer_id) as customer_name,
      (select name from branches where id = c.branch_id) as branch_name,
      s.name as service_name, s.category as service_category
    from courses c
    join services s on s.id = c.service_id
    cross join lateral (
      select count(*) as sessions, coalesce(sum(a.price_vnd), 0) as amount_vnd
      from appointments a where a.course_id = c.id and ${HOLDS_SESSION}) held`;
}

/** Applies no scope. */
export function getCourse(db: Db, id: string): Promise<Course> {
  return db.queryRow(sql`${selectCourses(db.now)} where c.id = ${id}`);
}

/** Reads, in one statement, everything that the course rules need. Applies no scope. */
export function getCourseRecord(db: Db, id: string): Promise<CourseRecord> {
  return db.queryRow(sql`
    select c.id, c.name, c.customer_id, c.branch_id, c.service_id, c.sessions, c.price_vnd, c.min_gap_days,
      c.expires_on, c.sessions_open, c.balance_vnd,
      (select coalesce(json_agg(json_build_object(
          'appointmentId', a.id, 'date', local_date(a.start_at), 'priceVnd', a.price_vnd, 'isHeld', ${HOLDS_SESSION}
        )), '[]')
        from appointments a where a.course_id = c.id and (${HOLDS_SESSION} or a.status = 'completed')
      ) as visits
    from courses c where c.id = ${id}`);
}

/** Locks the customer, which every writer of a course and of its visits does first. Applies no scope. */
export function lockCourse(tx: Transaction, id: string): Promise<CourseRecord> {
  lockUser(tx, sql`(select customer_id from courses where id = ${id})`);
  return getCourseRecord(tx, id);
}
