import { createCsvFile, readFixtureFile } from '@/test/support/spreadsheets';
import { chooseOption, findButton, findText, pressButton, saveScreenshot } from './support/actions';
import { expect, test } from './support/fixtures';

async function pickFile(page, { name, bytes }) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a file'),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'text/csv', buffer: bytes });
}

test('a partner reassigns a column and imports customers', async ({ openApp, spa }) => {
  const page = await openApp(spa.partner, { path: 'import' });
  await pickFile(page, createCsvFile('STT;Họ tên;Zalo;Điểm', `1;Nguyễn Thu Hà;${spa.customer.phone};1.250`));
  await pressButton(page, /^Zalo.*Ignored$/);
  await chooseOption(page, 'Phone');
  await expect(findText(page, '1 row is ready to import')).toBeVisible();
  await saveScreenshot(page, 'import-preview');

  await pressButton(page, 'Import 1 row');
  await expect(findText(page, '1 row imported')).toBeVisible();
  expect(await spa.customer.call('getMyPoints')).toMatchObject({ balance: 1250 });
});

test('a file with problems names them and cannot be imported', async ({ openApp, spa }) => {
  const page = await openApp(spa.partner, { path: 'import' });
  await pickFile(page, readFixtureFile('customers-with-problems.csv'));

  await expect(findText(page, 'Row 2 · Birthday')).toBeVisible();
  await expect(findText(page, 'Repeats row 2.')).toBeVisible();
  await expect(findButton(page, /^Import \d/)).toBeHidden();
  await saveScreenshot(page, 'import-problems');
});
