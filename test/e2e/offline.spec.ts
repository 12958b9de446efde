import { addMinutes } from '@/contract/rules/time';
import { createPublishedPayslip } from '@/test/support/payroll';
import {
  chooseOption,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
  saveScreenshot,
} from './support/actions';
import { expect, test } from './support/fixtures';

const BANNER = 'You are offline. Showing saved data.';

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));
const waitUntilSaved = (page, text) => expect.poll(() => readStorage(page)).toContain(text);

/** A cold start with no network. The app's own files still load, as they would from a phone's disk. */
async function restartOffline(page) {
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.reload();
}

async function openSlotSheet(openApp, { customer, branchId, service }) {
  const page = await openApp(customer, { path: `book?branchId=${branchId}&serviceId=${service.id}` });
  await pressButton(page, 'Choose date and time');
  await chooseOption(page, '15:00');
  return page;
}

const countAppointments = async ({ customer }) => (await customer.call('listMyAppointments')).items.length;

test('Offline', async ({ openApp, spa }) => {
  await spa.customer.call('createAppointment', spa.buildBooking());
  const page = await openApp(spa.customer);
  await expect(findText(page, '10:00–11:00')).toBeVisible();
  await page.context().setOffline(true);
  await openTab(page, 'Book');

  await expect(page.getByRole('alert').filter({ hasText: BANNER })).toBeVisible();
  await expect(findButton(page, /10:00–11:00/)).toBeVisible();
  await expect(findButton(page, 'Confirm')).toBeDisabled();
  await saveScreenshot(page, 'offline-book');
});

test('appointments and the member code outlast a failed refresh and an offline restart 25 hours later', async ({
  openApp,
  spa,
  server,
}) => {
  await spa.customer.call('createAppointment', spa.buildBooking());
  const page = await openApp(spa.customer);
  await waitUntilSaved(page, 'therapistName');
  await page.route('**/me/appointments*', (route) => route.abort());
  await spa.customer.call('createAppointment', spa.buildBooking({ time: '15:00' }));
  await waitUntilSaved(page, '"status\\":\\"error');

  await page.clock.setSystemTime(addMinutes(server.getTime(), 25 * 60));
  await restartOffline(page);
  await expect(findText(page, BANNER)).toBeVisible();
  await expect(findText(page, '10:00–11:00')).toBeVisible();
  await openTab(page, 'Points');
  await expect(page.getByRole('img', { name: 'Member QR code' })).toBeVisible();
});

test("an employee's news and payslips open after an offline restart", async ({ openApp, spa }) => {
  await spa.admin.call('createNewsPost', { title: 'Lịch nghỉ Tết', body: 'Nghỉ từ 29 tháng Chạp.' });
  await createPublishedPayslip(spa);
  const page = await openApp(spa.therapist);
  await waitUntilSaved(page, 'Lịch nghỉ Tết');
  await waitUntilSaved(page, '9160000');

  await restartOffline(page);
  await expect(findText(page, 'Lịch nghỉ Tết')).toBeVisible();
  await openTab(page, 'Pay');
  await expect(findText(page, '9.160.000')).toBeVisible();
});

test('a reply that arrives after sign-out leaves nothing for the next person', async ({
  openApp,
  spa,
  server,
}) => {
  const nextCustomer = await server.createUser({ name: 'Võ Khánh Chi' });
  const page = await openApp(spa.customer);
  await waitUntilSaved(page, 'Nguyễn Thu Hà');
  let releaseReply;
  await page.route(
    '**/me',
    async (route) => {
      const response = await route.fetch();
      releaseReply = () => route.fulfill({ response });
    },
    { times: 1 },
  );
  await spa.customer.call('updateProfile', { birthday: '1995-03-02' });
  await expect.poll(() => releaseReply).toBeDefined();

  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('alertdialog'), 'Sign out');
  await fillField(page, 'Phone number', nextCustomer.phone);
  await pressButton(page, 'Send code');
  await expect(findText(page, 'Enter your code')).toBeVisible();
  await fillField(page, 'One-time code', server.getLastCode(nextCustomer.phone));
  await expect(findText(page, 'Khánh Chi')).toBeVisible();
  await releaseReply();
  await waitUntilSaved(page, 'Khánh Chi');

  await restartOffline(page);
  await expect(findText(page, 'Khánh Chi')).toBeVisible();
  expect(await readStorage(page)).not.toMatch(new RegExp(`Thu Hà|${spa.customer.id}`));
});

test('a booking that loses the connection fails at once and is not sent on reconnect', async ({
  openApp,
  spa,
  server,
}) => {
  const page = await openSlotSheet(openApp, spa);
  await page.route(
    `${server.url}/appointments`,
    (route) =>
      page
        .context()
        .setOffline(true)
        .then(() => route.abort()),
    { times: 1 },
  );
  await pressButton(page, /^Confirm/);
  await expect(findText(page, 'Cannot reach the server')).toBeVisible();

  const refreshedSlots = page.waitForResponse('**/slots?*');
  await page.context().setOffline(false);
  await refreshedSlots;
  expect(await countAppointments(spa)).toBe(0);
});

test('a retry after a timeout does not book twice', async ({ openApp, spa, server }) => {
  const page = await openSlotSheet(openApp, spa);
  // The server books, and its reply never arrives.
  await page.route(`${server.url}/appointments`, (route) => route.fetch(), { times: 1 });
  await pressButton(page, /^Confirm/);
  await expect(findButton(page, /^Confirm/)).toHaveAttribute('aria-busy', 'true');
  await expect(findText(page, 'taking too long')).toBeVisible({ timeout: 30_000 });

  await pressButton(page, /^Confirm/);
  await expect(findText(page, 'Pending')).toBeVisible();
  expect(await countAppointments(spa)).toBe(1);
});

test('an ended token leads to sign-in', async ({ openApp, spa }) => {
  const page = await openApp(spa.customer);
  await spa.customer.call('signOut');
  await page.reload();
  await expect(findButton(page, 'Send code')).toBeVisible();
});
