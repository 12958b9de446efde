import { beforeEach, describe, expect, test } from 'vitest';
import { toInstant } from '@/contract/rules/time';
import { createStaffedBranch } from '@/test/support/branch';
import { createApprovedLeave } from '@/test/support/leave';
import { setUpServer } from '@/test/support/suite-server';

// March 2027 has 27 working days: 8,100,000 ₫ is 300,000 ₫ a day, and 10,800,000 ₫ is 400,000 ₫.
const MARCH = '2027-03';
const APRIL = '2027-04';
const SALARY_VND = 8_100_000;
const RAISED_SALARY_VND = 10_800_000;

const server = setUpServer();

let spa, otherSpa, employee;
beforeEach(async () => {
  spa = await createStaffedBranch(server, { therapistCount: 0 });
  otherSpa = await createStaffedBranch(server, { therapistCount: 0 });
  employee = await spa.hireEmployee({ baseSalaryVnd: SALARY_VND });
});

const advanceTo = (date) => server.setTime(toInstant(date, '09:00'));

async function updateEmployeeOn(date, changes) {
  await advanceTo(date);
  await spa.admin.call('updateEmployee', { id: employee.id, ...changes });
}

/** The employee's payslip from the branch's run, or undefined when the branch does not pay them. */
async function draftPayslip({ partner, branchId }, month = MARCH) {
  const { items } = await partner.call('runPayroll', { branchId, month });
  return items.find((payslip) => payslip.employeeId === employee.id);
}

describe('a raise', () => {
  test("leaves last month's pay unchanged", async () => {
    await updateEmployeeOn('2027-04-01', { baseSalaryVnd: RAISED_SALARY_VND });
    expect((await draftPayslip(spa)).baseVnd).toBe(SALARY_VND);
  });

  test('on the first day covers the whole month', async () => {
    await updateEmployeeOn('2027-04-01', { baseSalaryVnd: RAISED_SALARY_VND });
    expect((await draftPayslip(spa, APRIL)).baseVnd).toBe(RAISED_SALARY_VND);
  });

  test('within a month gives a line for each salary', async () => {
    await updateEmployeeOn('2027-03-22', { baseSalaryVnd: RAISED_SALARY_VND });
    expect((await draftPayslip(spa)).lines).toMatchObject([
      { days: 18, amountVnd: 5_400_000 },
      { days: 9, amountVnd: 3_600_000 },
    ]);
  });

  test('deducts each day of unpaid leave at its own salary', async () => {
    await createApprovedLeave(spa, employee, {
      type: 'unpaid',
      startDate: '2027-03-20',
      endDate: '2027-03-22',
    });
    await updateEmployeeOn('2027-03-22', { baseSalaryVnd: RAISED_SALARY_VND });
    expect((await draftPayslip(spa)).deductionVnd).toBe(700_000);
  });

  test('backdated past a transfer is paid by the earlier branch', async () => {
    await updateEmployeeOn('2027-04-01', { branchId: otherSpa.branchId });
    await updateEmployeeOn('2027-04-02', { baseSalaryVnd: RAISED_SALARY_VND, effectiveDate: '2027-03-22' });
    expect((await draftPayslip(spa)).baseVnd).toBe(9_000_000);
  });

  test("backdated by the new branch's partner leaves the earlier branch's pay unchanged", async () => {
    await updateEmployeeOn('2027-04-01', { branchId: otherSpa.branchId });
    const change = { id: employee.id, baseSalaryVnd: RAISED_SALARY_VND, effectiveDate: '2027-03-22' };
    await otherSpa.partner.call('updateEmployee', change);
    expect((await draftPayslip(spa)).baseVnd).toBe(SALARY_VND);
  });

  test('cannot be dated in the future', async () => {
    const change = { id: employee.id, baseSalaryVnd: RAISED_SALARY_VND, effectiveDate: '2027-03-02' };
    expect((await spa.partner.send('updateEmployee', change)).status).toBe(400);
  });
});

describe('a correction', () => {
  test('of the salary within a week of hiring applies from the hire date', async () => {
    await updateEmployeeOn('2027-03-08', { baseSalaryVnd: RAISED_SALARY_VND });
    expect((await draftPayslip(spa, '2027-02')).baseVnd).toBe(RAISED_SALARY_VND);
  });

  test('of a raise on the same day replaces the raise', async () => {
    await updateEmployeeOn('2027-03-22', { baseSalaryVnd: 108_000_000 });
    await updateEmployeeOn('2027-03-22', { baseSalaryVnd: RAISED_SALARY_VND });
    expect((await draftPayslip(spa)).baseVnd).toBe(9_000_000);
  });

  test('of the hire date also moves the start of the salary before a raise', async () => {
    await updateEmployeeOn('2027-03-22', { baseSalaryVnd: RAISED_SALARY_VND });
    await updateEmployeeOn('2027-03-23', { hireDate: '2027-03-15' });
    expect((await draftPayslip(spa)).baseVnd).toBe(5_400_000);
  });
});

describe('a transfer', () => {
  const transferOn = (date) => updateEmployeeOn(date, { branchId: otherSpa.branchId });
  const draftAtBothBranches = async () => [
    (await draftPayslip(otherSpa))?.baseVnd,
    (await draftPayslip(spa))?.baseVnd,
  ];

  test.each(['2027-03-29', '2027-04-02'])('on %s leaves March to the earlier branch', async (date) => {
    await transferOn(date);
    expect(await draftAtBothBranches()).toEqual([undefined, SALARY_VND]);
  });

  test('early in the month gives the month to the new branch', async () => {
    await transferOn('2027-03-10');
    expect(await draftAtBothBranches()).toEqual([SALARY_VND, undefined]);
  });

  test('lets the earlier branch recalculate its draft', async () => {
    await draftPayslip(spa);
    await spa.completeVisit();
    await transferOn('2027-04-01');
    expect((await draftPayslip(spa)).commissionVnd).toBe(45_000);
  });

  test("lets the earlier branch enter last month's payslip by hand", async () => {
    await transferOn('2027-04-01');
    const payslip = { employeeId: employee.id, month: MARCH, baseVnd: SALARY_VND };
    expect((await spa.partner.call('createPayslip', payslip)).branchId).toBe(spa.branchId);
  });

  test("keeps the missing payslip on the earlier branch's checklist", async () => {
    await transferOn('2027-04-01');
    const { checklist } = await spa.partner.call('getMonthClose', { branchId: spa.branchId, month: MARCH });
    expect(checklist.unpublishedPayslipCount).toBe(2);
  });
});

describe('a rehire after leaving on 8 March', () => {
  beforeEach(async () => {
    await advanceTo('2027-03-08');
    await spa.partner.call('endEmployment', { id: employee.id });
  });

  async function rehireOn(hireDate, { partner, branchId }) {
    await advanceTo(hireDate);
    const { phone, name } = employee;
    const terms = { job: 'therapist', title: 'Kỹ thuật viên', baseSalaryVnd: RAISED_SALARY_VND };
    await partner.call('createEmployee', { phone, name, branchId, hireDate, ...terms });
  }

  test('at another branch keeps the final pay of the first employment', async () => {
    await rehireOn('2027-04-01', otherSpa);
    expect((await draftPayslip(spa)).baseVnd).toBe(2_100_000);
  });

  test('in the same month pays both periods and not the gap', async () => {
    await rehireOn('2027-03-22', spa);
    expect((await draftPayslip(spa)).baseVnd).toBe(5_700_000);
  });

  test('on the same day pays that day once', async () => {
    await rehireOn('2027-03-08', spa);
    expect((await draftPayslip(spa)).baseVnd).toBe(10_100_000);
  });

  test('with a corrected salary leaves the first employment unchanged', async () => {
    await rehireOn('2027-04-01', otherSpa);
    await updateEmployeeOn('2027-04-02', { baseSalaryVnd: 9_000_000, effectiveDate: '2027-03-03' });
    expect((await draftPayslip(spa)).baseVnd).toBe(2_100_000);
  });
});
