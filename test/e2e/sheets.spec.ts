import { openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a sheet that is closed before it has opened does not stay on screen', async ({ openApp, spa }) => {
  const page = await openApp(spa.customer);
  await openTab(page, 'Profile');
  const earlyClose = page.evaluate(
    () =>
      new Promise((resolve) => {
        const observer = new MutationObserver(() => {
          const closeButton = document.querySelector('[role=dialog] [aria-label=Close]');
          if (!closeButton) return;
          observer.disconnect();
          resolve(closeButton.click());
        });
        observer.observe(document.body, { subtree: true, childList: true });
      }),
  );
  await pressButton(page, /^Language/);
  await earlyClose;
  await expect(page.locator('[role=dialog]')).toHaveCount(0);
});
