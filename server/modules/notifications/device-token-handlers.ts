import type { deviceTokenRoutes } from '@/contract/routes/notifications';
import { sql, toAssignments, toInsertValues } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';

export const deviceTokenHandlers: Handlers<typeof deviceTokenRoutes> = {
  async registerDeviceToken({ tx, scope: { userId, sessionId }, input: { token, platform } }) {
    await tx.execute(sql`delete from device_tokens where session_id = ${sessionId}`);
    // A conflict means that another session registered this device; the latest sign-in takes it over.
    const fields = { userId, sessionId, platform, updatedAt: tx.now };
    return tx.queryRow(sql`
      insert into device_tokens ${toInsertValues({ token, ...fields })}
      on conflict (token) do update set ${toAssignments(fields)}
      returning token, user_id, platform, updated_at`);
  },

  async deleteDeviceToken({ tx, scope, input }) {
    await tx.queryRow(
      sql`delete from device_tokens where token = ${input.token} and user_id = ${scope.userId} returning token`,
    );
    return {};
  },
};
