import { createStaffedBranch } from '@/test/support/branch';
import { createCourse, createCoursePlan } from '@/test/support/courses';
import { TODAY } from '@/test/support/test-server';
import { chooseOption, fillField, findText, openTab, pressButton, saveScreenshot } from './support/actions';
import { expect, test } from './support/fixtures';

async function confirmTime(page, time) {
  await chooseOption(page, time);
  await pressButton(page, /^Confirm/);
}

async function listIncomes({ partner, branchId }) {
  const { items } = await partner.call('listFinanceEntries', { branchId, month: '2027-03' });
  return items.map((entry) => entry.amountVnd).sort();
}

test('a course bought at one branch is used at two and refuses a fourth visit', async ({
  openApp,
  spa,
  server,
}) => {
  const otherSpa = await createStaffedBranch(server, { name: 'Senlam Thảo Điền' });
  await createCoursePlan(spa);
  const tillPage = await openApp(spa.receptionist, { path: `desk/${spa.branchId}/till/${spa.customer.id}` });
  await pressButton(tillPage, 'Product or course');
  await openTab(tillPage, 'Courses');
  await pressButton(tillPage, /^Liệu trình trị mụn/);
  await pressButton(tillPage, /^Take payment · 1\.000\.000/);
  await expect(findText(tillPage, 'Paid 1.000.000')).toBeVisible();

  // The button goes with the last session, so the fourth booking starts on a second device beforehand.
  const secondDevicePage = await openApp(spa.customer);
  await pressButton(secondDevicePage, 'Book the next visit');

  const page = await openApp(spa.customer);
  await pressButton(page, 'Book the next visit');
  await confirmTime(page, '10:00');
  await pressButton(page, 'Back');
  await pressButton(page, 'Book the next visit');
  await pressButton(page, /^Branch:/);
  await chooseOption(page, 'Senlam Thảo Điền');
  await confirmTime(page, '12:00');
  await pressButton(page, 'Back');
  await expect(findText(page, '2 booked')).toBeVisible();
  await pressButton(page, 'Book the next visit');
  await confirmTime(page, '14:00');
  await expect(findText(page, 'Already paid: 333.334')).toBeVisible();

  await confirmTime(secondDevicePage, '16:00');
  await expect(findText(secondDevicePage, 'already used or booked')).toBeVisible();
  await saveScreenshot(secondDevicePage, 'course-used-up');

  const [first, second, third] = (await spa.customer.call('listMyAppointments', { period: 'upcoming' }))
    .items;
  await spa.completeAppointment(first.id);
  await otherSpa.completeAppointment(second.id);
  await otherSpa.completeAppointment(third.id);
  expect(await listIncomes(spa)).toEqual([333_333]);
  expect(await listIncomes(otherSpa)).toEqual([333_333, 333_334]);
  expect(await server.findLedgerMismatches()).toEqual([]);
});

test('a note written on completing reaches the next therapist', async ({ openApp, spa }) => {
  const courseId = await createCourse(spa);
  const [therapist, nextTherapist] = spa.therapists;
  const bookVisit = (time, therapistId) =>
    spa.customer.call('createAppointment', spa.buildBooking({ courseId, date: TODAY, time, therapistId }));
  await bookVisit('10:00', therapist.id);
  await bookVisit('16:00', nextTherapist.id);

  const page = await openApp(therapist);
  await openTab(page, 'Schedule');
  for (const action of ['Confirm', 'Start', 'Complete']) await pressButton(page, action);
  await fillField(page, 'For the next therapist', 'Da hơi đỏ, giảm nồng độ BHA');
  await page.getByRole('switch', { name: 'The customer agrees' }).click();
  await pressButton(page, 'Save');

  const nextPage = await openApp(nextTherapist);
  await openTab(nextPage, 'Schedule');
  await expect(findText(nextPage, 'Da hơi đỏ, giảm nồng độ BHA')).toBeVisible();
});
