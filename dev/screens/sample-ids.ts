import { shiftMonth, toLocalMonth } from '@/contract/rules/time';
import { phoneSchema } from '@/contract/schemas';
import type { Db } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { TEST_LOGINS } from '@/dev/sample/people';

export type SampleIds = Record<
  | 'branch'
  | 'customer'
  | 'unpaidCustomer'
  | 'therapist'
  | 'upcomingVisit'
  | 'courseVisit'
  | 'bill'
  | 'course'
  | 'coursePlan'
  | 'waitlistEntry'
  | 'order'
  | 'product'
  | 'service'
  | 'promotion'
  | 'newsPost'
  | 'leaveRequest'
  | 'payslip'
  | 'statement'
  | 'lastMonth',
  string
>;

/** The records of the test logins that the detail screens open. */
export function findSampleIds(db: Db): Promise<SampleIds> {
  return db.queryRow(sql`
    select e.branch_id as branch, c.id as customer, e.user_id as therapist,
      ${shiftMonth(toLocalMonth(db.now), -1)}::text as last_month,
      (select customer_id from unpaid_appointments where branch_id = e.branch_id order by start_at desc limit 1) as unpaid_customer,
      (select id from appointments where customer_id = c.id and status = 'confirmed' limit 1) as upcoming_visit,
      (select appointment_id from treatment_notes where customer_id = c.id limit 1) as course_visit,
      (select id from bills where customer_id = c.id order by id desc limit 1) as bill,
      (select id from courses where customer_id = c.id limit 1) as course,
      (select id from course_plans order by id limit 1) as course_plan,
      (select id from waitlist_entries where customer_id = c.id limit 1) as waitlist_entry,
      (select id from orders where customer_id = c.id and status = 'shipped' limit 1) as "order",
      (select id from products order by id limit 1) as product,
      (select id from services order by id limit 1) as service,
      (select id from promotions order by id desc limit 1) as promotion,
      (select id from news_posts order by id limit 1) as news_post,
      (select id from leave_requests where employee_id = e.user_id and status = 'pending' limit 1) as leave_request,
      (select id from payslips where employee_id = e.user_id and status = 'published' order by month desc limit 1) as payslip,
      (select id from statements where branch_id = e.branch_id order by month desc limit 1) as statement
    from users c, employees e join users t on t.id = e.user_id
    where c.phone = ${phoneSchema.parse(TEST_LOGINS.customer.phone)}
      and t.phone = ${phoneSchema.parse(TEST_LOGINS.therapist.phone)}`);
}
