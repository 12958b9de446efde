import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { toLocalTime } from '@/contract/rules/time';
import { createStaffedBranch, type StaffedBranch } from '@/test/support/branch';
import { createApprovedLeave } from '@/test/support/leave';
import { setUpServer } from '@/test/support/suite-server';
import { TOMORROW } from '@/test/support/test-server';

const TUESDAY = {
  weekday: 2,
  startTime: '10:00',
  endTime: '14:00',
  break: { startTime: '11:30', endTime: '13:00' },
};

const server = setUpServer();
let spa: StaffedBranch;
beforeEach(async () => {
  spa = await createStaffedBranch(server, { therapistCount: 1 });
});

async function listSlotTimes(date = TOMORROW) {
  const { items } = await spa.customer.call('listSlots', {
    branchId: spa.branchId,
    serviceId: spa.service.id,
    date,
  });
  return items.map((slot) => toLocalTime(slot.startAt));
}

const getRota = () => spa.receptionist.call('getRota', { id: spa.therapist.id });

describe('weekly hours', () => {
  const saveWorkingDays = (workingDays) =>
    spa.receptionist.send('updateRota', { id: spa.therapist.id, workingDays, serviceIds: null });

  test('slots fit within the hours and around the break', async () => {
    await saveWorkingDays([TUESDAY]);
    expect(await listSlotTimes()).toEqual(['10:00', '10:30', '13:00']);
  });

  test('a weekday that is not listed has no slots', async () => {
    await saveWorkingDays([TUESDAY]);
    expect(await listSlotTimes('2027-03-03')).toEqual([]);
  });

  test('are read back as they were saved', async () => {
    const workingDays = [TUESDAY, { ...TUESDAY, weekday: 0, break: null }];
    await saveWorkingDays(workingDays);
    expect((await getRota()).workingDays).toEqual(workingDays);
  });

  test.each([
    ['an end before the start', [{ ...TUESDAY, endTime: '09:00', break: null }], 'end_before_start'],
    ['a break outside the hours', [{ ...TUESDAY, endTime: '12:00' }], 'break_outside_hours'],
    ['a repeated weekday', [TUESDAY, TUESDAY], 'invalid'],
  ])('%s is refused', async (_name, workingDays, code) => {
    expect((await saveWorkingDays(workingDays)).body.issues).toMatchObject([{ code }]);
  });
});

describe('absences', () => {
  const markOffSick = (date) =>
    spa.receptionist.send('createAbsence', {
      employeeId: spa.therapist.id,
      reason: 'sick',
      startDate: date,
      endDate: date,
    });

  test('a sick day removes the slots of a Sunday too', async () => {
    await markOffSick('2027-03-07');
    expect(await listSlotTimes('2027-03-07')).toEqual([]);
  });

  test('a sick day is listed on the rota', async () => {
    await markOffSick(TOMORROW);
    expect((await getRota()).absences).toMatchObject([
      { reason: 'sick', startDate: TOMORROW, endDate: TOMORROW },
    ]);
  });

  test('a sick day cannot be recorded twice', async () => {
    await markOffSick(TOMORROW);
    expect((await markOffSick(TOMORROW)).body.code).toBe('absence_overlaps');
  });

  test('a past date is refused', async () => {
    expect((await markOffSick('2027-02-28')).body.issues).toEqual([
      { field: 'endDate', code: 'period_has_ended' },
    ]);
  });

  test('approved leave is not listed on the rota', async () => {
    await createApprovedLeave(spa, spa.therapist);
    expect((await getRota()).absences).toEqual([]);
  });

  test('with one therapist on approved leave and the other busy at 10:00, 10:00 is not offered', async () => {
    const colleague = await spa.hireEmployee({ name: 'Phan Hồng Ngọc' });
    await createApprovedLeave(spa, spa.therapist);
    await spa.customer.call('createAppointment', spa.buildBooking({ therapistId: colleague.id }));
    expect((await listSlotTimes()).slice(0, 2)).toEqual(['09:00', '11:00']);
  });
});

describe('a closure of the chain', () => {
  const CLOSURE = { branchId: null, name: 'Tết', startDate: TOMORROW, endDate: TOMORROW };
  const listHandovers = async () => (await spa.receptionist.call('listHandovers')).items;

  afterEach(async () => {
    await server.database.pool.query('delete from closures');
  });

  test("removes a branch's slots", async () => {
    await spa.admin.call('createClosure', CLOSURE);
    expect(await listSlotTimes()).toEqual([]);
  });

  test("lists a branch's appointments for its desk", async () => {
    const { id } = await spa.customer.call('createAppointment', spa.buildBooking());
    await spa.admin.call('createClosure', CLOSURE);
    await server.runJobs();
    expect(await listHandovers()).toMatchObject([{ id, customerPhone: spa.customer.phone }]);
  });

  test('clears that list once it is removed', async () => {
    await spa.customer.call('createAppointment', spa.buildBooking());
    const { id } = await spa.admin.call('createClosure', CLOSURE);
    await server.runJobs();
    await spa.admin.call('deleteClosure', { id });
    await server.runJobs();
    expect(await listHandovers()).toEqual([]);
  });

  test('cannot be added by a partner', async () => {
    expect((await spa.partner.send('createClosure', CLOSURE)).status).toBe(403);
  });

  test('cannot be removed by a partner', async () => {
    const { id } = await spa.admin.call('createClosure', CLOSURE);
    expect((await spa.partner.send('deleteClosure', { id })).status).toBe(403);
  });
});
