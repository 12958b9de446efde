import { LIMITS } from '@/contract/limits';
import type { inboxRoutes, Notification } from '@/contract/routes/notifications';
import { queryPage } from '@/server/db/pagination';
import { type Sql, sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import type { Scope } from '@/server/http/scope';

function selectInbox(scope: Scope): Sql {
  return sql`
    select n.id, n.user_id, n.kind, n.ref_id, n.branch_id, n.read_at, n.created_at,
      n.texts -> u.language ->> 'title' as title, n.texts -> u.language ->> 'body' as body
    from notifications n join users u on u.id = n.user_id
    where n.user_id = ${scope.userId}`;
}

export const inboxHandlers: Handlers<typeof inboxRoutes> = {
  listNotifications: ({ db, scope, input }) =>
    queryPage<Notification>(db, selectInbox(scope), { ...input, sortBy: 'createdAt', order: 'desc' }),

  getUnreadCount: ({ db, scope }) =>
    db.queryRow(sql`
      select count(*) as unread_count
      from (select 1 from notifications where user_id = ${scope.userId} and read_at is null limit ${LIMITS.unreadCount}) unread`),

  async markNotificationRead({ tx, scope, input }) {
    await tx.execute(sql`
      update notifications set read_at = ${tx.now}
      where id = ${input.id} and user_id = ${scope.userId} and read_at is null`);
    tx.markStale(['notifications'], { userIds: [scope.userId] });
    return tx.queryRow(sql`${selectInbox(scope)} and n.id = ${input.id}`);
  },

  async markAllNotificationsRead({ tx, scope }) {
    await tx.execute(
      sql`update notifications set read_at = ${tx.now} where user_id = ${scope.userId} and read_at is null`,
    );
    tx.markStale(['notifications'], { userIds: [scope.userId] });
    return {};
  },
};
