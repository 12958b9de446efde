import { findText, openTab } from './support/actions';
import { expect, test } from './support/fixtures';

test('a covered tab makes no request until it is shown again', async ({ openApp, spa }) => {
  const page = await openApp(spa.partner);
  await openTab(page, 'Staff');
  await expect(findText(page, 'Lê Bảo Trâm')).toBeVisible();
  await openTab(page, 'Customers');
  const requestedPaths = [];
  page.on('request', (request) => requestedPaths.push(new URL(request.url()).pathname));

  await spa.hireEmployee({ name: 'Đỗ Mai Chi' });
  // Changes arrive in order, so the hiring has arrived once the new customer shows.
  await spa.customer.call('createAppointment', spa.buildBooking());
  await expect(findText(page, spa.customer.name)).toBeVisible();
  expect(requestedPaths).not.toContain('/employees');

  await openTab(page, 'Staff');
  await expect(findText(page, 'Đỗ Mai Chi')).toBeVisible();
});

test('the keyboard does not reach a covered tab', async ({ openApp, spa }) => {
  const page = await openApp(spa.customer);
  await openTab(page, 'Shop');
  await openTab(page, 'Points');
  for (let pressCount = 0; pressCount < 20; pressCount += 1) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
});
