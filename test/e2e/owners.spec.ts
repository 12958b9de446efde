import { buildEntry } from '@/test/support/finance';
import { TODAY } from '@/test/support/test-server';
import { chooseOption, fillField, findButton, findText, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('Investor read-only', async ({ openApp, spa }) => {
  await spa.completeVisit();
  const page = await openApp(spa.investor);
  await expect(page.getByRole('heading', { name: 'Finance' })).toBeVisible();
  await expect(page.getByRole('img', { name: /by month, 04\/2026 to 03\/2027/ })).toBeVisible();
  await expect(findText(page, '+450.000 ₫')).toBeVisible();

  await expect(findButton(page, /add|edit|save|reverse|remove|delete/i)).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveCount(0);
  expect((await spa.investor.send('createFinanceEntry', buildEntry(spa))).status).toBe(403);
});

test('a partner confirms a booking from the dashboard', async ({ openApp, spa }) => {
  await spa.customer.call('createAppointment', spa.buildBooking({ date: TODAY }));
  const page = await openApp(spa.partner);
  await pressButton(page, /^Bookings today 1/);
  await pressButton(page, 'Confirm');
  await expect(findText(page, 'Confirmed')).toBeVisible();
});

test('a partner corrects an expense by reversal', async ({ openApp, spa }) => {
  const page = await openApp(spa.partner);
  await openTab(page, 'Finance');
  await pressButton(page, 'Add entry');
  await fillField(page, 'Amount', '30000000');
  await pressButton(page, /^Category/);
  await chooseOption(page, 'Rent');
  await pressButton(page, 'Save');
  await expect(findButton(page, /Rent 1 entry −30\.000\.000/)).toBeVisible();

  await openTab(page, 'Entries');
  await pressButton(page, /^Rent/);
  await pressButton(page, 'Reverse entry');
  await fillField(page, 'Reason', 'Ghi nhầm');
  await pressButton(page, 'Confirm');
  await openTab(page, 'By month');
  await expect(findButton(page, /Rent 2 entries 0\s₫/)).toBeVisible();
});

test("a new promotion appears on a customer's open Home with its price", async ({ openApp, spa }) => {
  const customerPage = await openApp(spa.customer);
  const page = await openApp(spa.admin);
  await pressButton(page, 'Promotions');
  await pressButton(page, 'Add promotion');
  await fillField(page, 'Title', 'Rạng rỡ đón xuân');
  await pressButton(page, /^Last day/);
  await page.getByRole('checkbox', { name: '20/03/2027' }).click();
  await fillField(page, 'Discount', '20');
  await pressButton(page, /^Services/);
  await page.getByRole('checkbox', { name: /Điều trị mụn/ }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  await expect(findButton(customerPage, /Rạng rỡ đón xuân 20% off Điều trị mụn/)).toBeVisible();
  await expect(findText(customerPage, '360.000 ₫')).toBeVisible();
});
