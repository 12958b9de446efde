import { requestLeave } from '@/test/support/leave';
import { chooseOption, fillField, findText, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const pressDate = (page, name) => page.getByRole('checkbox', { name }).click();

test('Leave balance', async ({ openApp, spa }) => {
  const employee = await spa.hireEmployee({ name: 'Đỗ Tường Vy', annualLeaveDays: 1.5 });
  const page = await openApp(employee);
  await openTab(page, 'Leave');
  await pressButton(page, 'Request leave');
  await pressDate(page, '02/03/2027');
  await pressDate(page, '03/03/2027');
  await expect(
    findText(page, 'This needs 2 days of annual leave in 2027, but you have 1.5 left.'),
  ).toBeVisible();

  await pressButton(page, 'Send request');

  await expect(findText(page, 'Not enough annual leave. Days remaining in 2027: 1.5.')).toBeVisible();
  expect((await employee.call('listMyLeaveRequests')).items).toEqual([]);
});

test('Leave approval', async ({ openApp, spa }) => {
  await spa.customer.call('createAppointment', spa.buildBooking());
  await requestLeave(spa.therapist, { endDate: '2027-03-03' });
  const employeePage = await openApp(spa.therapist, { path: 'work/leave' });
  await expect(findText(employeePage, 'Balance 12')).toBeVisible();

  const partnerPage = await openApp(spa.partner, { path: 'inbox' });
  await pressButton(partnerPage, /Leave request to review/);
  await expect(findText(partnerPage, 'Colleague free')).toBeVisible();
  await pressButton(partnerPage, 'Approve');

  await expect(findText(partnerPage, /^Approved$/)).toBeVisible();
  await expect(findText(employeePage, 'Balance 10')).toBeVisible();
  await pressButton(employeePage, /^Inbox/);
  await expect(findText(employeePage, 'Leave approved')).toBeVisible();
});

test('an employee requests an afternoon and reads why it was rejected', async ({ openApp, spa }) => {
  const employeePage = await openApp(spa.therapist, { path: 'work/leave' });
  await pressButton(employeePage, 'Request leave');
  await pressDate(employeePage, '06/03/2027');
  await employeePage.getByRole('switch', { name: 'Half day' }).click();
  await chooseOption(employeePage, 'Afternoon');
  await pressButton(employeePage, 'Send request');
  await pressButton(employeePage, /0.5 days.*Afternoon/);

  const partnerPage = await openApp(spa.partner, { path: 'manage/staff' });
  await openTab(partnerPage, 'Leave (1)');
  await pressButton(partnerPage, /Lê Bảo Trâm/);
  await pressButton(partnerPage, 'Reject');
  await fillField(partnerPage, 'Reason', 'Thứ Bảy kín lịch');
  await pressButton(partnerPage, 'Reject request');

  await expect(findText(employeePage, 'Thứ Bảy kín lịch')).toBeVisible();
});
