import { beforeEach, describe, expect, test } from 'vitest';
import { toInstant } from '@/contract/rules/time';
import { createStaffedBranch, type StaffedBranch } from '@/test/support/branch';
import { createApprovedLeave, requestLeave } from '@/test/support/leave';
import { setUpServer } from '@/test/support/suite-server';
import { TODAY, TOMORROW } from '@/test/support/test-server';

const server = setUpServer();
let spa: StaffedBranch;
let id: string;
beforeEach(async () => {
  spa = await createStaffedBranch(server, { therapistCount: 1 });
  ({ id } = spa.therapist);
});

const listNames = async (filter) =>
  (await spa.partner.call('listEmployees', filter)).items.map(({ name }) => name);

test('the staff list is searched without accents', async () => {
  expect(await listNames({ q: 'tram' })).toEqual(['Lê Bảo Trâm']);
});

describe('editing', () => {
  async function listAuditEntriesOfUpdate(changes) {
    await server.advanceMinutes(1);
    await spa.partner.call('updateEmployee', { id, ...changes });
    const { rows } = await server.database.pool.query(
      'select action, before, after from audit_entries where subject_user_id = $1 and at = $2',
      [id, server.getTime()],
    );
    return rows;
  }

  test.each([
    ['baseSalaryVnd', 'salary_changed', 8_000_000, 9_000_000],
    ['serviceCommissionPct', 'commission_changed', 10, 12.5],
    ['productCommissionPct', 'product_commission_changed', 0, 5],
    ['annualLeaveDays', 'leave_allowance_changed', 12, 13.5],
    ['job', 'job_changed', 'therapist', 'receptionist'],
  ])('a change of %s is audited as %s', async (field, action, before, after) => {
    expect(await listAuditEntriesOfUpdate({ [field]: after })).toEqual([{ action, before, after }]);
  });

  test('an unchanged value is not audited', async () => {
    expect(await listAuditEntriesOfUpdate({ baseSalaryVnd: 8_000_000 })).toEqual([]);
  });

  test('a receptionist who becomes a therapist loses the desk at once', async () => {
    await spa.partner.call('updateEmployee', { id: spa.receptionist.id, job: 'therapist' });
    expect((await spa.receptionist.send('listHandovers')).status).toBe(403);
  });

  test('a transfer moves the employee role', async () => {
    const { branchId } = await createStaffedBranch(server);
    await spa.admin.call('updateEmployee', { id, branchId });
    expect((await spa.therapist.call('getProfile')).roles).toMatchObject([
      { role: 'customer' },
      { role: 'employee', branchId },
    ]);
  });

  test("a partner cannot transfer someone to another partner's branch", async () => {
    const { branchId } = await createStaffedBranch(server);
    expect((await spa.partner.send('updateEmployee', { id, branchId })).status).toBe(403);
  });
});

describe('ending an employment', () => {
  const endEmployment = () => spa.partner.call('endEmployment', { id });

  test('stops staff access at once', async () => {
    await endEmployment();
    expect((await spa.therapist.send('listMySchedule')).status).toBe(403);
  });

  test('moves the person to the former staff', async () => {
    await endEmployment();
    expect(await listNames({ status: 'former' })).toEqual(['Lê Bảo Trâm']);
    expect(await listNames({ status: 'current' })).toEqual(['Vũ Thanh Lan']);
  });

  test('keeps their completed appointments', async () => {
    const visit = await spa.completeVisit();
    await endEmployment();
    expect(await spa.partner.call('getAppointment', { id: visit.id })).toMatchObject({
      therapistId: id,
      needsHandover: false,
    });
  });

  test('withdraws the leave that has not begun', async () => {
    await createApprovedLeave(spa, spa.therapist, { startDate: TODAY });
    await createApprovedLeave(spa, spa.therapist, { startDate: TOMORROW });
    await requestLeave(spa.therapist, { startDate: '2027-03-03' });
    await endEmployment();
    expect((await spa.partner.call('listLeaveRequests')).items).toMatchObject([
      { startDate: '2027-03-03', status: 'withdrawn' },
      { startDate: TOMORROW, status: 'withdrawn' },
      { startDate: TODAY, status: 'approved' },
    ]);
  });

  test('a second time keeps the first end date', async () => {
    await endEmployment();
    await server.setTime(toInstant(TOMORROW));
    expect((await endEmployment()).endDate).toBe(TODAY);
  });

  test('makes the record read-only', async () => {
    await endEmployment();
    expect((await spa.partner.send('updateEmployee', { id, title: 'Quản lý' })).body.code).toBe(
      'employment_ended',
    );
  });
});
