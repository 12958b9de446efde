import { readSheet } from 'read-excel-file/node';
import { createStaffedBranch } from '@/test/support/branch';
import {
  chooseOption,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
  saveScreenshot,
} from './support/actions';
import { expect, TABLET_VIEWPORT, test } from './support/fixtures';

async function createStockedProduct(spa, name, qty) {
  const { id: productId } = await spa.createProduct({ name });
  await spa.partner.call('createStockMove', { branchId: spa.branchId, productId, type: 'in', qty });
}

test('stock in takes a product off the low-stock list', async ({ openApp, spa }) => {
  await createStockedProduct(spa, 'Gel rửa mặt', 2);
  const page = await openApp(spa.partner);
  await openTab(page, 'Inventory');
  await openTab(page, 'Low stock (1)');
  await saveScreenshot(page, 'inventory-low');
  await pressButton(page, /^Gel rửa mặt/);

  await pressButton(page, 'Stock in');
  await fillField(page, 'Quantity', '12');
  await fillField(page, 'Cost per unit', '90000');
  await expect(findText(page, 'Records an expense of 1.080.000 ₫')).toBeVisible();
  await pressButton(page, 'Save');
  await expect(findText(page, '14 left')).toBeVisible();
  await saveScreenshot(page, 'inventory-item');

  await pressButton(page, 'Back');
  await expect(findText(page, 'Nothing is running low')).toBeVisible();
});

test('a stocktake shows the variance and updates the list', async ({ openApp, spa }) => {
  await createStockedProduct(spa, 'Gel rửa mặt', 10);
  await createStockedProduct(spa, 'Serum B5', 20);
  const page = await openApp(spa.partner);
  await openTab(page, 'Inventory');
  await pressButton(page, 'Stocktake');
  await fillField(page, 'Count of Gel rửa mặt', '7');
  await fillField(page, 'Count of Serum B5', '21');

  await pressButton(page, 'Review counts (2)');
  await expect(findText(page, '−400.000 ₫')).toBeVisible();
  await saveScreenshot(page, 'inventory-stocktake');
  await pressButton(page, 'Save stocktake');
  await expect(findButton(page, /^Serum B5.*21$/)).toBeVisible();
});

test('a transfer on a tablet shows in the exported workbook', async ({ openApp, spa, server }) => {
  await createStaffedBranch(server, { name: 'Senlam Huế', therapistCount: 0 });
  await createStockedProduct(spa, 'Gel rửa mặt', 10);
  const page = await openApp(spa.partner, { viewport: TABLET_VIEWPORT });
  await openTab(page, 'Inventory');
  await pressButton(page, /^Gel rửa mặt/);
  await pressButton(page, 'Transfer');
  await pressButton(page, /^To branch/);
  await chooseOption(page, /Senlam Huế/);
  await fillField(page, 'Quantity', '4');
  await pressButton(page, 'Save');
  await expect(findText(page, 'Sent to Senlam Huế')).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export Excel')]);
  const [, cells] = await readSheet(await download.path());
  expect(cells.slice(1, 4)).toEqual(['Gel rửa mặt', 'Làm sạch', 6]);
});
