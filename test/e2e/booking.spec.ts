import { TODAY } from '@/test/support/test-server';
import { chooseOption, findButton, findText, openTab, pressButton, saveScreenshot } from './support/actions';
import { expect, test } from './support/fixtures';

async function chooseTomorrowAtTen(page) {
  await openTab(page, 'Book');
  await pressButton(page, /Senlam Bến Thành/);
  await pressButton(page, /Điều trị mụn/);
  await chooseOption(page, 'Tue 02/03');
  await pressButton(page, /^Therapist/);
  await chooseOption(page, 'Lê Bảo Trâm');
  await chooseOption(page, '10:00');
}

test('Slot clash', async ({ openApp, spa, server }) => {
  const winnerPage = await openApp(spa.customer);
  const loserPage = await openApp(await server.createUser());
  await chooseTomorrowAtTen(winnerPage);
  await chooseTomorrowAtTen(loserPage);

  // Both confirm; the second request is held until the first has been answered.
  let heldRoute;
  await loserPage.route(`${server.url}/appointments`, (route) => (heldRoute = route));
  await pressButton(loserPage, /^Confirm/);
  await pressButton(winnerPage, /^Confirm/);
  await expect(findText(winnerPage, 'Pending')).toBeVisible();
  await heldRoute.continue();

  await expect(findText(loserPage, 'Slot taken')).toBeVisible();
  await expect(loserPage.getByRole('radio', { name: '10:00' })).toBeHidden();
  await expect(loserPage.getByRole('radio', { name: '11:00' })).toBeVisible();
  await saveScreenshot(loserPage, 'booking-clash');
  await saveScreenshot(winnerPage, 'booking-detail');
});

test('Late cancel', async ({ openApp, spa }) => {
  const { id } = await spa.customer.call(
    'createAppointment',
    spa.buildBooking({ date: TODAY, time: '09:30' }),
  );
  const page = await openApp(spa.customer);
  await pressButton(page, /09:30–10:30/);
  await pressButton(page, 'Cancel appointment');

  await expect(findText(page, 'until 2 hours before the start')).toBeVisible();
  expect((await spa.customer.call('getAppointment', { id })).status).toBe('pending');
});

test('Points earned', async ({ openApp, spa }) => {
  await spa.customer.call(
    'createAppointment',
    spa.buildBooking({ date: TODAY, therapistId: spa.therapist.id, note: 'Da nhạy cảm' }),
  );
  const customerPage = await openApp(spa.customer);
  await expect(findButton(customerPage, '0 points')).toBeVisible();

  const therapistPage = await openApp(spa.therapist);
  await openTab(therapistPage, 'Schedule');
  await pressButton(therapistPage, 'Confirm');
  await pressButton(therapistPage, 'Start');
  await saveScreenshot(therapistPage, 'schedule');
  await pressButton(therapistPage, 'Complete');

  await pressButton(customerPage, '45 points');
  await expect(findText(customerPage, '+45')).toBeVisible();
  await saveScreenshot(customerPage, 'points');
});

test('a returning customer books again in 3 taps, in Vietnamese', async ({ openApp, spa }) => {
  await spa.completeVisit();
  await spa.customer.call('updateProfile', { language: 'vi' });
  const page = await openApp(spa.customer);
  await pressButton(page, 'Đặt lại');
  await chooseOption(page, '15:00');
  await saveScreenshot(page, 'booking-slots');
  await pressButton(page, 'Xác nhận · T2 01/03, 15:00');

  await expect(findText(page, 'Chờ xác nhận')).toBeVisible();
  await pressButton(page, 'Quay lại');
  await saveScreenshot(page, 'home');
});

test("a phone in Los Angeles shows Vietnam's date and time", async ({ openApp, spa }) => {
  const { id } = await spa.customer.call(
    'createAppointment',
    spa.buildBooking({ startAt: '2027-03-02T02:00Z' }),
  );
  const page = await openApp(spa.customer, { path: `appointments/${id}` });
  await expect(findText(page, '02/03/2027')).toBeVisible();
  await expect(findText(page, '09:00–10:00')).toBeVisible();
});

test('a customer reschedules from Home', async ({ openApp, spa }) => {
  await spa.customer.call('createAppointment', spa.buildBooking());
  const page = await openApp(spa.customer);
  await pressButton(page, 'Reschedule');
  await chooseOption(page, '10:30');
  await pressButton(page, /^Confirm/);
  await expect(findText(page, '10:30–11:30')).toBeVisible();
});

test('a customer cancels in time', async ({ openApp, spa }) => {
  const { id } = await spa.customer.call('createAppointment', spa.buildBooking());
  const page = await openApp(spa.customer, { path: `appointments/${id}` });
  await pressButton(page, 'Cancel appointment');
  await pressButton(page.getByRole('alertdialog'), 'Cancel appointment');
  await expect(findText(page, 'Booking cancelled')).toBeVisible();
});

test("a receptionist checks a customer in from the branch's day", async ({ openApp, spa }) => {
  await spa.customer.call('createAppointment', spa.buildBooking({ date: TODAY }));
  const page = await openApp(spa.receptionist);
  await openTab(page, 'Schedule');
  await pressButton(page, 'Check in');
  await expect(findText(page, 'Checked in')).toBeVisible();
});
