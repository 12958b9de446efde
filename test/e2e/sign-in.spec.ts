import {
  chooseOption,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
  saveScreenshot,
} from './support/actions';
import { expect, test } from './support/fixtures';

const PHONE = '+84900000001';

async function requestCode(page, phone = '0900000001') {
  await fillField(page, 'Phone number', phone);
  await pressButton(page, 'Send code');
  await expect(findText(page, 'Enter your code')).toBeVisible();
}

test('Sign-up', async ({ openApp, server }) => {
  const page = await openApp(null);
  await requestCode(page);
  await fillField(page, 'One-time code', server.getLastCode(PHONE));
  await fillField(page, 'Full name', 'Nguyễn Thu Hà');
  await pressButton(page, 'Continue');

  await expect(findText(page, 'No bookings yet')).toBeVisible();
  await expect(findButton(page, '0 points')).toBeVisible();
});

test('a wrong code is refused inline, in Vietnamese on a device with another language', async ({
  openApp,
  server,
}) => {
  const page = await openApp(null, { locale: 'ko-KR' });
  await fillField(page, 'Số điện thoại', '+84 0900000001');
  await pressButton(page, 'Gửi mã');
  await expect(findText(page, 'Mã đã gửi đến 090 000 0001.')).toBeVisible();
  await fillField(page, 'Mã xác thực', server.getLastCode(PHONE) === '000000' ? '000001' : '000000');

  await expect(findText(page, 'Mã chưa đúng. Bạn còn 4 lần thử.')).toBeVisible();
  await saveScreenshot(page, 'sign-in-code');
});

test('an unreachable server can be retried', async ({ openApp }) => {
  const page = await openApp(null);
  await page.route('**/auth/otp/request', (route) => route.abort(), { times: 1 });
  await fillField(page, 'Phone number', '0900000001');
  await pressButton(page, 'Send code');
  await expect(findText(page, 'Cannot reach the server')).toBeVisible();

  await pressButton(page, 'Send code');
  await expect(findText(page, 'Enter your code')).toBeVisible();
});

test('an employee switches to the customer tabs', async ({ openApp, spa }) => {
  const page = await openApp(spa.therapist);
  await openTab(page, 'Profile');
  await pressButton(page, /Switch role/);
  await chooseOption(page, 'Customer');
  await expect(findText(page, 'No bookings yet')).toBeVisible();
});

test('a customer sets their birthday from the calendar', async ({ openApp, spa }) => {
  const page = await openApp(spa.customer, { path: 'profile' });
  await pressButton(page, 'Edit profile');
  await pressButton(page, /^Birthday/);
  await pressButton(page, 'March 2027');
  await chooseOption(page, '1995');
  await saveScreenshot(page, 'profile-birthday');
  await page.getByLabel('02/03/1995').click();
  await pressButton(page, 'Save');
  await expect(findText(page, 'My appointments')).toBeVisible();
  await expect(findText(page, '02/03/1995')).toBeVisible();
});

test('leaving a changed form asks first', async ({ openApp, spa }) => {
  const page = await openApp(spa.customer, { path: 'profile' });
  await pressButton(page, 'Edit profile');
  await fillField(page, 'Full name', 'Đặng Mỹ Linh');
  await pressButton(page, 'Back');
  await saveScreenshot(page, 'profile-discard');
  await pressButton(page, 'Discard');
  await expect(findText(page, 'Nguyễn Thu Hà')).toBeVisible();
});

test('the language switch changes the tabs', async ({ openApp, spa }) => {
  const page = await openApp(spa.customer, { path: 'profile' });
  await pressButton(page, /Language/);
  await chooseOption(page, 'Tiếng Việt');
  await expect(page.getByRole('tab', { name: 'Trang chủ' })).toBeVisible();
  await saveScreenshot(page, 'profile');
});

test('after a sign-out the next person lands on their own home', async ({ openApp, spa, server }) => {
  const page = await openApp(spa.customer, { path: 'profile' });
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('alertdialog'), 'Sign out');
  await requestCode(page, spa.therapist.phone);
  await fillField(page, 'One-time code', server.getLastCode(spa.therapist.phone));

  await expect(page.getByRole('tab', { name: 'News', selected: true })).toBeVisible();
  expect((await spa.customer.send('getProfile')).status).toBe(401);
});
