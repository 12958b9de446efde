import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { toInstant } from '@/contract/rules/time';
import { lockCourse } from '@/server/modules/courses/queries';
import { importCourses, refundUnusedSessions } from '@/server/modules/courses/sales';
import { selectInterBranchBalance } from '@/server/modules/courses/totals';
import { createStaffedBranch } from '@/test/support/branch';
import { createCourse } from '@/test/support/courses';
import { setUpServer } from '@/test/support/suite-server';

const server = setUpServer();

// Each test starts with 3 visits sold on 1 March for 1,000,000, valid until 1 April, and one of them used.
let spa, courseId;
beforeEach(async () => {
  spa = await createStaffedBranch(server);
  courseId = await createCourse(spa, { validMonths: 1 });
  await spa.completeVisit(spa.customer, { courseId });
});
afterEach(async () => expect(await server.findLedgerMismatches()).toEqual([]));

const getCourse = () => spa.customer.call('getCourse', { id: courseId });
const getTotals = (month) => spa.investor.call('getCourseTotals', { month });
const sendExtension = (expiresOn) =>
  spa.partner.send('extendCourse', { id: courseId, expiresOn, reason: 'Khách đi công tác' });
const refundCourse = () =>
  server.database.runTransaction(async (tx) =>
    refundUnusedSessions(tx, await lockCourse(tx, courseId), spa.partner.id),
  );

async function getIncome(month) {
  const { items } = await spa.partner.call('getFinanceSummary', { from: month, to: month });
  return items[0].incomeVnd;
}

async function runSweepsAt(date, time = '00:00') {
  await server.setTime(toInstant(date, time));
  await server.runSweeps();
}

test('only the used visit is income', async () => {
  expect(await getIncome('2027-03')).toBe(333_333);
});

test('the totals show what was sold, used and is still owed', async () => {
  expect(await getTotals('2027-03')).toMatchObject({
    soldCount: 1,
    soldVnd: 1_000_000,
    usedCount: 1,
    usedVnd: 333_333,
    owedVnd: 666_667,
  });
});

test("a past month's debt ignores later events", async () => {
  await runSweepsAt('2027-04-02');
  expect([(await getTotals('2027-03')).owedVnd, (await getTotals('2027-04')).owedVnd]).toEqual([666_667, 0]);
});

test('the selling branch owes another branch for the visit that it served', async () => {
  const otherSpa = await createStaffedBranch(server);
  await otherSpa.completeVisit(spa.customer, { courseId, serviceId: spa.service.id });
  const getBalance = ({ branchId }) =>
    server.database.getReader().queryRow(selectInterBranchBalance(branchId, '2027-03'));
  expect(await getBalance(spa)).toEqual({ receivableVnd: 0, payableVnd: 333_333 });
  expect(await getBalance(otherSpa)).toEqual({ receivableVnd: 333_333, payableVnd: 0 });
});

test('an imported course owes the value of its unused visits', async () => {
  const course = {
    customerId: spa.customer.id,
    name: 'Triệt lông',
    serviceId: spa.service.id,
    sessions: 10,
    sessionsUsed: 4,
    priceVnd: 5_000_005,
    minGapDays: 0,
    expiresOn: '2027-12-31',
  };
  await server.database.runTransaction((tx) =>
    importCourses(tx, { branchId: spa.branchId, byUserId: spa.partner.id }, [course]),
  );
  expect((await spa.customer.call('listMyCourses')).items[0]).toMatchObject({
    sessionsLeft: 6,
    balanceVnd: 3_000_005,
  });
});

describe('expiry', () => {
  test('waits until the last date has ended', async () => {
    await runSweepsAt('2027-04-01', '23:59');
    expect(await getCourse()).toMatchObject({ status: 'active', sessionsLeft: 2 });
  });

  test('makes the remainder income once, with two sweeps at a time', async () => {
    await server.setTime(toInstant('2027-04-02'));
    await Promise.all([server.runSweeps(), server.runSweeps()]);
    expect(await getIncome('2027-04')).toBe(666_667);
  });

  test('leaves a visit in service to be completed afterwards', async () => {
    const { id } = await spa.customer.call(
      'createAppointment',
      spa.buildBooking({ courseId, date: '2027-04-01' }),
    );
    await runSweepsAt('2027-04-01', '10:00');
    await spa.receptionist.call('setAppointmentStatus', { id, status: 'in_service' });
    await runSweepsAt('2027-04-02');
    await spa.receptionist.call('setAppointmentStatus', { id, status: 'completed' });
    expect(await getTotals('2027-04')).toMatchObject({ usedVnd: 333_333, expiredVnd: 333_334, owedVnd: 0 });
  });
});

describe('an extension', () => {
  test('gives the expired visits back', async () => {
    await runSweepsAt('2027-04-02');
    expect((await sendExtension('2027-05-01')).body).toMatchObject({
      status: 'active',
      sessionsLeft: 2,
      balanceVnd: 666_667,
    });
  });

  test('reverses the income of each expiry', async () => {
    await runSweepsAt('2027-04-02');
    await sendExtension('2027-04-10');
    await runSweepsAt('2027-04-11');
    await sendExtension('2027-05-01');
    expect(await getIncome('2027-04')).toBe(0);
  });

  test('cannot shorten the course', async () => {
    expect((await sendExtension('2027-03-20')).body.issues).toEqual([
      { field: 'expiresOn', code: 'expiry_not_later' },
    ]);
  });

  test('is refused for a refunded course', async () => {
    await refundCourse();
    expect((await sendExtension('2027-05-01')).body.code).toBe('course_used_up');
  });
});

describe('a refund', () => {
  test('closes the unused visits', async () => {
    expect(await refundCourse()).toEqual({ sessions: 2, amountVnd: 666_667 });
    expect(await getCourse()).toMatchObject({ status: 'refunded', sessionsLeft: 0, balanceVnd: 0 });
  });

  test('leaves out a booked visit', async () => {
    await spa.customer.call('createAppointment', spa.buildBooking({ courseId }));
    expect(await refundCourse()).toEqual({ sessions: 1, amountVnd: 333_334 });
  });

  test('is not paid twice', async () => {
    await refundCourse();
    await expect(refundCourse()).rejects.toThrow('course_used_up');
  });

  test('is refused after the last date, even before the sweep', async () => {
    await server.setTime(toInstant('2027-04-02'));
    await expect(refundCourse()).rejects.toThrow('course_expired');
  });
});

test.each([
  ['course balances', 'update courses set balance_vnd = balance_vnd + $2 where id = $1'],
  ['used course visits', 'update appointments set price_vnd = price_vnd + $2 where course_id = $1'],
  ['expired course income', 'update finance_entries set amount_vnd = amount_vnd + $2 where source_id = $1'],
])('verify reports a mismatch in %s', async (checkName, statement) => {
  await runSweepsAt('2027-04-02');
  await server.database.pool.query(statement, [courseId, 1]);
  const mismatches = await server.findLedgerMismatches();
  await server.database.pool.query(statement, [courseId, -1]);
  expect(mismatches).toContainEqual(expect.stringContaining(`Mismatch in ${checkName}`));
});

test.each([
  ['manager', 1_000_000],
  ['investor', 0],
])("a partner's course sales held as %s sum to %d", async (heldAs, expectedVnd) => {
  const month = (await getCourse()).createdAt.slice(0, 7);
  expect((await spa.partner.call('getCourseTotals', { month, heldAs })).soldVnd).toBe(expectedVnd);
});
