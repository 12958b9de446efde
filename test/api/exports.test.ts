import { readSheet } from 'read-excel-file/node';
import { beforeEach, expect, test } from 'vitest';
import { toInstant } from '@/contract/rules/time';
import { createStaffedBranch } from '@/test/support/branch';
import { createCsvFile } from '@/test/support/spreadsheets';
import { setUpServer } from '@/test/support/suite-server';

const BRANCH_NAME = 'Senlam Bến Thành';
const FIRST_OF_MARCH = new Date('2027-03-01');

const server = setUpServer();

let spa, branchId;
beforeEach(async () => {
  spa = await createStaffedBranch(server, { therapistCount: 1 });
  branchId = spa.branchId;
});

/** The exported rows below the header. */
async function exportRows(user, routeName, input = {}) {
  return (await readSheet(await user.call(routeName, input))).slice(1);
}

const importCustomers = (file) => spa.partner.call('importCustomers', { branchId, commit: true }, { file });

test('finance entries have real dates and numbers', async () => {
  await spa.completeVisit();
  const rows = await exportRows(spa.partner, 'exportFinance', { month: '2027-03' });
  expect(rows.map((cells) => cells.slice(0, 5))).toEqual([
    [FIRST_OF_MARCH, BRANCH_NAME, 'Services', 450_000, null],
  ]);
});

test('a month leaves out the entries of other months', async () => {
  await spa.completeVisit();
  expect(await exportRows(spa.partner, 'exportFinance', { month: '2027-02' })).toEqual([]);
});

test.each(['exportFinance', 'exportCustomers', 'exportPayroll'])(
  "%s leaves out other partners' branches",
  async (routeName) => {
    await spa.completeVisit();
    await spa.partner.call('runPayroll', { branchId, month: '2027-03' });
    const otherSpa = await createStaffedBranch(server, { therapistCount: 0 });
    expect(await exportRows(otherSpa.partner, routeName)).toEqual([]);
  },
);

test('payroll has the four totals and the net pay', async () => {
  await spa.partner.call('createPayslip', {
    employeeId: spa.therapist.id,
    month: '2027-03',
    baseVnd: 8_000_000,
    commissionVnd: 1_500_000,
    allowanceVnd: 500_000,
    deductionVnd: 840_000,
  });
  expect(await exportRows(spa.partner, 'exportPayroll', { branchId, month: '2027-03' })).toEqual([
    [FIRST_OF_MARCH, BRANCH_NAME, 'Lê Bảo Trâm', 8_000_000, 1_500_000, 500_000, 840_000, 9_160_000, 'Draft'],
  ]);
});

test('an investor exports the totals of a closed month', async () => {
  await spa.admin.call('setRoyaltyRate', { branchId, fromMonth: '2027-03', percent: 10 });
  await spa.completeVisit();
  await server.setTime(toInstant('2027-04-01', '09:00'));
  await spa.partner.call('closeMonth', { branchId, month: '2027-03' });
  const rows = await exportRows(spa.investor, 'exportStatements');
  expect(rows.map((cells) => cells.slice(0, 8))).toEqual([
    [FIRST_OF_MARCH, BRANCH_NAME, 450_000, 0, 0, 10, 45_000, 405_000],
  ]);
});

test('stock has the quantity of each product', async () => {
  const { id: productId } = await spa.createProduct();
  await spa.partner.call('createStockMove', { branchId, productId, type: 'in', qty: 12 });
  expect(await exportRows(spa.partner, 'exportStock')).toEqual([
    [BRANCH_NAME, 'Gel rửa mặt', 'Làm sạch', 12, 0, 12, 5, 200_000],
  ]);
});

test('a name such as =1+1 and a phone stay text', async () => {
  await importCustomers(createCsvFile('name,phone', '=1+1,0900000009'));
  const [[name, phone]] = await exportRows(spa.partner, 'exportCustomers');
  expect([name, phone]).toEqual(['=1+1', '0900000009']);
});

test('exported customers can be imported again', async () => {
  const { rows } = await importCustomers(
    createCsvFile('name,phone,birthday,points', 'Võ Chi,0900000008,2/3/1995,1250'),
  );
  const bytes = await spa.partner.call('exportCustomers');
  expect(await importCustomers({ name: 'export.xlsx', bytes })).toMatchObject({ rows, newRowCount: 0 });
});

test("headings are in the caller's language", async () => {
  await spa.partner.call('updateProfile', { language: 'vi' });
  const [headings] = await readSheet(await spa.partner.call('exportCustomers'));
  expect(headings.slice(0, 2)).toEqual(['Họ tên', 'Số điện thoại']);
});

function insertRentEntries(count) {
  return server.database.pool.query(
    `insert into finance_entries (branch_id, kind, category, amount_vnd, date, created_at)
    select $1, 'expense', 'rent', amount_vnd, '2027-03-01', $2 from generate_series(1, $3::integer) amount_vnd`,
    [branchId, server.getTime(), count],
  );
}

test('an export of several cursor batches has every row once', async () => {
  await insertRentEntries(2_500);
  const amountsVnd = (await exportRows(spa.partner, 'exportFinance')).map((cells) => cells[4]);
  expect([amountsVnd.length, new Set(amountsVnd).size]).toEqual([2_500, 2_500]);
});

test('more simultaneous exports than connections all finish', async () => {
  await insertRentEntries(1);
  const exports = await Promise.all(
    Array.from({ length: 12 }, () => exportRows(spa.partner, 'exportFinance')),
  );
  expect(exports.map((rows) => rows.length)).toEqual(Array(12).fill(1));
});
