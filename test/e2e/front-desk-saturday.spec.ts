import { toInstant } from '@/contract/rules/time';
import { createStockedShop } from '@/test/support/shop';
import { BANK_ACCOUNT, getCommission, getMonthIncome, getTillDay } from '@/test/support/till';
import {
  chooseOption,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
  saveScreenshot,
} from './support/actions';
import { FAKE_CAMERA_LAUNCH_OPTIONS, writeQrCodeVideo } from './support/fake-camera';
import { expect, TABLET_VIEWPORT, test } from './support/fixtures';

const SATURDAY = '2027-03-06';

test.use({ launchOptions: FAKE_CAMERA_LAUNCH_OPTIONS });

async function addCustomerForService(page, name, phone) {
  await pressButton(page, 'Add a walk-in');
  const form = page.getByRole('dialog', { name: 'Add a walk-in' });
  await form.getByRole('textbox', { name: /phone/i }).fill(phone);
  await form.getByRole('textbox', { name: /name/i }).fill(name);
  await pressButton(form, 'Save');
  await pressButton(page, /^Điều trị mụn 60 min/);
}

test('A Saturday at the front desk', async ({ openApp, spa, server }) => {
  test.slow();
  const { branchId, customer, partner } = spa;
  const shop = await createStockedShop(spa, { quantity: 10 });
  const receptionist = await spa.hireEmployee({
    name: 'Đỗ Minh Thư',
    job: 'receptionist',
    productCommissionPct: 5,
  });
  await customer.call(
    'createAppointment',
    spa.buildBooking({ date: SATURDAY, time: '10:00', therapistId: spa.therapist.id }),
  );
  await shop.addPoints(255);
  await partner.call('createCustomerNote', { id: customer.id, branchId, text: 'Da nhạy cảm, tránh BHA' });
  await partner.call('setBankAccount', { branchId, ...BANK_ACCOUNT });
  await writeQrCodeVideo((await shop.getPoints()).memberCode);
  await server.setTime(toInstant(SATURDAY, '10:00'));
  await server.runSweeps();

  const page = await openApp(receptionist, { viewport: TABLET_VIEWPORT, permissions: ['camera'] });
  const counter = page.getByRole('region', { name: 'At the counter' });
  const tramColumn = page.getByRole('group', { name: 'Lê Bảo Trâm' });
  const ngocColumn = page.getByRole('group', { name: 'Phan Hồng Ngọc' });
  await openTab(page, 'Schedule');
  await pressButton(page, 'Front desk');

  await test.step('a new customer books by phone', async () => {
    await pressButton(page, 'Book Phan Hồng Ngọc at 13:00');
    await addCustomerForService(page, 'Phạm Gia Hân', '0901234567');
    await pressButton(page, 'Confirm · Sat 06/03, 13:00');
    await expect(findButton(ngocColumn, /Phạm Gia Hân.*Pending/)).toBeVisible();
  });

  await test.step('a walk-in starts with the free therapist', async () => {
    await pressButton(page, 'Walk-in now');
    await addCustomerForService(page, 'Bùi Yến Nhi', '0907654321');
    await pressButton(page, 'Start now');
    await expect(findButton(ngocColumn, /Bùi Yến Nhi.*In service/)).toBeVisible();
  });

  await test.step('a scanned member is checked in with one tap', async () => {
    await pressButton(page, 'Scan code');
    await expect(findText(counter, 'Da nhạy cảm, tránh BHA')).toBeVisible();
    await pressButton(counter, 'Check in');
    await expect(findButton(tramColumn, /Nguyễn Thu Hà.*Checked in/)).toBeVisible();
    await saveScreenshot(page, 'desk-checked-in');
    await pressButton(counter, 'Start');
    await expect(findButton(counter, 'Complete')).toBeVisible();
  });

  await server.setTime(toInstant(SATURDAY, '11:05'));
  await page.clock.setSystemTime(server.getTime());

  await test.step('the member pays for the service and two products by transfer and cash', async () => {
    await pressButton(counter, 'Complete');
    await expect(counter.getByRole('checkbox', { name: /Điều trị mụn/ })).toBeChecked();
    await pressButton(counter, 'Product or course');
    await pressButton(page, /^Gel rửa mặt/);
    await pressButton(counter, /more.*Gel rửa mặt/i);
    await counter.getByRole('checkbox', { name: 'Use points' }).click();
    await pressButton(counter, 'Discount');
    await chooseOption(page, '10%');
    await fillField(page, 'Reason', 'Sinh nhật khách');
    await pressButton(page, 'Apply discount');
    await openTab(page, 'Split');
    await fillField(counter, 'Transfer', '500000');
    await chooseOption(counter, '250.000');
    await expect(counter.getByRole('img', { name: /VietQR code for 500\.000/ })).toBeVisible();
    await saveScreenshot(page, 'desk-split');

    // 450,000 + 2 × 200,000 − 85,000 discount − (255 + 45) points × 100. The cash part is 235,000.
    await pressButton(counter, /^Take payment · 735\.000/);
    await expect(counter.getByRole('status')).toContainText('Change15.000');
  });

  await test.step('the walk-in pays on the card terminal', async () => {
    await pressButton(ngocColumn, /Bùi Yến Nhi/);
    await pressButton(counter, 'Complete');
    await expect(findButton(page, 'Unpaid (1)')).toBeVisible();
    await openTab(page, 'Card');
    await pressButton(counter, /^Take payment · 450\.000/);
    await expect(findButton(page, 'Unpaid')).toBeVisible();
  });

  await test.step("a sick therapist's booking goes to a colleague", async () => {
    await pressButton(page, 'Phan Hồng Ngọc');
    await pressButton(page, 'Off sick today');
    await pressButton(page, 'Mark off sick');
    await pressButton(page, 'Close');
    await pressButton(ngocColumn, /Phạm Gia Hân.*To rearrange/);
    await saveScreenshot(page, 'desk-off-sick');
    await pressButton(counter, 'Reschedule');
    await pressButton(page, /^Therapist/);
    await chooseOption(page, 'Lê Bảo Trâm');
    await pressButton(page, 'Confirm · Sat 06/03, 13:00');
    await expect(findButton(tramColumn, /Phạm Gia Hân/)).toBeVisible();
  });

  await test.step('the partner refunds one product on a phone', async () => {
    const partnerPage = await openApp(partner, { path: 'desk' });
    await pressButton(partnerPage, 'Receipts');
    await pressButton(partnerPage, /Nguyễn Thu Hà.*735\.000/);
    await pressButton(partnerPage, 'Refund products');
    await pressButton(partnerPage, /more.*Gel rửa mặt/i);
    await fillField(partnerPage, 'Reason', 'Mua dư, còn nguyên tem');
    // Half of 400,000 − 40,000 discount − 30,000 in points.
    await pressButton(partnerPage, /^Refund 165\.000/);
    await expect(findText(partnerPage, '−165.000')).toBeVisible();
  });

  await test.step('the day closes 10,000 short', async () => {
    await pressButton(page, 'Cash close');
    await pressButton(page, 'Count and close');
    await fillField(page, 'Cash at opening', '500000');
    await fillField(page, 'Cash in the drawer now', '560000');
    await fillField(page, 'Transfers on the bank statement', '500000');
    await fillField(page, 'Total on the card terminal', '450000');
    await pressButton(page, 'Close the day');
    await expect(findText(page, 'Closed by Đỗ Minh Thư')).toBeVisible();
    await expect(findText(page, /^10\.000\s₫ short$/)).toBeVisible();
    await saveScreenshot(page, 'desk-closed');
  });

  // Cash: 500,000 opening + 235,000 − 165,000.
  const [cashClose] = (await getTillDay(spa, SATURDAY)).closes;
  expect(cashClose.expectedVnd).toEqual({ cash: 570_000, transfer: 500_000, terminal: 450_000 });
  // Services of 405,000 and 450,000, and the kept product at 165,000.
  expect(await getMonthIncome(spa)).toBe(1_020_000);
  // 10 − 2 sold + 1 returned.
  expect((await shop.getStock()).quantity).toBe(9);
  // 255 + 40 on the discounted service − 300 spent + 150 given back + 16 on the kept product.
  expect((await shop.getPoints()).balance).toBe(161);
  // 5% of 165,000.
  expect(await getCommission(spa, receptionist)).toBe(8_250);
  expect(await server.findLedgerMismatches()).toEqual([]);
});
