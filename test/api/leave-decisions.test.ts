import { beforeEach, describe, expect, test } from 'vitest';
import { toInstant } from '@/contract/rules/time';
import { countOutcomes } from '@/test/support/api-client';
import { createStaffedBranch, type StaffedBranch } from '@/test/support/branch';
import { createApprovedLeave, requestLeave } from '@/test/support/leave';
import { setUpServer } from '@/test/support/suite-server';
import { TOMORROW } from '@/test/support/test-server';

const server = setUpServer();
let spa: StaffedBranch;
let id: string;
beforeEach(async () => {
  spa = await createStaffedBranch(server);
  ({ id } = await requestLeave(spa.therapist));
});

const setStatus = (user, status, note?) => user.send('setLeaveRequestStatus', { id, status, note });
const listInbox = async (user) => (await user.call('listNotifications')).items;
const grantPartnerRole = ({ phone }) =>
  spa.admin.call('createRoleAssignment', { phone, role: 'partner', branchId: spa.branchId });

describe('notifications', () => {
  test('a new request notifies the partner', async () => {
    expect(await listInbox(spa.partner)).toMatchObject([
      { kind: 'leave_approval', refId: id, body: 'Annual leave · 02/03/2027 · Lê Bảo Trâm' },
    ]);
  });

  test("the only partner's own request notifies head office", async () => {
    const { roles } = await spa.partner.call('getProfile');
    await spa.admin.call('deleteRoleAssignment', { id: roles[1].id });
    await grantPartnerRole(spa.receptionist);
    const request = await requestLeave(spa.receptionist);
    expect(await listInbox(spa.admin)).toMatchObject([{ kind: 'leave_approval', refId: request.id }]);
  });

  test('approving twice notifies the employee once', async () => {
    const replies = await Promise.all([setStatus(spa.partner, 'approved'), setStatus(spa.admin, 'approved')]);
    expect(countOutcomes(replies)).toEqual({ 200: 2 });
    expect(await listInbox(spa.therapist)).toMatchObject([
      { kind: 'leave', refId: id, title: 'Leave approved' },
    ]);
  });

  test('a rejection tells the employee its reason', async () => {
    await setStatus(spa.partner, 'rejected', 'Thiếu người');
    expect(await listInbox(spa.therapist)).toMatchObject([
      { title: 'Leave rejected', body: 'Annual leave · 02/03/2027 · Thiếu người' },
    ]);
  });
});

describe('deciding', () => {
  test('an approval records who decided and when', async () => {
    expect((await setStatus(spa.partner, 'approved')).body).toMatchObject({
      status: 'approved',
      decidedBy: spa.partner.id,
      decidedAt: '2027-03-01T01:00:00.000Z',
    });
  });

  test.each([
    ['approved', 11],
    ['rejected', 12],
  ])('a one-day request that is %s leaves a balance of %d', async (status, expectedDays) => {
    await setStatus(spa.partner, status);
    expect(await spa.therapist.call('getMyLeaveBalance')).toMatchObject({
      balance: expectedDays,
      remaining: expectedDays,
    });
  });

  test('an employee who is also the partner cannot approve their own request', async () => {
    await grantPartnerRole(spa.therapist);
    expect((await setStatus(spa.therapist, 'approved')).status).toBe(403);
  });

  test("a receptionist cannot approve a colleague's request", async () => {
    expect((await setStatus(spa.receptionist, 'approved')).status).toBe(404);
  });

  test('of a concurrent approval and withdrawal, one succeeds', async () => {
    const replies = await Promise.all([
      setStatus(spa.partner, 'approved'),
      setStatus(spa.therapist, 'withdrawn'),
    ]);
    expect(countOutcomes(replies)).toEqual({ 200: 1, invalid_transition: 1 });
    expect(await server.findLedgerMismatches()).toEqual([]);
  });
});

describe('withdrawing approved leave', () => {
  beforeEach(async () => {
    await setStatus(spa.partner, 'approved');
  });

  test('the partner can before it begins', async () => {
    expect((await setStatus(spa.partner, 'withdrawn')).body.status).toBe('withdrawn');
  });

  test('the partner cannot once it has begun', async () => {
    await server.setTime(toInstant(TOMORROW));
    expect((await setStatus(spa.partner, 'withdrawn')).body.code).toBe('invalid_transition');
  });

  test('the employee cannot', async () => {
    expect((await setStatus(spa.therapist, 'withdrawn')).body.code).toBe('invalid_transition');
  });
});

describe('the impact of a request', () => {
  const getImpact = () => spa.partner.call('getLeaveImpact', { id });

  test('lists the colleagues who are away or have asked to be', async () => {
    await createApprovedLeave(spa, spa.therapists[1], { endDate: '2027-03-03' });
    await requestLeave(spa.receptionist);
    await requestLeave(spa.receptionist, { startDate: '2027-03-03' });
    expect((await getImpact()).absentColleagues).toMatchObject([
      { name: 'Phan Hồng Ngọc', reason: 'leave', startDate: TOMORROW, endDate: '2027-03-03' },
      { name: 'Vũ Thanh Lan', reason: 'pending_leave', startDate: TOMORROW, endDate: TOMORROW },
    ]);
  });

  test('tells which appointments a colleague can take', async () => {
    const therapistId = spa.therapist.id;
    const withAnyTherapist = await spa.customer.call('createAppointment', spa.buildBooking());
    const withChosenTherapist = await spa.customer.call(
      'createAppointment',
      spa.buildBooking({ time: '15:00', therapistId }),
    );
    await spa.customer.call('createAppointment', spa.buildBooking({ date: '2027-03-03', therapistId }));
    expect((await getImpact()).appointments).toMatchObject([
      { id: withAnyTherapist.id, hasSubstitute: true },
      { id: withChosenTherapist.id, hasSubstitute: false },
    ]);
  });
});
