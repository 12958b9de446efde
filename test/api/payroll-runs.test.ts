import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { toInstant } from '@/contract/rules/time';
import { createStaffedBranch } from '@/test/support/branch';
import {
  createDraftPayslip,
  createPublishedPayslip,
  listPostings,
  reduceCharge,
} from '@/test/support/payroll';
import { createStockedShop } from '@/test/support/shop';
import { setUpServer } from '@/test/support/suite-server';
import { payBill } from '@/test/support/till';

// March 2027 has 27 working days. The therapist earns 8,000,000 ₫ and 10% of each 450,000 ₫ visit.
const MARCH = '2027-03';
const APRIL = '2027-04';

const server = setUpServer();

let spa;
beforeEach(async () => {
  spa = await createStaffedBranch(server, { therapistCount: 1 });
});
afterEach(async () => expect(await server.findLedgerMismatches()).toEqual([]));

const buildPeriod = (month = MARCH) => ({ branchId: spa.branchId, month });

/** Runs the payroll and returns `employee`'s payslip. */
async function runPayroll(month = MARCH, employee = spa.therapist) {
  const { items } = await spa.partner.call('runPayroll', buildPeriod(month));
  return items.find((payslip) => payslip.employeeId === employee.id);
}

async function runAndPublish(month = MARCH) {
  return spa.partner.call('publishPayslip', { id: (await runPayroll(month)).id });
}

async function requestLeave(type, startDate, endDate) {
  return spa.therapist.call('createLeaveRequest', {
    type,
    startDate,
    endDate,
    halfDay: false,
    reason: 'Việc nhà',
  });
}

async function approveLeave(type, startDate, endDate) {
  const { id } = await requestLeave(type, startDate, endDate);
  await spa.partner.call('setLeaveRequestStatus', { id, status: 'approved' });
}

describe('drafting', () => {
  test('two runs together give one draft per employee', async () => {
    await Promise.all([runPayroll(), runPayroll()]);
    const { payslips } = await spa.partner.call('getPayroll', buildPeriod());
    expect(payslips).toMatchObject([
      { employeeId: spa.therapist.id, status: 'draft', netVnd: 8_000_000 },
      { employeeId: spa.receptionist.id, status: 'draft', netVnd: 8_000_000 },
    ]);
  });

  test('a joiner is paid for 9 of 27 working days', async () => {
    const joiner = await spa.hireEmployee({ hireDate: '2027-03-22', baseSalaryVnd: 8_100_000 });
    expect((await runPayroll(MARCH, joiner)).baseVnd).toBe(2_700_000);
  });

  test('someone hired after the month gets no payslip', async () => {
    const joiner = await spa.hireEmployee({ hireDate: '2027-04-01' });
    expect(await runPayroll(MARCH, joiner)).toBeUndefined();
  });

  test('a leaver is paid to the last day and not for the next month', async () => {
    const leaver = await spa.hireEmployee({ baseSalaryVnd: 8_100_000 });
    await server.setTime(toInstant('2027-03-08', '18:00'));
    await spa.partner.call('endEmployment', { id: leaver.id });
    expect((await runPayroll(MARCH, leaver)).baseVnd).toBe(2_100_000);
    expect(await runPayroll(APRIL, leaver)).toBeUndefined();
  });

  test('unpaid leave across two months is deducted in each', async () => {
    await approveLeave('unpaid', '2027-03-29', '2027-04-01');
    // 8,000,000 × 3 / 27 and 8,000,000 × 1 / 26.
    expect((await runPayroll(MARCH)).deductionVnd).toBe(888_889);
    expect((await runPayroll(APRIL)).deductionVnd).toBe(307_692);
  });

  test("a holiday is not one of the month's working days", async () => {
    const holiday = { name: 'Quốc khánh', startDate: '2027-09-02', endDate: '2027-09-02' };
    await spa.admin.call('createHolidays', holiday);
    await approveLeave('unpaid', '2027-09-06', '2027-09-06');
    // 8,000,000 / 25.
    expect((await runPayroll('2027-09')).deductionVnd).toBe(320_000);
  });

  test('annual leave is not deducted', async () => {
    await approveLeave('annual', '2027-03-08', '2027-03-09');
    expect((await runPayroll()).deductionVnd).toBe(0);
  });

  test('pending unpaid leave is not deducted', async () => {
    await requestLeave('unpaid', '2027-03-08', '2027-03-09');
    expect((await runPayroll()).deductionVnd).toBe(0);
  });
});

describe('running again', () => {
  test('recalculates a draft and keeps its hand-made lines', async () => {
    const { id } = await runPayroll();
    await spa.partner.call('addPayslipLine', {
      id,
      kind: 'deduction',
      label: 'Bảo hiểm',
      amountVnd: 840_000,
    });
    await spa.completeVisit();
    expect(await runPayroll()).toMatchObject({
      id,
      commissionVnd: 45_000,
      deductionVnd: 840_000,
      netVnd: 7_205_000,
    });
  });

  test('leaves a published payslip unchanged', async () => {
    const publishedPayslip = await runAndPublish();
    await spa.completeVisit();
    expect(await runPayroll()).toEqual(publishedPayslip);
  });

  test('leaves a payslip entered by hand unchanged', async () => {
    const manualPayslip = await createDraftPayslip(spa);
    expect(await runPayroll()).toEqual(manualPayslip);
  });

  test('the payroll names the drafts that a run would change', async () => {
    const { id } = await runPayroll();
    await spa.completeVisit();
    expect((await spa.partner.call('getPayroll', buildPeriod())).outdatedPayslipIds).toEqual([id]);
  });
});

describe('commission', () => {
  test('is totalled by service', async () => {
    await spa.completeVisit(spa.customer, { time: '10:00' });
    await spa.completeVisit(spa.customer, { time: '11:00' });
    const { id } = await runAndPublish();
    expect((await spa.therapist.call('getPayslip', { id })).commissionTotals).toMatchObject([
      { serviceName: 'Điều trị mụn', sourceCount: 2, unitVnd: 45_000, amountVnd: 90_000 },
    ]);
  });

  test('lists the appointments behind it', async () => {
    const visit = await spa.completeVisit();
    const { id } = await runAndPublish();
    expect((await spa.therapist.call('listPayslipCommissions', { id })).items).toMatchObject([
      { sourceId: visit.id, baseVnd: 450_000, percent: 10, amountVnd: 45_000 },
    ]);
  });

  test('includes counter sales', async () => {
    await spa.partner.call('updateEmployee', { id: spa.receptionist.id, productCommissionPct: 5 });
    const { product } = await createStockedShop(spa);
    await payBill(spa, { lines: [{ productId: product.id, qty: 2 }], cashVnd: 400_000 });
    const { id } = await runPayroll(MARCH, spa.receptionist);
    expect((await spa.partner.call('getPayslip', { id })).commissionTotals).toMatchObject([
      { serviceId: null, sourceCount: 1, amountVnd: 20_000 },
    ]);
  });

  test('is not earned on counter sales by a former employee who is now a partner', async () => {
    const { id, phone } = spa.receptionist;
    await spa.partner.call('updateEmployee', { id, productCommissionPct: 5 });
    await spa.partner.call('endEmployment', { id });
    await spa.admin.call('createRoleAssignment', { phone, role: 'partner', branchId: spa.branchId });
    const { product } = await createStockedShop(spa);
    await payBill(spa, { lines: [{ productId: product.id, qty: 2 }], cashVnd: 400_000 });
    expect((await runPayroll(MARCH, spa.receptionist)).commissionVnd).toBe(0);
  });

  test('earned after publishing goes on the next draft only', async () => {
    await runAndPublish();
    await spa.completeVisit();
    expect((await runPayroll(APRIL)).commissionVnd).toBe(45_000);
    expect((await runPayroll('2027-05')).commissionVnd).toBe(0);
  });

  test('refunded after publishing is taken back on the next draft', async () => {
    const visit = await spa.completeVisit();
    await runAndPublish();
    await reduceCharge(spa, visit.id, 150_000);
    expect(await runPayroll(APRIL)).toMatchObject({ commissionVnd: -30_000, netVnd: 7_970_000 });
  });

  test('is taken back at the rate that it was earned at', async () => {
    const visit = await spa.completeVisit();
    await spa.partner.call('updateEmployee', { id: spa.therapist.id, serviceCommissionPct: 20 });
    await reduceCharge(spa, visit.id, 0);
    expect((await runPayroll()).commissionVnd).toBe(0);
  });

  test('stays in its own month when a later month is drafted first', async () => {
    await spa.completeVisit();
    expect((await runPayroll(APRIL)).commissionVnd).toBe(0);
    expect((await runPayroll(MARCH)).commissionVnd).toBe(45_000);
  });

  test('entered by hand is not paid again by the next run', async () => {
    await spa.completeVisit();
    await createPublishedPayslip(spa, { commissionVnd: 50_000 });
    expect((await runPayroll(APRIL)).commissionVnd).toBe(0);
  });

  test('left off a payslip entered by hand goes on the next draft', async () => {
    await spa.completeVisit();
    await createPublishedPayslip(spa, { commissionVnd: 0 });
    expect((await runPayroll(APRIL)).commissionVnd).toBe(45_000);
  });

  test('returns to a draft that was deleted and drafted again', async () => {
    await spa.completeVisit();
    await spa.partner.call('deletePayslip', { id: (await runPayroll()).id });
    expect((await runPayroll()).commissionVnd).toBe(45_000);
  });
});

describe('publishing all', () => {
  test('posts one expense per payslip, including one published before', async () => {
    await runAndPublish();
    await spa.partner.call('publishPayroll', buildPeriod());
    expect(await listPostings(spa, 'payroll')).toEqual([
      ['2027-03-01', 8_000_000],
      ['2027-03-01', 8_000_000],
    ]);
  });

  test('is refused while a refund makes one net pay negative', async () => {
    await spa.partner.call('updateEmployee', { id: spa.therapist.id, baseSalaryVnd: 0 });
    const visit = await spa.completeVisit();
    await runAndPublish();
    await reduceCharge(spa, visit.id, 0);
    await runPayroll(APRIL);
    const reply = await spa.partner.send('publishPayroll', buildPeriod(APRIL));
    expect(reply.body).toMatchObject({ code: 'negative_net_pay', employeeName: 'Lê Bảo Trâm' });
  });
});
