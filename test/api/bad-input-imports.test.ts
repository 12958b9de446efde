import Papa from 'papaparse';
import { beforeAll, expect, test } from 'vitest';
import { IMPORT_HEADINGS, IMPORT_KINDS, type ImportKind, listImportFields } from '@/contract/import-columns';
import { createStaffedBranch } from '@/test/support/branch';
import { createCsvFile } from '@/test/support/spreadsheets';
import { setUpServer } from '@/test/support/suite-server';
import { createPhone } from '@/test/support/test-server';
import { MAX_DURATION_MS } from './bad-input/requests';
import { drainWriteLog, installWriteLog } from './bad-input/write-log';

const ROUTE_NAMES = {
  customers: 'importCustomers',
  products: 'importProducts',
  stock: 'importStock',
  employees: 'importEmployees',
  courses: 'importCourses',
};
const BAD_CELLS = [
  ...['', 'a\0b', `%_\\'"`, 'a'.repeat(50_000), `1${' '.repeat(200_000)}x`],
  ...['-1', '0', '2147483648', '9'.repeat(400)],
  ...['30/02/2027', '01/01/1900', '31/12/2199', '31/12/9999'],
];

const server = setUpServer();
let spa;

beforeAll(async () => {
  await installWriteLog(server.database.pool);
  spa = await createStaffedBranch(server);
});

/** A valid cell for every field, naming a person and a product that no earlier row named. */
async function createValidRow(kind: ImportKind) {
  const phone = createPhone();
  const product = `Serum ${phone}`;
  if (kind === 'stock') await spa.createProduct({ name: product });
  return {
    name: 'Lê Bảo Anh',
    phone,
    product,
    category: 'Dưỡng da',
    priceVnd: 450_000,
    quantity: 24,
    job: 'therapist',
    baseSalaryVnd: 8_000_000,
    hireDate: '2026-01-05',
    service: spa.service.name,
    sessions: 10,
    sessionsLeft: 4,
    expiresOn: '2027-12-31',
  };
}

/** Commits a file of two valid rows, the second of them changed by `overrides`. */
async function commitImport(kind: ImportKind, overrides: object) {
  const fields = listImportFields(kind);
  const rows = [await createValidRow(kind), { ...(await createValidRow(kind)), ...overrides }];
  const headings = fields.map((field) => IMPORT_HEADINGS[field].en);
  const file = createCsvFile(
    Papa.unparse([headings, ...rows.map((row) => fields.map((field) => row[field]))]),
  );

  await drainWriteLog(server.database.pool);
  const startedAt = performance.now();
  const input = { branchId: spa.branchId, commit: true };
  const { status, body } = await spa.admin.send(ROUTE_NAMES[kind], input, { file });
  return {
    status,
    isRefused: status >= 400 || body.problems.length > 0,
    durationMs: performance.now() - startedAt,
    hasWritten: (await drainWriteLog(server.database.pool)).length > 0,
  };
}

function isFailure({ status, durationMs, isRefused, hasWritten }) {
  return status >= 500 || durationMs > MAX_DURATION_MS || (isRefused && hasWritten);
}

test.each(IMPORT_KINDS)('the %s file without a bad cell is imported', async (kind) => {
  expect(await commitImport(kind, {})).toMatchObject({ isRefused: false, hasWritten: true });
});

test.each(IMPORT_KINDS)('a bad cell in the %s file gives no 5xx, delay or partial write', async (kind) => {
  const outcomes = [];
  for (const field of listImportFields(kind)) {
    for (const cell of BAD_CELLS) {
      outcomes.push({ field, cell: cell.slice(0, 20), ...(await commitImport(kind, { [field]: cell })) });
    }
  }
  expect(outcomes.filter(isFailure)).toEqual([]);
});
