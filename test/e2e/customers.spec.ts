import { fillField, findText, openTab, pressButton, saveScreenshot } from './support/actions';
import { expect, test } from './support/fixtures';

test('a partner adds a walk-in from the search text and adjusts their points', async ({ openApp, spa }) => {
  const page = await openApp(spa.partner);
  await openTab(page, 'Customers');
  await fillField(page, 'Name, phone or member code', '0932345678');
  await pressButton(page, 'Add a walk-in');
  await fillField(page, 'Full name', 'Đặng Mỹ Linh');
  await pressButton(page, 'Save');

  await pressButton(page, 'Adjust points');
  await fillField(page, 'Number of points', '1200');
  await fillField(page, 'Reason', 'Quà khai trương');
  await saveScreenshot(page, 'customer-adjust');
  await pressButton(page, 'Save');
  await expect(findText(page, 'Member · 1.200 points · 0 visits')).toBeVisible();
});
