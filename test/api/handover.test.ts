import { beforeEach, describe, expect, test } from 'vitest';
import { lockBranchCalendar } from '@/server/modules/booking/calendar';
import { createStaffedBranch, type StaffedBranch } from '@/test/support/branch';
import { countStatements } from '@/test/support/count-statements';
import { createApprovedLeave, requestLeave } from '@/test/support/leave';
import { setUpServer } from '@/test/support/suite-server';
import { TOMORROW } from '@/test/support/test-server';

const PERIOD = { startDate: TOMORROW, endDate: TOMORROW };

const server = setUpServer();
let spa: StaffedBranch;
beforeEach(async () => {
  spa = await createStaffedBranch(server);
});

/** The first booking of a day goes to `spa.therapist`. */
const bookAnyTherapist = (fields = {}) => spa.customer.call('createAppointment', spa.buildBooking(fields));
const bookTherapist = (therapist, fields = {}) => bookAnyTherapist({ therapistId: therapist.id, ...fields });
const reloadAppointment = ({ id }) => spa.customer.call('getAppointment', { id });
const listHandoverIds = async () => (await spa.partner.call('listHandovers')).items.map(({ id }) => id);

const markOffSick = ({ id }) =>
  spa.receptionist.call('createAbsence', { employeeId: id, reason: 'sick', ...PERIOD });
const closeBranch = (branchId) => spa.admin.call('createClosure', { branchId, name: 'Tết', ...PERIOD });
const updateBranch = (fields) => spa.admin.call('updateBranch', { id: spa.branchId, ...fields });
const updateTherapist = (fields) => spa.admin.call('updateEmployee', { id: spa.therapist.id, ...fields });
const updateRota = (fields) =>
  spa.partner.call('updateRota', { id: spa.therapist.id, workingDays: null, serviceIds: null, ...fields });

async function listCustomerSms() {
  await server.runSweeps();
  await server.runJobs();
  return server.smsMessages.filter(({ to }) => to === spa.customer.phone).map(({ text }) => text);
}

const THERAPIST_CHANGES = {
  'approved leave': () => createApprovedLeave(spa, spa.therapist),
  'a sick day': () => markOffSick(spa.therapist),
  'shorter weekly hours': () =>
    updateRota({ workingDays: [{ weekday: 2, startTime: '10:30', endTime: '18:00', break: null }] }),
  'a service taken off the rota': async () => updateRota({ serviceIds: [(await spa.createService()).id] }),
  'a change of job': () => updateTherapist({ job: 'receptionist' }),
  'a transfer to another branch': async () =>
    updateTherapist({ branchId: (await createStaffedBranch(server)).branchId }),
  'an ended employment': () => spa.partner.call('endEmployment', { id: spa.therapist.id }),
  'a removed employee role': async () =>
    spa.partner.call('deleteRoleAssignment', { id: (await spa.therapist.call('getProfile')).roles[1].id }),
};

describe.each(Object.entries(THERAPIST_CHANGES))('%s', (_name, applyChange) => {
  test('passes an "any therapist" appointment to a free colleague', async () => {
    const appointment = await bookAnyTherapist();
    expect(appointment.therapistId).toBe(spa.therapist.id);
    await applyChange();
    expect(await reloadAppointment(appointment)).toMatchObject({
      therapistId: spa.therapists[1].id,
      needsHandover: false,
    });
  });

  test('lists an appointment with that therapist for the desk', async () => {
    const appointment = await bookTherapist(spa.therapist);
    await applyChange();
    expect(await listHandoverIds()).toEqual([appointment.id]);
  });
});

const BRANCH_CHANGES = {
  'shorter branch hours': () => updateBranch({ openTime: '10:30' }),
  'a deactivated branch': () => updateBranch({ active: false }),
  'a closure of the branch': () => closeBranch(spa.branchId),
};

test.each(Object.entries(BRANCH_CHANGES))(
  '%s: the appointment is listed for the desk',
  async (_name, applyChange) => {
    const appointment = await bookAnyTherapist();
    await applyChange();
    expect(await listHandoverIds()).toEqual([appointment.id]);
  },
);

test('an "any therapist" appointment is listed when no colleague is free', async () => {
  const appointment = await bookAnyTherapist();
  await bookTherapist(spa.therapists[1], { time: '10:30' });
  await markOffSick(spa.therapist);
  expect(await listHandoverIds()).toEqual([appointment.id]);
});

test('an afternoon of leave affects only the appointments that end after 13:00', async () => {
  await bookTherapist(spa.therapist, { time: '11:30' });
  const overlappingAppointment = await bookTherapist(spa.therapist, { time: '12:30' });
  await createApprovedLeave(spa, spa.therapist, { halfDay: true, halfDayPart: 'afternoon' });
  expect(await listHandoverIds()).toEqual([overlappingAppointment.id]);
});

test('each booking that races an approval is refused or listed', async () => {
  const { id } = await requestLeave(spa.therapist);
  const times = ['09:00', '10:00', '11:00', '12:00', '13:00', '14:00', '15:00', '16:00'];
  const customers = await Promise.all(times.map(() => server.createUser()));

  const [, ...replies] = await Promise.all([
    spa.partner.call('setLeaveRequestStatus', { id, status: 'approved' }),
    ...customers.map((customer, index) =>
      customer.send(
        'createAppointment',
        spa.buildBooking({ time: times[index], therapistId: spa.therapist.id }),
      ),
    ),
  ]);

  const bookedIds = replies.filter(({ body }) => body.code !== 'slot_taken').map(({ body }) => body.id);
  expect(await listHandoverIds()).toEqual(bookedIds);
});

describe('who is told', () => {
  test('marking someone off sick answers with the counts', async () => {
    await bookAnyTherapist();
    await bookTherapist(spa.therapist, { time: '15:00' });
    expect(await markOffSick(spa.therapist)).toMatchObject({ reassignedCount: 1, flaggedCount: 1 });
  });

  test('the desk gets one notification for a change', async () => {
    await bookTherapist(spa.therapist);
    await bookTherapist(spa.therapist, { time: '15:00' });
    await markOffSick(spa.therapist);
    expect((await spa.receptionist.call('listNotifications')).items).toMatchObject([
      { kind: 'handover', title: '2 appointments need rearranging' },
    ]);
  });

  test('the customer of a listed appointment gets an SMS', async () => {
    await bookTherapist(spa.therapist);
    await markOffSick(spa.therapist);
    expect(await listCustomerSms()).toEqual([expect.stringContaining('Appointment needs rearranging')]);
  });

  test('the customer of a reassigned appointment gets an SMS', async () => {
    await bookAnyTherapist();
    await markOffSick(spa.therapist);
    expect(await listCustomerSms()).toEqual([expect.stringContaining('Appointment has a new therapist')]);
  });

  test('the customer gets an SMS when the appointment goes ahead after all', async () => {
    await bookTherapist(spa.therapist);
    const { id } = await markOffSick(spa.therapist);
    await spa.receptionist.call('deleteAbsence', { id });
    expect((await listCustomerSms()).at(-1)).toContain('Appointment goes ahead as booked');
  });
});

describe('giving time back', () => {
  const REVERSIBLE_CHANGES = [
    {
      name: 'withdrawn leave',
      applyChange: () => createApprovedLeave(spa, spa.therapist),
      revertChange: ({ id }) => spa.partner.call('setLeaveRequestStatus', { id, status: 'withdrawn' }),
    },
    {
      name: 'a removed sick day',
      applyChange: () => markOffSick(spa.therapist),
      revertChange: ({ id }) => spa.receptionist.call('deleteAbsence', { id }),
    },
    {
      name: 'a removed closure',
      applyChange: () => closeBranch(spa.branchId),
      revertChange: ({ id }) => spa.partner.call('deleteClosure', { id }),
    },
    {
      name: 'a restored rota',
      applyChange: () => updateRota({ workingDays: [] }),
      revertChange: () => updateRota({}),
    },
    {
      name: 'a reactivated branch',
      applyChange: () => updateBranch({ active: false }),
      revertChange: () => updateBranch({ active: true }),
    },
    {
      name: 'a rehired therapist',
      applyChange: () => spa.partner.call('endEmployment', { id: spa.therapist.id }),
      revertChange: (employee) => spa.partner.call('createEmployee', employee),
    },
  ];

  test.each(REVERSIBLE_CHANGES)('$name clears the list', async ({ applyChange, revertChange }) => {
    await bookTherapist(spa.therapist);
    await revertChange(await applyChange());
    expect(await listHandoverIds()).toEqual([]);
  });

  test('a colleague who returns takes a listed "any therapist" appointment', async () => {
    const appointment = await bookAnyTherapist();
    const { id } = await markOffSick(spa.therapists[1]);
    await markOffSick(spa.therapist);
    await spa.receptionist.call('deleteAbsence', { id });
    expect(await reloadAppointment(appointment)).toMatchObject({
      therapistId: spa.therapists[1].id,
      needsHandover: false,
    });
  });
});

describe('the cost of a handover', () => {
  test('does not grow with the appointments that stay as they are', async () => {
    await bookAnyTherapist();
    const statementCount = await countStatements(() => updateBranch({ closeTime: '20:00' }));
    await bookAnyTherapist({ date: '2027-03-03' });
    await bookAnyTherapist({ date: '2027-03-04' });
    expect(await countStatements(() => updateBranch({ closeTime: '19:00' }))).toBe(statementCount);
  });

  test.each([
    ['renaming a branch', () => updateBranch({ name: 'Senlam Quận 1', openTime: '09:00' })],
    ['a raise', () => updateTherapist({ baseSalaryVnd: 9_000_000, job: 'therapist' })],
  ])("is not paid by %s, which needs no lock on the branch's calendar", async (_, applyChange) => {
    await server.database.runTransaction(async (tx) => {
      await lockBranchCalendar(tx, spa.branchId);
      await expect(applyChange()).resolves.toBeDefined();
    });
  });
});

test('a new therapist takes only one of two flagged appointments at the same time', async () => {
  await bookAnyTherapist();
  await bookAnyTherapist({ serviceId: (await spa.createService()).id });
  for (const therapist of spa.therapists) await markOffSick(therapist);
  await spa.hireEmployee();
  expect(await listHandoverIds()).toHaveLength(1);
});

test('a shorter service list flags only the appointments of the services taken off', async () => {
  const keptService = await spa.createService();
  await bookTherapist(spa.therapist, { serviceId: keptService.id });
  const { id } = await bookTherapist(spa.therapist, { time: '14:00' });
  await updateRota({ serviceIds: [keptService.id] });
  expect(await listHandoverIds()).toEqual([id]);
});
