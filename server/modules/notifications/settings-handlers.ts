import type { NotificationSettings, notificationSettingsRoutes } from '@/contract/routes/notifications';
import { CODE_RESEND_SECONDS } from '@/contract/rules/sign-in';
import type { Db, Transaction } from '@/server/db/database';
import { sql, toAssignments, toInsertValues } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import type { Services } from '@/server/services';
import { lockActiveUser } from '../people/users';
import { consumeEmailCode, sendEmailCode } from './email-codes';

type StoredSettings = Omit<NotificationSettings, 'emailAvailable'>;

const DEFAULT_SETTINGS: StoredSettings = {
  mutedKinds: [],
  smsEnabled: true,
  email: null,
  marketingOptedInAt: null,
};

async function getSettings(db: Db, userId: string, services: Services): Promise<NotificationSettings> {
  const stored = await db.findRow<StoredSettings>(sql`
    select muted_kinds, sms_enabled, email, marketing_opted_in_at from notification_settings where user_id = ${userId}`);
  return { ...(stored ?? DEFAULT_SETTINGS), emailAvailable: services.mail !== undefined };
}

/** The caller holds the user's lock, so that account deletion cannot be followed by a new row. */
async function saveSettings(
  tx: Transaction,
  userId: string,
  changes: Partial<StoredSettings>,
): Promise<void> {
  const fields = { userId, ...changes };
  await tx.execute(sql`
    insert into notification_settings ${toInsertValues(fields)}
    on conflict (user_id) do update set ${toAssignments(fields)}`);
  tx.markStale(['profile'], { userIds: [userId] });
}

export const settingsHandlers: Handlers<typeof notificationSettingsRoutes> = {
  getNotificationSettings: ({ db, scope, services }) => getSettings(db, scope.userId, services),

  async updateNotificationSettings({ tx, scope: { userId }, input, services }) {
    await lockActiveUser(tx, userId);
    const { marketingOptedInAt } = await getSettings(tx, userId, services);
    const changes: Partial<StoredSettings> = { mutedKinds: input.mutedKinds, smsEnabled: input.smsEnabled };
    if (input.marketingOptIn === true)
      changes.marketingOptedInAt = marketingOptedInAt ?? tx.now.toISOString();
    if (input.marketingOptIn === false) changes.marketingOptedInAt = null;
    await saveSettings(tx, userId, changes);
    return getSettings(tx, userId, services);
  },

  requestEmailCode: {
    async handleManually({ scope: { userId }, input, services }) {
      await sendEmailCode({ userId, email: input.email }, services);
      return { resendAfterSeconds: CODE_RESEND_SECONDS };
    },
  },

  confirmEmail: {
    async handleManually({ db, scope: { userId }, input, runTransaction, services }) {
      const refusal = await runTransaction(async (tx) => {
        await lockActiveUser(tx, userId);
        const codeRefusal = await consumeEmailCode(tx, { userId, ...input }, services);
        if (!codeRefusal) await saveSettings(tx, userId, { email: input.email });
        return codeRefusal;
      });
      if (refusal) throw refusal;
      return getSettings(db, userId, services);
    },
  },

  async removeEmail({ tx, scope: { userId }, services }) {
    await lockActiveUser(tx, userId);
    await saveSettings(tx, userId, { email: null });
    return getSettings(tx, userId, services);
  },
};
