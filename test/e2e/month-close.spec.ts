import { toInstant } from '@/contract/rules/time';
import { createStaffedBranch } from '@/test/support/branch';
import { buildEntry } from '@/test/support/finance';
import { findButton, findText, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

async function prepareMarch(spa, { investor, royaltyPct, sharePct, incomeVnd, rentVnd }) {
  const { admin, branchId } = spa;
  await admin.call('createRoleAssignment', { phone: investor.phone, role: 'investor', branchId });
  await admin.call('setInvestorShare', { branchId, investorId: investor.id, percent: sharePct });
  await admin.call('setRoyaltyRate', { branchId, fromMonth: '2027-03', percent: royaltyPct });
  await admin.call(
    'createFinanceEntry',
    buildEntry(spa, { kind: 'income', category: 'other', amountVnd: incomeVnd }),
  );
  await admin.call('createFinanceEntry', buildEntry(spa, { amountVnd: rentVnd }));
}

test('two branches close a month and the investor sees their share', async ({ openApp, server, spa }) => {
  const { investor } = spa;
  const otherSpa = await createStaffedBranch(server, { name: 'Senlam Hoàn Kiếm', city: 'Hà Nội' });
  await prepareMarch(spa, {
    investor,
    royaltyPct: 6,
    sharePct: 30,
    incomeVnd: 99_550_000,
    rentVnd: 30_000_000,
  });
  await prepareMarch(otherSpa, {
    investor,
    royaltyPct: 5.5,
    sharePct: 20,
    incomeVnd: 50_000_000,
    rentVnd: 20_000_000,
  });
  await spa.completeVisit();
  await server.setTime(toInstant('2027-04-02', '09:00'));

  const page = await openApp(spa.admin);
  await openTab(page, 'Finance');
  await openTab(page, 'Statements');
  await pressButton(page, /^Senlam Bến Thành/);
  await pressButton(page, /3 not published/);
  await pressButton(page, 'Draft 3 payslips');
  await pressButton(page, 'Publish all (3)');
  await pressButton(page, 'Publish');
  await expect(findText(page, '3 of 3 published')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Close 03/2027');
  await pressButton(page, 'Close anyway');
  await expect(findText(page, 'Closed on 02/04/2027')).toBeVisible();
  // Income 99,550,000 + 450,000, less rent 30,000,000, payroll 3 × 8,000,000 + 45,000 and royalty 6,000,000.
  await expect(findText(page, '39.955.000 ₫')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, /^Senlam Hoàn Kiếm/);
  await pressButton(page, 'Close 03/2027');
  await pressButton(page, 'Close anyway');
  await expect(findText(page, 'Closed on 02/04/2027')).toBeVisible();
  // Income 50,000,000, less rent 20,000,000 and royalty 2,750,000.
  await expect(findText(page, '27.250.000 ₫')).toBeVisible();

  // 30% of 39,955,000 and 20% of 27,250,000.
  const investorPage = await openApp(investor);
  await expect(findButton(investorPage, /^March 2027 Profit/)).toContainText('17.436.500 ₫');
  await openTab(investorPage, 'By quarter');
  await pressButton(investorPage, /^Q1 2027/);
  await expect(findButton(investorPage, /Senlam Bến Thành/)).toContainText('11.986.500 ₫');
  await expect(findButton(investorPage, /Senlam Hoàn Kiếm/)).toContainText('5.450.000 ₫');
});
