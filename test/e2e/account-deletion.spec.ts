import { createCourse } from '@/test/support/courses';
import { findText, pressButton, saveScreenshot } from './support/actions';
import { expect, test } from './support/fixtures';

test('the deletion dialog names what is lost, and deleting leads to sign-in', async ({ openApp, spa }) => {
  await spa.completeVisit();
  await createCourse(spa, { sessions: 3 });
  const page = await openApp(spa.customer, { path: 'profile' });
  await pressButton(page, 'Delete account');
  await expect(findText(page, 'Deleting your account erases')).toBeVisible();
  await pressButton(page, 'Delete account');
  await expect(page.getByRole('alertdialog')).toContainText(/45 points.*3 unused course visits/s);
  await saveScreenshot(page, 'delete-account');

  await pressButton(page, 'Delete for good');
  await expect(findText(page, 'Send code')).toBeVisible();
});
