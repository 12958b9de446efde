import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { toInstant } from '@/contract/rules/time';
import { countOutcomes } from '@/test/support/api-client';
import { createStaffedBranch } from '@/test/support/branch';
import { createCourse } from '@/test/support/courses';
import { buildEntry } from '@/test/support/finance';
import { listInbox } from '@/test/support/notifications';
import {
  createDraftPayslip,
  createPublishedPayslip,
  listPostings,
  reduceCharge,
} from '@/test/support/payroll';
import { setUpServer } from '@/test/support/suite-server';
import { payVisit } from '@/test/support/till';

const server = setUpServer();

let spa, period;
beforeEach(async () => {
  spa = await createStaffedBranch(server, { therapistCount: 1 });
  period = { branchId: spa.branchId, month: '2027-03' };
  await spa.admin.call('setRoyaltyRate', { branchId: spa.branchId, fromMonth: '2027-01', percent: 6 });
});
afterEach(async () => expect(await server.findLedgerMismatches()).toEqual([]));

const advanceToApril = () => server.setTime(toInstant('2027-04-02', '09:00'));
const recordIncome = (amountVnd) =>
  spa.partner.send('createFinanceEntry', buildEntry(spa, { kind: 'income', category: 'other', amountVnd }));

async function closeMarch() {
  await advanceToApril();
  return spa.partner.call('closeMonth', period);
}

describe('the checklist', () => {
  const getChecklist = async () => (await spa.partner.call('getMonthClose', period)).checklist;

  test("counts only the month's unfinished appointments", async () => {
    await spa.customer.call('createAppointment', spa.buildBooking({ date: '2027-03-31', time: '20:00' }));
    await spa.customer.call('createAppointment', spa.buildBooking({ date: '2027-04-01' }));
    expect((await getChecklist()).unfinishedAppointmentCount).toBe(1);
  });

  test('counts a completed visit without a bill as unpaid', async () => {
    await spa.completeVisit();
    expect((await getChecklist()).unpaidAppointmentCount).toBe(1);
  });

  test('lists a day that has a bill and no cash close', async () => {
    await payVisit(spa);
    expect((await getChecklist()).unclosedDates).toEqual(['2027-03-01']);
  });

  test('counts a draft and an employee without a payslip as unpublished', async () => {
    await createDraftPayslip(spa);
    expect((await getChecklist()).unpublishedPayslipCount).toBe(2);
  });
});

describe('closing', () => {
  test('the statement has the income, expenses, payroll, royalty and profit', async () => {
    await recordIncome(100_000_000);
    await spa.partner.call('createFinanceEntry', buildEntry(spa, { amountVnd: 30_000_000 }));
    await createPublishedPayslip(spa);
    expect(await closeMarch()).toMatchObject({
      incomeVnd: 100_000_000,
      payrollVnd: 9_160_000,
      royaltyVnd: 6_000_000,
      expenseVnd: 45_160_000,
      profitVnd: 54_840_000,
    });
  });

  test('the royalty is charged on income net of refunds', async () => {
    const visit = await spa.completeVisit();
    await reduceCharge(spa, visit.id, 300_000);
    expect((await closeMarch()).royaltyVnd).toBe(18_000);
  });

  test('two closes together post the royalty once, dated in the month', async () => {
    await recordIncome(100_000_000);
    await advanceToApril();
    const replies = await Promise.all([1, 2].map(() => spa.partner.send('closeMonth', period)));
    expect(countOutcomes(replies)).toEqual({ 201: 1, month_closed: 1 });
    expect(await listPostings(spa, 'royalty')).toEqual([['2027-03-31', 6_000_000]]);
  });

  test('an entry sent together with the close is either on the statement or refused', async () => {
    await advanceToApril();
    const pendingReplies = Array.from({ length: 8 }, () => recordIncome(1_000_000));
    const statement = await spa.partner.call('closeMonth', period);
    const acceptedCount = countOutcomes(await Promise.all(pendingReplies))[201] ?? 0;
    expect(statement.incomeVnd).toBe(acceptedCount * 1_000_000);
  });

  test('a month that has not ended is refused', async () => {
    await server.setTime(toInstant('2027-03-31', '23:59'));
    expect((await spa.partner.send('closeMonth', period)).body.code).toBe('month_not_ended');
  });

  test('the investor is notified', async () => {
    const { id } = await closeMarch();
    expect(await listInbox(spa.investor)).toMatchObject([{ kind: 'statement', refId: id }]);
  });
});

describe('a course visit served by another branch', () => {
  let servingSpa, servingPeriod;
  beforeEach(async () => {
    servingSpa = await createStaffedBranch(server, { name: 'Senlam Hoàn Kiếm' });
    servingPeriod = { ...period, branchId: servingSpa.branchId };
    await servingSpa.completeVisit(spa.customer, {
      courseId: await createCourse(spa),
      serviceId: spa.service.id,
    });
    await advanceToApril();
  });

  test('is owed by the selling branch, which also owes the unused visits', async () => {
    expect(await spa.partner.call('closeMonth', period)).toMatchObject({
      courseBalanceVnd: -333_333,
      coursesOwedVnd: 666_667,
    });
  });

  test('is owed to the serving branch', async () => {
    expect((await servingSpa.partner.call('closeMonth', servingPeriod)).courseBalanceVnd).toBe(333_333);
  });

  test('is listed as payable at the selling branch', async () => {
    expect((await spa.partner.call('listInterBranchVisits', period)).items).toMatchObject([
      { isReceivable: false, otherBranchName: 'Senlam Hoàn Kiếm', amountVnd: 333_333 },
    ]);
  });

  test('is listed as receivable at the serving branch', async () => {
    expect((await servingSpa.partner.call('listInterBranchVisits', servingPeriod)).items).toMatchObject([
      { isReceivable: true, otherBranchName: 'Senlam Bến Thành', amountVnd: 333_333 },
    ]);
  });
});

describe('after the close', () => {
  test('a hand-made entry for the month is refused', async () => {
    await closeMarch();
    expect((await recordIncome(1_000_000)).body.code).toBe('month_closed');
  });

  test("the month's payslip is expensed in the current month", async () => {
    await closeMarch();
    await createPublishedPayslip(spa);
    expect(await listPostings(spa, 'payroll')).toEqual([['2027-04-02', 9_160_000]]);
  });

  test('a corrected payslip is reversed in the current month', async () => {
    const { id } = await createPublishedPayslip(spa);
    await closeMarch();
    await spa.partner.call('reopenPayslip', { id, reason: 'Thiếu tăng ca' });
    expect((await listPostings(spa, 'payroll'))[0]).toEqual(['2027-04-02', -9_160_000]);
  });

  test('a new rate leaves the statement unchanged', async () => {
    await recordIncome(100_000_000);
    const statement = await closeMarch();
    await spa.admin.call('setRoyaltyRate', { branchId: spa.branchId, fromMonth: '2027-03', percent: 10 });
    expect(await spa.partner.call('getStatement', { id: statement.id })).toEqual(statement);
  });
});

describe('reopening', () => {
  let id;
  beforeEach(async () => {
    await recordIncome(100_000_000);
    ({ id } = await closeMarch());
    await spa.admin.call('setRoyaltyReceived', { id, isReceived: true });
    await spa.admin.call('reopenMonth', { id, reason: 'Thiếu hóa đơn' });
  });

  test('reverses the royalty once, in its own month', async () => {
    await spa.admin.call('reopenMonth', { id, reason: 'Thiếu hóa đơn' });
    expect(await listPostings(spa, 'royalty')).toEqual([
      ['2027-03-31', -6_000_000],
      ['2027-03-31', 6_000_000],
    ]);
  });

  test('shows the partner its reason', async () => {
    expect(await spa.partner.call('getMonthClose', period)).toMatchObject({
      status: 'open',
      reopenReason: 'Thiếu hóa đơn',
    });
  });

  test("removes the statement from the investor's list", async () => {
    expect((await spa.investor.call('listStatements')).items).toEqual([]);
  });

  test('closing again charges the corrected income and keeps what was received', async () => {
    await recordIncome(10_000_000);
    expect(await closeMarch()).toMatchObject({
      id,
      royaltyVnd: 6_600_000,
      profitVnd: 103_400_000,
      royaltyReceivedVnd: 6_000_000,
    });
  });
});
