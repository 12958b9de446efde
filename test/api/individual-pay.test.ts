import { readSheet } from 'read-excel-file/node';
import { beforeEach, describe, expect, test } from 'vitest';
import { toInstant } from '@/contract/rules/time';
import { createStaffedBranch } from '@/test/support/branch';
import { buildEntry, THIS_MONTH } from '@/test/support/finance';
import { createPublishedPayslip } from '@/test/support/payroll';
import { setUpServer } from '@/test/support/suite-server';

const server = setUpServer();

// The month has rent of 30,000,000 ₫ and one payslip of 9,160,000 ₫.
let spa;
beforeEach(async () => {
  spa = await createStaffedBranch(server, { therapistCount: 1 });
  await spa.partner.call('createFinanceEntry', buildEntry(spa));
  await createPublishedPayslip(spa);
});

const toAmountsByCategory = (lines) =>
  Object.fromEntries(lines.map((line) => [line.category, line.amountVnd]));
const publishSecondPayslip = () => createPublishedPayslip(spa, { employeeId: spa.receptionist.id });

async function getCategoryTotals(user) {
  return toAmountsByCategory((await user.call('listCategoryTotals', { month: THIS_MONTH })).items);
}

async function closeMonth() {
  await server.setTime(toInstant('2027-04-02', '09:00'));
  return spa.partner.call('closeMonth', { branchId: spa.branchId, month: THIS_MONTH });
}

describe('a single payslip', () => {
  test("is merged with the other expenses in an investor's categories", async () => {
    expect(await getCategoryTotals(spa.investor)).toEqual({ other: 39_160_000 });
  });

  test("is merged with the other expenses in an investor's statement", async () => {
    const { lines } = await spa.investor.call('getStatement', { id: (await closeMonth()).id });
    expect(toAmountsByCategory(lines)).toEqual({ other: 39_160_000, royalty: 0 });
  });

  test("is in no field of an investor's statement list", async () => {
    await closeMonth();
    expect(JSON.stringify(await spa.investor.call('listStatements'))).not.toContain(':9160000');
  });

  test("is merged with the other expenses in an investor's export", async () => {
    await closeMonth();
    const [, cells] = await readSheet(await spa.investor.call('exportStatements'));
    expect(cells.slice(3, 5)).toEqual([39_160_000, null]);
  });

  test('shows to the partner', async () => {
    expect(await getCategoryTotals(spa.partner)).toEqual({ rent: 30_000_000, payroll: 9_160_000 });
  });
});

describe('the total of two payslips', () => {
  test('shows to an investor', async () => {
    await publishSecondPayslip();
    expect(await getCategoryTotals(spa.investor)).toEqual({ rent: 30_000_000, payroll: 18_320_000 });
  });

  test('is merged again while one of them is being corrected', async () => {
    await spa.partner.call('reopenPayslip', {
      id: (await publishSecondPayslip()).id,
      reason: 'Thiếu phụ cấp',
    });
    expect(await getCategoryTotals(spa.investor)).toEqual({ other: 39_160_000 });
  });

  test('is merged for an investor who is paid by one of them', async () => {
    await publishSecondPayslip();
    const { phone } = spa.receptionist;
    await spa.admin.call('createRoleAssignment', { phone, role: 'investor', branchId: spa.branchId });
    expect(await getCategoryTotals(spa.receptionist)).toEqual({ other: 48_320_000 });
  });
});
