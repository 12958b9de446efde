import { beforeEach, describe, expect, test } from 'vitest';
import { sql } from '@/server/db/sql';
import { reportImportProgress } from '@/server/modules/imports/progress';
import { createStaffedBranch } from '@/test/support/branch';
import { createCsvFile, readFixtureFile } from '@/test/support/spreadsheets';
import { setUpServer } from '@/test/support/suite-server';
import { createPhone } from '@/test/support/test-server';

const server = setUpServer();

let spa, branchId;
beforeEach(async () => {
  spa = await createStaffedBranch(server, { therapistCount: 1 });
  branchId = spa.branchId;
});

const commitFile = (routeName, file, options = {}) =>
  spa.admin.call(routeName, { branchId, commit: true, ...options }, { file });
const queryRows = (query) => server.database.getReader().queryRows(query);
const listBranchCustomers = () =>
  queryRows(sql`
    select name, birthday from branch_customers join users on id = customer_id where branch_id = ${branchId} order by phone`);

describe('customers', () => {
  const createCustomerFile = (phone, points) =>
    createCsvFile('name,phone,points', `Tên Khác,${phone},${points}`);

  test('a commit lists the customers at the branch', async () => {
    await commitFile('importCustomers', readFixtureFile('customers-as-saved.csv'));
    expect(await listBranchCustomers()).toEqual([
      { name: 'Nguyễn Thu Hà', birthday: '1995-03-02' },
      { name: 'Đặng Mỹ Linh', birthday: '1990-12-25' },
      { name: 'Lê Bảo Anh', birthday: null },
    ]);
  });

  test('a preview writes nothing', async () => {
    await commitFile('importCustomers', readFixtureFile('customers-clean.csv'), { commit: false });
    expect(await listBranchCustomers()).toEqual([]);
  });

  test('one problem keeps the good rows out too', async () => {
    const file = createCsvFile(
      'name,phone,birthday',
      `An,${createPhone()},`,
      `Bình,${createPhone()},1/1/2030`,
    );
    expect(await commitFile('importCustomers', file)).toMatchObject({
      isCommitted: false,
      problems: [{ row: 3, column: 'birthday', code: 'in_future' }],
    });
    expect(await listBranchCustomers()).toEqual([]);
  });

  test('a known phone is linked and keeps its name', async () => {
    await commitFile('importCustomers', createCustomerFile(spa.customer.phone, 0));
    expect(await listBranchCustomers()).toEqual([{ name: 'Nguyễn Thu Hà', birthday: null }]);
  });

  test('opening points count toward the tier', async () => {
    await commitFile('importCustomers', createCustomerFile(spa.customer.phone, 1250));
    expect(await spa.customer.call('getMyPoints')).toMatchObject({
      balance: 1250,
      lifetime: 1250,
      tier: 'silver',
    });
  });

  test('opening points apply once, even from two branches together', async () => {
    const otherSpa = await createStaffedBranch(server, { therapistCount: 0 });
    const file = createCustomerFile(spa.customer.phone, 300);
    await Promise.all([
      commitFile('importCustomers', file),
      commitFile('importCustomers', file, { branchId: otherSpa.branchId }),
    ]);
    expect((await spa.customer.call('listMyPointEntries')).items).toMatchObject([
      { delta: 300, reason: 'adjust', note: null },
    ]);
  });

  test('the same file twice is audited once', async () => {
    const file = createCustomerFile(createPhone(), 40);
    await commitFile('importCustomers', file);
    expect(await commitFile('importCustomers', file)).toMatchObject({ rowCount: 1, newRowCount: 0 });
    expect(
      await queryRows(
        sql`select after from audit_entries where action = 'file_imported' and branch_id = ${branchId}`,
      ),
    ).toEqual([{ after: 1 }]);
  });
});

describe('products', () => {
  const findProducts = async (q) => (await spa.customer.call('listProducts', { q })).items;

  test('the same file twice adds one product', async () => {
    const file = createCsvFile('Tên hàng;Nhóm hàng;Giá bán (VNĐ)', 'Serum B5;Dưỡng da;450.000 đ');
    await commitFile('importProducts', file);
    await commitFile('importProducts', file);
    expect(await findProducts('Serum B5')).toMatchObject([{ category: 'Dưỡng da', priceVnd: 450_000 }]);
  });

  test('a product that the catalog has keeps its price', async () => {
    await spa.createProduct({ name: 'Kem nghệ', priceVnd: 90_000 });
    await commitFile('importProducts', createCsvFile('name,category,price', 'KEM NGHỆ,Dưỡng da,1000'));
    expect(await findProducts('Kem nghệ')).toMatchObject([{ priceVnd: 90_000 }]);
  });
});

describe('opening stock', () => {
  test('a name typed without accents sets the quantity and threshold', async () => {
    const { id: productId } = await spa.createProduct({ name: 'Nước hoa hồng' });
    await commitFile('importStock', createCsvFile('Tên SP,SL,Tồn tối thiểu', 'nuoc hoa hong,24,3'));
    expect(await spa.partner.call('getStockLevel', { branchId, productId })).toMatchObject({
      quantity: 24,
      lowThreshold: 3,
    });
  });

  test('the same file does not undo later moves', async () => {
    const { id: productId } = await spa.createProduct({ name: 'Mặt nạ bùn' });
    const file = createCsvFile('product,quantity', 'Mặt nạ bùn,24');
    await commitFile('importStock', file);
    await spa.partner.call('createStockMove', { branchId, productId, type: 'out', qty: 4 });
    await commitFile('importStock', file);
    expect(await spa.partner.call('getStockLevel', { branchId, productId })).toMatchObject({ quantity: 20 });
  });

  test('a product outside the catalog is a problem', async () => {
    const { problems } = await commitFile('importStock', createCsvFile('product,quantity', 'Dầu dừa,24'));
    expect(problems).toMatchObject([{ row: 2, column: 'product', code: 'not_in_catalog' }]);
  });

  test('a name that fits two products is a problem', async () => {
    await spa.createProduct({ name: 'Sữa tắm' });
    await spa.createProduct({ name: 'Sữa Tâm' });
    const { problems } = await commitFile('importStock', createCsvFile('product,quantity', 'sua tam,24'));
    expect(problems).toMatchObject([{ code: 'ambiguous_name' }]);
  });
});

describe('employees', () => {
  const createEmployeeFile = (phone) =>
    createCsvFile(
      'Họ tên;SĐT;Vị trí;Lương;Ngày vào làm;HH dịch vụ',
      `Đỗ Thảo Vy;${phone};KTV;7.500.000;5/1/2026;7,5%`,
    );
  const findEmployees = async (phone) =>
    (await spa.partner.call('listEmployees', { branchId })).items.filter(
      (employee) => employee.phone === phone,
    );

  test('an imported therapist takes over an appointment that nobody could serve', async () => {
    const { id } = await spa.customer.call('createAppointment', spa.buildBooking());
    await spa.partner.call('endEmployment', { id: spa.therapist.id });
    await commitFile('importEmployees', createEmployeeFile(createPhone()));
    expect(await spa.customer.call('getAppointment', { id })).toMatchObject({
      therapistName: 'Đỗ Thảo Vy',
      needsHandover: false,
    });
  });

  test('the same file twice hires once', async () => {
    const phone = createPhone();
    await commitFile('importEmployees', createEmployeeFile(phone));
    await commitFile('importEmployees', createEmployeeFile(phone));
    expect(await findEmployees(phone)).toMatchObject([
      {
        job: 'therapist',
        baseSalaryVnd: 7_500_000,
        hireDate: '2026-01-05',
        serviceCommissionPct: 7.5,
        annualLeaveDays: 12,
      },
    ]);
  });

  test('a current employee keeps their salary', async () => {
    await commitFile('importEmployees', createEmployeeFile(spa.therapist.phone));
    expect(await findEmployees(spa.therapist.phone)).toMatchObject([{ baseSalaryVnd: 8_000_000 }]);
  });

  test("another branch's employee is a problem", async () => {
    const otherSpa = await createStaffedBranch(server, { therapistCount: 1 });
    const { problems } = await commitFile('importEmployees', createEmployeeFile(otherSpa.therapist.phone));
    expect(problems).toEqual([{ row: 2, column: 'phone', code: 'employed_elsewhere' }]);
  });
});

describe('unfinished courses', () => {
  let serviceName;
  beforeEach(async () => {
    serviceName = `Triệt lông ${branchId}`;
    await spa.createService({ name: serviceName });
  });

  const createCourseFile = ({ sessionsLeft = 4, expiresOn = '31/12/2027' } = {}) =>
    createCsvFile(
      'Họ tên;SĐT;Dịch vụ;Số buổi;Còn lại;Giá gói;HSD',
      `Hà;${spa.customer.phone};${serviceName};10;${sessionsLeft};3.000.000;${expiresOn}`,
    );

  test('the same file twice opens one course', async () => {
    await commitFile('importCourses', createCourseFile());
    await commitFile('importCourses', createCourseFile());
    expect(
      await queryRows(
        sql`select sessions_open, balance_vnd from courses where customer_id = ${spa.customer.id}`,
      ),
    ).toEqual([{ sessionsOpen: 4, balanceVnd: 1_200_000 }]);
  });

  test.each([
    [{ sessionsLeft: 11 }, { column: 'sessionsLeft', code: 'too_big', limit: 10 }],
    [{ expiresOn: '28/2/2027' }, { column: 'expiresOn', code: 'in_past' }],
  ])('%j is a problem', async (fields, expectedProblem) => {
    expect((await commitFile('importCourses', createCourseFile(fields))).problems).toMatchObject([
      expectedProblem,
    ]);
  });
});

test('progress is visible while the transaction runs, and 0 after it', async () => {
  const progressDuringImport = await server.database.runTransaction(async (tx) => {
    await reportImportProgress(tx, spa.partner.id, 1500);
    return spa.partner.call('getMyImportProgress');
  });
  expect(progressDuringImport).toEqual({ writtenRowCount: 1500 });
  expect(await spa.partner.call('getMyImportProgress')).toEqual({ writtenRowCount: 0 });
});

test('imports leave the ledgers consistent', async () => {
  await commitFile('importCustomers', readFixtureFile('customers-clean.csv'));
  expect(await server.findLedgerMismatches()).toEqual([]);
});
