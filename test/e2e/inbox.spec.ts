import { createImage } from '@/test/support/images';
import { startSmtpServer } from '@/test/support/smtp-server';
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

async function choosePhoto(page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose photo');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

test('A post with a photo reaches the staff, and its author sees who read it', async ({ openApp, spa }) => {
  const therapistPage = await openApp(spa.therapist);
  await expect(findText(therapistPage, 'Nothing posted yet')).toBeVisible();

  const partnerPage = await openApp(spa.partner, { path: 'manage/news' });
  await pressButton(partnerPage, 'New post');
  await fillField(partnerPage, 'Title', 'Monday meeting');
  await fillField(partnerPage, 'Body', 'We meet at 8:30.');
  await choosePhoto(partnerPage, await createImage(2400, 1600).jpeg().toBuffer());
  await expect(findButton(partnerPage, 'Change photo')).toBeVisible();
  await saveScreenshot(partnerPage, 'news-compose');
  await pressButton(partnerPage, 'Publish');

  await pressButton(therapistPage, 'Inbox, 1 unread');
  await pressButton(therapistPage, /Staff news/);
  await expect(findText(therapistPage, 'We meet at 8:30.')).toBeVisible();
  await expect(therapistPage.locator('img[src*="/media/"]:visible')).toHaveJSProperty('naturalWidth', 1600);

  await pressButton(partnerPage, /Read by 1 of 3/);
  await pressButton(partnerPage, 'See who has read it');
  await expect(findText(partnerPage, 'Lê Bảo Trâm')).toBeVisible();
});

test('A failed upload leaves the avatar empty with a hint', async ({ openApp, spa, server }) => {
  const page = await openApp(spa.customer, { path: 'account/edit' });
  await page.route(`${server.url}/media`, (route) => route.abort());
  await choosePhoto(page, await createImage().jpeg().toBuffer());

  await expect(findText(page, 'The photo could not be uploaded')).toBeVisible();
  await expect(findButton(page, 'Choose photo')).toBeEnabled();
  await saveScreenshot(page, 'avatar-failed');
});

test('The inbox works after permission is denied at the first booking', async ({ openApp, spa }) => {
  const page = await openApp(spa.customer);
  await page.addInitScript(() => {
    window.promptCount = 0;
    Notification.requestPermission = async () => {
      window.promptCount += 1;
      return 'denied';
    };
  });
  await page.reload();
  const getPromptCount = () => page.evaluate(() => window.promptCount);

  await openTab(page, 'Book');
  await pressButton(page, new RegExp(spa.branch.name));
  await pressButton(page, new RegExp(spa.service.name));
  await chooseOption(page, '15:00');
  expect(await getPromptCount()).toBe(0);
  await pressButton(page, /^Confirm/);
  await expect.poll(getPromptCount).toBe(1);

  await expect(findText(page, 'Pending')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Inbox, 1 unread');
  await pressButton(page, /New appointment/);
  await expect(findButton(page, 'Cancel appointment')).toBeVisible();
});

test('A notification stays readable after its role is removed', async ({ openApp, spa }) => {
  await spa.partner.call('createNewsPost', { title: 'Monday meeting', body: '8:30', branchId: spa.branchId });
  const { roles } = await spa.therapist.call('getProfile');
  await spa.partner.call('deleteRoleAssignment', { id: roles[1].id });

  const page = await openApp(spa.therapist, { path: 'inbox' });
  await pressButton(page, /Monday meeting/);
  await expect(findText(page, 'a role that you no longer have')).toBeVisible();
});

test('Notification settings are saved as they are switched', async ({ openApp, spa }) => {
  const page = await openApp(spa.customer, { path: 'account/notifications' });
  await page.getByRole('switch', { name: 'Orders' }).click();
  await page.getByRole('switch', { name: 'Offers and promotions' }).click();

  await expect(findText(page, 'You agreed at 08:00, 01/03/2027')).toBeVisible();
  expect((await spa.customer.call('getNotificationSettings')).mutedKinds).toEqual(['order']);
});

test('An e-mail address is confirmed with the code sent to it', async ({ openApp, spa, server }) => {
  const smtp = await startSmtpServer();
  server.services.mail = smtp.mail;
  const page = await openApp(spa.customer, { path: 'account/notifications' });
  await pressButton(page, /Add an e-mail address/);
  await fillField(page, 'E-mail address', 'ha@example.com');
  await pressButton(page, 'Send code');
  await expect(findText(page, 'Enter the code')).toBeVisible();
  await fillField(page, 'One-time code', smtp.getLastCode('ha@example.com'));
  await saveScreenshot(page, 'email-code');
  await pressButton(page, 'Confirm');

  await expect(findText(page, /^ha@example.com$/)).toBeVisible();
  await saveScreenshot(page, 'notification-settings');
  await smtp.stop();
});
