import { ApiError } from '@/contract/api-error';
import type { accountDeletionRoutes } from '@/contract/routes/account-deletion';
import { toLocalDate } from '@/contract/rules/time';
import { type Sql, sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import type { ServerModule } from '@/server/module';
import { lockAppointment } from '../booking/queries';
import { SYSTEM_INITIATOR, transitionAppointment } from '../booking/transition';
import { cancelOrderAsSystem } from '../orders/transition';
import { lockActiveUser } from '../people/users';
import { selectPointsBalance } from '../points/queries';
import { erasePersonalData } from './erase-personal-data';

function selectStaffRoles(userId: string): Sql {
  return sql`select id from role_assignments where user_id = ${userId}`;
}

function selectFutureAppointments(userId: string, now: Date): Sql {
  return sql`select id from appointments where customer_id = ${userId} and status in ('pending', 'confirmed') and end_at > ${now}`;
}

function selectUnshippedOrders(userId: string): Sql {
  return sql`select id from orders where customer_id = ${userId} and status in ('placed', 'packed', 'ready')`;
}

const handlers: Handlers<typeof accountDeletionRoutes> = {
  getDeletionPreview: ({ db, scope: { userId } }) =>
    db.queryRow(sql`
      select exists (${selectStaffRoles(userId)}) as has_staff_role,
        ${selectPointsBalance(sql`${userId}`, db.now)} as points_balance,
        cardinality(array(${selectFutureAppointments(userId, db.now)})) as appointment_count,
        cardinality(array(${selectUnshippedOrders(userId)})) as order_count,
        (select count(*) from orders where customer_id = ${userId} and status = 'shipped') as shipped_order_count,
        (select coalesce(sum(sessions_open), 0) from courses
          where customer_id = ${userId} and expires_on >= ${toLocalDate(db.now)}) as course_visit_count`),

  async deleteAccount({ tx, scope: { userId } }) {
    await lockActiveUser(tx, userId);
    if (await tx.findRow(selectStaffRoles(userId))) throw new ApiError('has_staff_role');

    for (const { id } of await tx.queryRows<{ id: string }>(selectFutureAppointments(userId, tx.now))) {
      await transitionAppointment(tx, await lockAppointment(tx, id), 'cancelled', SYSTEM_INITIATOR);
    }
    for (const { id } of await tx.queryRows<{ id: string }>(selectUnshippedOrders(userId))) {
      await cancelOrderAsSystem(tx, id);
    }
    await erasePersonalData(tx, userId);
    return {};
  },
};

export const accountDeletionModule = { handlers } satisfies ServerModule;
