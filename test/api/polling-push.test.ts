import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createPollingPushChannel } from '@/dev/stand-ins/polling-push-channel';
import { callApi } from '@/lib/api/client';
import { notifyUser } from '@/test/support/notifications';
import { setUpServer } from '@/test/support/suite-server';

// The app's client needs React Native, so the test client makes its requests.
vi.mock('@/lib/api/client', () => ({ callApi: vi.fn() }));

const POLL_OPTIONS = { timeout: 10_000 };

const server = setUpServer();
let user, permission, messages, completedCalls, removeHandler;

beforeEach(async () => {
  user = await server.createUser();
  permission = 'granted';
  messages = [];
  completedCalls = [];
  const [caller, calls] = [user, completedCalls];
  vi.mocked(callApi).mockImplementation((name, input) =>
    caller.call(name, input).finally(() => calls.push(name)),
  );

  const oldText = { title: 'Old item', body: '' };
  await notifyUser(server, user, { texts: { vi: oldText, en: oldText } });
  const channel = createPollingPushChannel({ platform: 'ios', permissionState: async () => permission }, 50);
  await channel.register(user.id);
  removeHandler = channel.onMessage((message) => messages.push(message));
  await expect.poll(() => completedCalls, POLL_OPTIONS).toContain('listNotifications');
});
afterEach(() => removeHandler());

async function countTokens() {
  return (await server.database.pool.query('select 1 from device_tokens where user_id = $1', [user.id]))
    .rowCount;
}

test('registering stores the token', async () => {
  expect(await countTokens()).toBe(1);
});

test('only inbox items that arrive after subscribing are delivered', async () => {
  await notifyUser(server, user);
  await expect.poll(() => messages, POLL_OPTIONS).toMatchObject([{ title: 'Appointment moved' }]);
});

test('revoking the permission deletes the token', async () => {
  permission = 'denied';
  await expect.poll(countTokens, POLL_OPTIONS).toBe(0);
});
