import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { countOutcomes } from '@/test/support/api-client';
import { createStaffedBranch, type StaffedBranch } from '@/test/support/branch';
import { buildLeaveRequest, createApprovedLeave, requestLeave } from '@/test/support/leave';
import { setUpServer } from '@/test/support/suite-server';
import { TODAY } from '@/test/support/test-server';

const server = setUpServer();
let spa: StaffedBranch;
beforeEach(async () => {
  spa = await createStaffedBranch(server, { therapistCount: 1 });
});

const sendRequest = (fields = {}) => spa.therapist.send('createLeaveRequest', buildLeaveRequest(fields));
const getBalance = (year = 2027) => spa.therapist.call('getMyLeaveBalance', { year });
const setAllowance = (annualLeaveDays) =>
  spa.partner.call('updateEmployee', { id: spa.therapist.id, annualLeaveDays });

describe('the balance', () => {
  test('pending leave lowers what remains but not the balance', async () => {
    await requestLeave(spa.therapist, { endDate: '2027-03-03' });
    expect(await getBalance()).toEqual({
      year: 2027,
      allowance: 12,
      approved: 0,
      pending: 2,
      balance: 12,
      remaining: 10,
    });
  });

  test('a request over the remaining days is refused with what remains', async () => {
    await setAllowance(1.5);
    const reply = await sendRequest({ endDate: '2027-03-03' });
    expect(reply.body).toMatchObject({ status: 409, code: 'not_enough_leave', remaining: 1.5 });
  });

  test('with 3 days left, 3 of 4 concurrent one-day requests are accepted', async () => {
    await setAllowance(3);
    const dates = ['2027-03-02', '2027-03-03', '2027-03-04', '2027-03-05'];
    const replies = await Promise.all(dates.map((startDate) => sendRequest({ startDate })));
    expect(countOutcomes(replies)).toEqual({ 201: 3, not_enough_leave: 1 });
  });

  test.each(['sick', 'unpaid'])('%s leave does not use the allowance', async (type) => {
    await setAllowance(0);
    await requestLeave(spa.therapist, { type });
    expect((await getBalance()).pending).toBe(0);
  });

  test('each day is charged to its own year', async () => {
    const request = await requestLeave(spa.therapist, { startDate: '2027-12-30', endDate: '2028-01-04' });
    expect(request.days).toBe(5);
    expect((await getBalance(2027)).pending).toBe(2);
    expect((await getBalance(2028)).pending).toBe(3);
  });

  test("a request across New Year must also fit the second year's allowance", async () => {
    await setAllowance(2);
    const reply = await sendRequest({ startDate: '2027-12-30', endDate: '2028-01-04' });
    expect(reply.body).toMatchObject({ code: 'not_enough_leave', year: 2028, remaining: 2 });
  });
});

describe('the dates', () => {
  test('a half day on a Saturday costs 0.5', async () => {
    expect((await sendRequest({ startDate: '2027-03-06', halfDay: true })).body.days).toBe(0.5);
  });

  test('a half day on a Sunday is refused', async () => {
    expect((await sendRequest({ startDate: '2027-03-07', halfDay: true })).body.code).toBe('no_working_days');
  });

  test.each([
    ['half_day_spans_dates', { startDate: '2027-03-01', endDate: '2027-03-03', halfDay: true }],
    ['end_before_start', { startDate: '2027-03-03', endDate: '2027-03-02' }],
    ['longer_than_year', { startDate: '2027-03-02', endDate: '2028-03-02' }],
  ])('an invalid period is refused with %s', async (code, fields) => {
    expect((await sendRequest(fields)).body.issues).toEqual([{ field: 'endDate', code }]);
  });

  test("a server in Vietnam's zone returns the start date as it was sent", async () => {
    vi.stubEnv('TZ', 'Asia/Ho_Chi_Minh');
    onTestFinished(() => void vi.unstubAllEnvs());
    expect((await sendRequest({ startDate: TODAY })).body.startDate).toBe('2027-03-01');
  });

  test('annual leave cannot start in the past', async () => {
    expect((await sendRequest({ startDate: '2027-02-27' })).body.code).toBe('leave_in_past');
  });

  test('sick leave can start 3 days back', async () => {
    expect((await sendRequest({ type: 'sick', startDate: '2027-02-26' })).status).toBe(201);
  });

  test('sick leave cannot start 4 days back', async () => {
    expect((await sendRequest({ type: 'sick', startDate: '2027-02-25' })).body.code).toBe('leave_in_past');
  });

  test('a request cannot overlap an active one of any type', async () => {
    await requestLeave(spa.therapist, { type: 'unpaid', endDate: '2027-03-04' });
    expect((await sendRequest({ startDate: '2027-03-04', halfDay: true })).body.code).toBe('leave_overlaps');
  });

  test('a morning and an afternoon of one date do not overlap', async () => {
    await requestLeave(spa.therapist, { halfDay: true });
    expect((await sendRequest({ halfDay: true, halfDayPart: 'afternoon' })).status).toBe(201);
  });

  test('the dates of a withdrawn request can be requested again', async () => {
    const { id } = await requestLeave(spa.therapist);
    await spa.therapist.call('setLeaveRequestStatus', { id, status: 'withdrawn' });
    expect((await sendRequest()).status).toBe(201);
  });
});

describe('holidays', () => {
  const LEAVE_PERIOD = { startDate: '2027-04-29', endDate: '2027-05-03' };
  const HOLIDAYS = { name: 'Lễ 30/4 và 1/5', startDate: '2027-04-30', endDate: '2027-05-01' };

  beforeEach(async () => {
    await server.database.pool.query('delete from holidays');
  });

  test('29 April to 3 May costs 4 days with none listed', async () => {
    expect((await sendRequest(LEAVE_PERIOD)).body.days).toBe(4);
  });

  test('29 April to 3 May costs 2 days with 30 April and 1 May listed', async () => {
    await spa.admin.call('createHolidays', HOLIDAYS);
    expect((await sendRequest(LEAVE_PERIOD)).body.days).toBe(2);
  });

  test('a holiday listed after the approval gives its day back', async () => {
    await createApprovedLeave(spa, spa.therapist, LEAVE_PERIOD);
    await spa.admin.call('createHolidays', HOLIDAYS);
    expect((await getBalance()).approved).toBe(2);
  });

  test('a deleted holiday is charged again', async () => {
    const holidays = await spa.admin.call('createHolidays', HOLIDAYS);
    await requestLeave(spa.therapist, LEAVE_PERIOD);
    await spa.admin.call('deleteHoliday', { id: holidays.items[0].id });
    expect((await getBalance()).pending).toBe(3);
  });

  test('leave that falls wholly on a new holiday costs nothing', async () => {
    await requestLeave(spa.therapist, { startDate: '2027-04-30' });
    await spa.admin.call('createHolidays', HOLIDAYS);
    expect((await getBalance()).remaining).toBe(12);
  });
});

test('an employee role without an employment cannot request leave', async () => {
  const { customer, branchId } = spa;
  await spa.partner.call('createRoleAssignment', { phone: customer.phone, role: 'employee', branchId });
  expect((await customer.send('createLeaveRequest', buildLeaveRequest())).body.code).toBe('no_employment');
});
