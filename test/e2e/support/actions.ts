import type { Locator, Page } from '@playwright/test';

type Container = Page | Locator;

/** A string matches the whole accessible name; use a RegExp for part of a row. */
export function findButton(container: Container, name: string | RegExp) {
  return container.getByRole('button', { name, exact: true });
}

/** Covered screens stay mounted, so only visible text counts. */
export function findText(container: Container, text: string | RegExp) {
  return container.getByText(text).filter({ visible: true }).first();
}

export function pressButton(container: Container, name: string | RegExp) {
  return findButton(container, name).click();
}

export function openTab(page: Page, name: string | RegExp) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function chooseOption(container: Container, name: string | RegExp) {
  return container.getByRole('radio', { name }).click();
}

export function fillField(container: Container, label: string, text: string) {
  return container.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Saves `screenshots/<name>.png` when SCREENSHOTS is set, once animations have ended. */
export async function saveScreenshot(page: Page, name: string) {
  if (!process.env.SCREENSHOTS) return;
  await page.waitForTimeout(700);
  await page.screenshot({ path: `screenshots/${name}.png` });
}
