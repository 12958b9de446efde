import { createStaffedBranch } from '@/test/support/branch';
import { fillDay } from '@/test/support/full-day';
import { chooseOption, findText, openTab, pressButton, saveScreenshot } from './support/actions';
import { expect, test } from './support/fixtures';

async function openTomorrow(page) {
  await openTab(page, 'Book');
  await pressButton(page, /Senlam Bến Thành/);
  await pressButton(page, /Tắm trắng/);
  await chooseOption(page, 'Tue 02/03');
}

test.beforeEach(({ spa }) => spa.createService({ name: 'Tắm trắng', category: 'whitening', leading: false }));

test('a waiting customer opens the freed slot in one tap', async ({ openApp, spa, server }) => {
  const [appointment] = await fillDay(spa);
  const page = await openApp(spa.customer);
  await openTomorrow(page);
  await pressButton(page, 'Join the waitlist');
  await expect(findText(page, 'You are on the waitlist')).toBeVisible();
  await pressButton(page, 'Close');

  await spa.receptionist.call('setAppointmentStatus', { id: appointment.id, status: 'cancelled' });
  await server.runSweeps();
  await pressButton(page, /^(Inbox|Notifications)/);
  await pressButton(page, /A time has opened up/);
  await pressButton(page, 'Confirm · Tue 02/03, 09:00');

  await expect(findText(page, '09:00–10:00 Senlam Bến Thành')).toBeVisible();
});

test('a full day is booked at another branch of the city', async ({ openApp, spa, server }) => {
  await createStaffedBranch(server, { name: 'Senlam Thảo Điền' });
  await fillDay(spa);
  const page = await openApp(spa.customer);
  await openTomorrow(page);
  await expect(findText(page, 'Same day at other branches')).toBeVisible();
  await saveScreenshot(page, 'waitlist-full-day');
  await chooseOption(page, /^10:00$/);
  await pressButton(page, 'Confirm · Tue 02/03, 10:00');

  await expect(findText(page, '10:00–11:00 Senlam Thảo Điền')).toBeVisible();
});
