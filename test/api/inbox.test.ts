import { beforeEach, describe, expect, test, vi } from 'vitest';
import { eraseUserNotifications } from '@/server/modules/notifications/erase-user-notifications';
import { sendNotification } from '@/server/modules/notifications/send-notification';
import { listInbox, notifyUser } from '@/test/support/notifications';
import { setUpServer } from '@/test/support/suite-server';
import { START_TIME } from '@/test/support/test-server';

const server = setUpServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

describe('the inbox', () => {
  test('lists the latest first', async () => {
    await notifyUser(server, user, { kind: 'order' });
    await notifyUser(server, user, { kind: 'points' });
    expect(await listInbox(user)).toMatchObject([{ kind: 'points' }, { kind: 'order' }]);
  });

  test('follows a change of language', async () => {
    await notifyUser(server, user);
    await user.call('updateProfile', { language: 'vi' });
    expect(await listInbox(user)).toMatchObject([{ title: 'Lịch hẹn đã đổi giờ' }]);
  });

  test.each([
    ['markNotificationRead', 1],
    ['markAllNotificationsRead', 0],
  ])('%s leaves %i of 2 unread', async (routeName, unreadCount) => {
    await notifyUser(server, user);
    await notifyUser(server, user);
    const [{ id }] = await listInbox(user);
    await user.call(routeName, { id });
    expect(await user.call('getUnreadCount')).toEqual({ unreadCount });
  });

  test('takes one statement to write', async () => {
    const text = { title: 'Title', body: 'Body' };
    await server.database.runTransaction(async (tx) => {
      const runStatement = vi.spyOn(tx, 'runStatement');
      sendNotification(tx, { userIds: [user.id], kind: 'order', texts: { vi: text, en: text } });
      expect(runStatement).toHaveBeenCalledOnce();
    });
  });

  test('loses the items that name an erased user', async () => {
    const subject = await server.createUser();
    await notifyUser(server, user, { subjectUserId: subject.id });
    await server.database.runTransaction((tx) => eraseUserNotifications(tx, subject.id));
    expect(await listInbox(user)).toEqual([]);
  });
});

describe('settings', () => {
  test('only the muted kind is withheld', async () => {
    await user.call('updateNotificationSettings', { mutedKinds: ['order'] });
    await notifyUser(server, user, { kind: 'order' });
    await notifyUser(server, user, { kind: 'points' });
    expect(await listInbox(user)).toMatchObject([{ kind: 'points' }]);
  });

  test('a change keeps the other settings', async () => {
    await user.call('updateNotificationSettings', { mutedKinds: ['order'] });
    expect(await user.call('updateNotificationSettings', { smsEnabled: false })).toMatchObject({
      mutedKinds: ['order'],
      smsEnabled: false,
    });
  });

  test.each([
    [[], 0],
    [[true], 1],
    [[true, false], 0],
  ])('the marketing choices %j deliver %i promotions', async (choices, expectedCount) => {
    for (const marketingOptIn of choices) await user.call('updateNotificationSettings', { marketingOptIn });
    await notifyUser(server, user, { kind: 'promotion' });
    expect(await listInbox(user)).toHaveLength(expectedCount);
  });

  test('a repeated opt-in keeps the time of the first', async () => {
    await user.call('updateNotificationSettings', { marketingOptIn: true });
    await server.advanceMinutes(5);
    const settings = await user.call('updateNotificationSettings', { marketingOptIn: true });
    expect(settings.marketingOptedInAt).toBe(START_TIME.toISOString());
  });

  test('e-mail is unavailable on a server without SMTP', async () => {
    expect((await user.call('getNotificationSettings')).emailAvailable).toBe(false);
    expect((await user.send('requestEmailCode', { email: 'ha@example.com' })).body.code).toBe(
      'email_unavailable',
    );
  });
});

describe('a device token', () => {
  const registerToken = (owner, token) => owner.call('registerDeviceToken', { token, platform: 'android' });

  async function listTokens() {
    const { rows } = await server.database.pool.query('select token from device_tokens where user_id = $1', [
      user.id,
    ]);
    return rows.map((row) => row.token);
  }

  beforeEach(async () => void (await registerToken(user, 'first')));

  test("replaces its session's earlier token", async () => {
    await registerToken(user, 'second');
    expect(await listTokens()).toEqual(['second']);
  });

  test('moves to the next user of the device', async () => {
    await registerToken(await server.createUser(), 'first');
    expect(await listTokens()).toEqual([]);
  });

  test('is deleted at sign-out', async () => {
    await user.call('signOut');
    expect(await listTokens()).toEqual([]);
  });
});
