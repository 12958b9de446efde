import { createDraftPayslip } from '@/test/support/payroll';
import { findButton, findText, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('Payslip visibility', async ({ openApp, spa }) => {
  await createDraftPayslip(spa);
  const employeePage = await openApp(spa.therapist);
  await openTab(employeePage, 'Pay');
  await expect(findText(employeePage, 'No payslips published')).toBeVisible();

  const partnerPage = await openApp(spa.partner);
  await openTab(partnerPage, 'Staff');
  await openTab(partnerPage, 'Payroll');
  await pressButton(partnerPage, /Lê Bảo Trâm/);
  await pressButton(partnerPage, 'Publish payslip');
  await pressButton(partnerPage, 'Publish');

  await expect(findButton(employeePage, /^March 2027/)).toContainText('9.160.000 ₫');
  await pressButton(employeePage, /^March 2027/);
  await expect(findText(employeePage, '−840.000 ₫')).toBeVisible();
});

test("a partner drafts and publishes last month's payroll in five taps", async ({ openApp, spa }) => {
  const page = await openApp(spa.partner);
  await openTab(page, 'Staff');
  await openTab(page, 'Payroll');
  await pressButton(page, 'Draft 3 payslips');
  await pressButton(page, 'Publish all (3)');
  await pressButton(page, 'Publish');

  await expect(findText(page, '3 of 3 published')).toBeVisible();
  expect((await spa.therapist.call('listMyPayslips')).items).toMatchObject([
    { month: '2027-02', netVnd: 8_000_000 },
  ]);
});
