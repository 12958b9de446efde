import { createCoursePlan } from '@/test/support/courses';
import { getTillDay } from '@/test/support/till';
import { chooseOption, fillField, findButton, findText, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const getTillPath = ({ branchId, customer }) => `desk/${branchId}/till/${customer.id}`;

test("a visit completed on another device is paid on a phone and reaches the customer's receipts", async ({
  openApp,
  spa,
}) => {
  const page = await openApp(spa.receptionist, { path: 'desk' });
  await expect(findButton(page, 'Book Lê Bảo Trâm at 10:00')).toBeVisible();
  await spa.completeVisit();
  await pressButton(page, /Nguyễn Thu Hà.*Unpaid/);
  await pressButton(page, /^Take payment · 450\.000/);
  await expect(findText(page, 'Paid 450.000')).toBeVisible();

  const customerPage = await openApp(spa.customer);
  await openTab(customerPage, 'Profile');
  await pressButton(customerPage, 'Receipts');
  await pressButton(customerPage, /Senlam Bến Thành.*450\.000/);
  await expect(findText(customerPage, 'This receipt is not a tax invoice.')).toBeVisible();
});

test('a payment whose reply was lost is recorded once', async ({ openApp, spa, server }) => {
  await createCoursePlan(spa);
  const page = await openApp(spa.receptionist, { path: getTillPath(spa) });
  await pressButton(page, 'Product or course');
  await openTab(page, 'Courses');
  await pressButton(page, /^Liệu trình trị mụn/);

  await page.route(`${server.url}/bills`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await pressButton(page, /^Take payment · 1\.000\.000/);
  await pressButton(page, 'Try again');

  await expect(findText(page, 'Paid 1.000.000')).toBeVisible();
  expect((await getTillDay(spa)).billsVnd).toBe(1_000_000);
});

test('a VietQR code shows once the partner has set the bank account', async ({ openApp, spa }) => {
  await spa.completeVisit();
  const page = await openApp(spa.partner, { path: getTillPath(spa) });
  await openTab(page, 'Transfer');
  await pressButton(page, /^Account for transfers/);
  await pressButton(page, /^Bank/);
  await chooseOption(page, /^Vietcombank/);
  await fillField(page, 'Account number', '0071 000 123 456');
  await fillField(page, 'Account holder', 'CONG TY SENLAM');
  await pressButton(page, 'Save');

  await expect(page.getByRole('img', { name: /VietQR code for 450\.000/ })).toBeVisible();
});
