import { readSheet } from 'read-excel-file/node';
import { beforeAll, describe, expect, test } from 'vitest';
import { IMPORT_KINDS, listImportFields } from '@/contract/import-columns';
import { findFieldByHeading } from '@/server/modules/imports/headings';
import { createStaffedBranch } from '@/test/support/branch';
import { createCsvFile, createWorkbookFile, readFixtureFile } from '@/test/support/spreadsheets';
import { setUpServer } from '@/test/support/suite-server';

const CLEAN_ROWS = [
  { name: 'Nguyễn Thu Hà', phone: '+84900000001', birthday: '1995-03-02', points: 1250 },
  { name: 'Đặng Mỹ Linh', phone: '+84900000002', birthday: '1990-12-25', points: 0 },
  { name: 'Lê Bảo Anh', phone: '+84900000003', birthday: null, points: 40 },
];
const ONE_CUSTOMER = { rows: [{ name: 'Lê Bảo Anh', phone: '+84900000003' }], problems: [] };

const server = setUpServer();

let spa;
beforeAll(async () => {
  spa = await createStaffedBranch(server, { therapistCount: 0 });
});

async function previewFile(file, options = {}) {
  return (await spa.partner.send('importCustomers', { branchId: spa.branchId, ...options }, { file })).body;
}

describe('files as offices save them', () => {
  test.each(['customers-clean.csv', 'customers-as-saved.csv'])(
    '%s gives the three customers',
    async (name) => {
      const { rows, problems } = await previewFile(readFixtureFile(name));
      expect({ rows, problems }).toEqual({ rows: CLEAN_ROWS, problems: [] });
    },
  );

  test('a workbook has a title, numeric phones and date cells', async () => {
    const file = await createWorkbookFile({
      Sheet1: [
        ['KHÁCH HÀNG'],
        [],
        ['Điểm tích lũy', 'SĐT', 'Tên khách hàng', 'Ngày sinh'],
        [1250, 900000001, 'Nguyễn Thu Hà', new Date('1995-03-02')],
      ],
    });
    expect(await previewFile(file)).toMatchObject({ rows: [CLEAN_ROWS[0]], problems: [] });
  });

  test('the sheet with known headings is read and named', async () => {
    const file = await createWorkbookFile({
      'Ghi chú': [['Cập nhật', 'tháng 3']],
      'Danh sách': [
        ['Họ tên', 'Điện thoại'],
        ['Lê Bảo Anh', '0900000003'],
      ],
    });
    expect(await previewFile(file)).toMatchObject({ ...ONE_CUSTOMER, sheetName: 'Danh sách' });
  });

  test('tab-separated UTF-16 is read', async () => {
    const bytes = Buffer.from('\ufeffHọ tên\tSĐT\r\nLê Bảo Anh\t0900000003\r\n', 'utf16le');
    expect(await previewFile({ name: 'data.txt', bytes })).toMatchObject(ONE_CUSTOMER);
  });

  test('commas in a title do not hide the semicolons below it', async () => {
    const file = createCsvFile(
      'Khách quen, Quận 1, tháng 3, 2027',
      '',
      'Họ tên;SĐT',
      'Lê Bảo Anh;0900000003',
    );
    expect(await previewFile(file)).toMatchObject(ONE_CUSTOMER);
  });

  test('a last row of totals is not a customer', async () => {
    const file = createCsvFile('Họ tên,SĐT,Điểm', 'Lê Bảo Anh,0900000003,40', 'TỔNG CỘNG,,40');
    expect(await previewFile(file)).toMatchObject(ONE_CUSTOMER);
  });

  test('empty lines do not hide the semicolons between them', async () => {
    const file = createCsvFile('Họ tên;SĐT', '', 'Lê Bảo Anh;0900000003', '', '');
    expect(await previewFile(file)).toMatchObject(ONE_CUSTOMER);
  });
});

describe('columns', () => {
  test('the preview says how each column was read', async () => {
    const { columns } = await previewFile(readFixtureFile('customers-as-saved.csv'));
    expect(columns.map(({ heading, field }) => [heading, field])).toEqual([
      ['STT', null],
      ['HỌ VÀ TÊN', 'name'],
      ['Số điện thoại', 'phone'],
      ['Ngày sinh', 'birthday'],
      ['Điểm', 'points'],
    ]);
  });

  test('a required field without a column is a problem', async () => {
    const { problems } = await previewFile(createCsvFile('Họ tên,Zalo', 'Lê Bảo Anh,0900000003'));
    expect(problems).toEqual([{ row: 1, column: 'phone', code: 'missing_column' }]);
  });

  test('a reassigned column is read as its new field', async () => {
    const file = createCsvFile('Họ tên,Zalo', 'Lê Bảo Anh,0900000003');
    expect(await previewFile(file, { columns: 'name,phone' })).toMatchObject(ONE_CUSTOMER);
  });

  test('a file without a header keeps its first row', async () => {
    const file = createCsvFile('Lê Bảo Anh,0900000003');
    expect(await previewFile(file, { columns: 'name,phone' })).toMatchObject(ONE_CUSTOMER);
  });

  test('two columns for one field are a problem', async () => {
    const { problems } = await previewFile(
      createCsvFile('Họ tên,SĐT,Di động', 'Lê Bảo Anh,0900000003,0900000004'),
    );
    expect(problems).toEqual([{ row: 1, column: 'phone', code: 'ambiguous_column' }]);
  });

  test.each(IMPORT_KINDS)('the %s template has a known heading for each field', async (kind) => {
    const [headings] = await readSheet(await spa.partner.call('getImportTemplate', { kind }));
    expect(headings.map((heading) => findFieldByHeading(kind, heading))).toEqual(listImportFields(kind));
  });
});

describe('problems', () => {
  test('each is named by row, column and cause', async () => {
    expect((await previewFile(readFixtureFile('customers-with-problems.csv'))).problems).toMatchObject([
      { row: 2, column: 'birthday', code: 'invalid_date', value: '31/02/1995' },
      { row: 3, column: 'phone', code: 'mangled_phone' },
      { row: 4, column: 'points', code: 'too_small', limit: 0 },
      { row: 5, column: 'phone', code: 'duplicate', firstRow: 2 },
    ]);
  });

  test('an unquoted 1,250 is not read as 1', async () => {
    const { problems } = await previewFile(createCsvFile('name,phone,points', 'Lê Bảo Anh,0900000003,1,250'));
    expect(problems).toEqual([{ row: 2, column: null, code: 'extra_cells' }]);
  });

  test('an unclosed quotation mark is named by its row', async () => {
    const { problems } = await previewFile(
      createCsvFile('phone,name', '0900000003,"Lê Bảo Anh', '0900000004,Võ Chi'),
    );
    expect(problems).toEqual([{ row: 2, column: null, code: 'broken_quotes' }]);
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', '', 'empty_file'],
    ['a header alone', 'name,phone\n', 'empty_file'],
    ['a binary file', '\xd0\xcf\x11\xe0\0\0', 'unreadable_file'],
    ['a truncated workbook', 'PK\x03\x04\x14\0\0', 'unreadable_file'],
  ])('%s is refused', async (_description, content, code) => {
    expect(await previewFile({ name: 'data.xlsx', bytes: Buffer.from(content, 'latin1') })).toMatchObject({
      status: 400,
      code,
    });
  });

  test('100,001 rows are refused with the limit', async () => {
    const file = createCsvFile('name,phone', 'An,0900000003\n'.repeat(100_001));
    expect(await previewFile(file)).toMatchObject({ status: 413, code: 'too_many_rows', limitRows: 100_000 });
  });
});
