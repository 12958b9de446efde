import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { formatDateTime, listDates, toInstant } from '@/contract/rules/time';
import { offerFreedSlots } from '@/server/modules/waitlist/sweeps';
import { createStaffedBranch } from '@/test/support/branch';
import { countStatements } from '@/test/support/count-statements';
import { fillDay } from '@/test/support/full-day';
import { setUpServer } from '@/test/support/suite-server';
import { TODAY, TOMORROW } from '@/test/support/test-server';

const server = setUpServer();

let spa, allDayAppointments, fullDay;
beforeEach(async () => {
  spa = await createStaffedBranch(server, { city: randomUUID() });
  allDayAppointments = await fillDay(spa);
  fullDay = { branchId: spa.branchId, serviceId: spa.service.id, date: TOMORROW };
});

/** Also sweeps, so that the check queued by joining cannot stand in for a later one. */
async function joinWaitlist(fields = {}) {
  const entry = await spa.customer.call('joinWaitlist', { ...fullDay, ...fields });
  await offerFreedSlots(server.database);
  return entry;
}

const listEntries = async () => (await spa.customer.call('listMyWaitlist')).items;
const cancelAppointment = ({ id }) =>
  spa.receptionist.call('setAppointmentStatus', { id, status: 'cancelled' });

async function sweepAndListOffers(customer = spa.customer) {
  await server.runSweeps();
  return (await customer.call('listNotifications')).items.filter(({ kind }) => kind === 'waitlist');
}

describe('a full day', () => {
  test('offers the next free times', async () => {
    const { nextStartTimes } = await spa.customer.call('getSlotAlternatives', fullDay);
    expect(nextStartTimes.map(formatDateTime)).toEqual([
      '09:00, 03/03/2027',
      '09:30, 03/03/2027',
      '10:00, 03/03/2027',
      '10:30, 03/03/2027',
    ]);
  });

  test('offers later days when the next one is full too', async () => {
    await fillDay(spa, '2027-03-03');
    const { nextStartTimes } = await spa.customer.call('getSlotAlternatives', fullDay);
    expect(formatDateTime(nextStartTimes[0])).toBe('09:00, 04/03/2027');
  });

  test('offers a branch whose name follows three with no free time', async () => {
    const { city } = spa.branch;
    for (const name of ['A', 'B', 'C']) await createStaffedBranch(server, { city, name, therapistCount: 0 });
    await createStaffedBranch(server, { city, name: 'D' });
    const { otherBranches } = await spa.customer.call('getSlotAlternatives', fullDay);
    expect(otherBranches.map((branch) => branch.name)).toEqual(['D']);
  });

  test("offers the city's branches that have a free time that day", async () => {
    const freeSpa = await createStaffedBranch(server, { city: spa.branch.city });
    await fillDay(await createStaffedBranch(server, { city: spa.branch.city }));
    await createStaffedBranch(server, { city: 'Hà Nội' });
    const { otherBranches } = await spa.customer.call('getSlotAlternatives', fullDay);
    expect(otherBranches.map((branch) => branch.id)).toEqual([freeSpa.branchId]);
  });
});

describe('joining', () => {
  test('is refused for a day with a free slot', async () => {
    expect((await spa.customer.send('joinWaitlist', { ...fullDay, date: TODAY })).body.code).toBe(
      'day_not_full',
    );
  });

  test('is refused when no cancellation could free a slot', async () => {
    await server.setTime(toInstant(TOMORROW, '20:00'));
    expect((await spa.customer.send('joinWaitlist', fullDay)).body.code).toBe('day_not_full');
  });

  test('twice keeps one entry', async () => {
    await Promise.all([joinWaitlist(), joinWaitlist()]);
    expect(await listEntries()).toHaveLength(1);
  });

  test('a sixth waitlist is refused', async () => {
    for (const date of listDates('2027-03-03', '2027-03-07')) {
      await fillDay(spa, date);
      await joinWaitlist({ date });
    }
    expect((await spa.customer.send('joinWaitlist', fullDay)).body).toMatchObject({
      code: 'too_many_waitlist_entries',
      limit: 5,
    });
  });
});

describe('a freed slot', () => {
  test('is announced once, however many sweeps run', async () => {
    const { id } = await joinWaitlist();
    await cancelAppointment(allDayAppointments[0]);
    await Promise.all([server.runSweeps(), server.runSweeps()]);
    expect(await sweepAndListOffers()).toMatchObject([
      { refId: id, body: 'Điều trị mụn · 09:00, 02/03/2027 · Senlam Bến Thành' },
    ]);
  });

  test('is announced to everyone waiting', async () => {
    const otherCustomer = await server.createUser();
    await joinWaitlist();
    await otherCustomer.call('joinWaitlist', fullDay);
    await cancelAppointment(allDayAppointments[0]);
    expect([(await sweepAndListOffers()).length, (await sweepAndListOffers(otherCustomer)).length]).toEqual([
      1, 1,
    ]);
  });

  test('of another therapist than the chosen one is not announced', async () => {
    await joinWaitlist({ therapistId: spa.therapists[1].id });
    await cancelAppointment(allDayAppointments[0]);
    expect(await sweepAndListOffers()).toEqual([]);
  });

  test('at night is announced at 07:00', async () => {
    await joinWaitlist();
    await server.setTime(toInstant(TODAY, '22:00'));
    await cancelAppointment(allDayAppointments[0]);
    expect(await sweepAndListOffers()).toEqual([]);
    await server.setTime(toInstant(TOMORROW, '07:00'));
    expect(await sweepAndListOffers()).toHaveLength(1);
  });

  test('is announced again after the day filled up in between', async () => {
    await joinWaitlist();
    await cancelAppointment(allDayAppointments[0]);
    await server.runSweeps();
    const { serviceId } = allDayAppointments[0];
    const otherCustomer = await server.createUser();
    const appointment = await otherCustomer.call(
      'createAppointment',
      spa.buildBooking({ serviceId, time: '09:00' }),
    );
    await server.runSweeps();
    await cancelAppointment(appointment);
    expect(await sweepAndListOffers()).toHaveLength(2);
  });

  test('is announced when an appointment moves to another day', async () => {
    await joinWaitlist();
    const startAt = toInstant('2027-03-03', '09:00').toISOString();
    await spa.receptionist.call('rescheduleAppointment', { id: allDayAppointments[0].id, startAt });
    expect(await sweepAndListOffers()).toHaveLength(1);
  });

  test('is announced when a therapist is hired', async () => {
    await joinWaitlist();
    await spa.hireEmployee();
    expect(await sweepAndListOffers()).toHaveLength(1);
  });

  test('is not announced to someone who left', async () => {
    await spa.customer.call('leaveWaitlist', { id: (await joinWaitlist()).id });
    await cancelAppointment(allDayAppointments[0]);
    expect(await sweepAndListOffers()).toEqual([]);
  });
});

test('an entry whose day did not change adds no statement to the sweep', async () => {
  const runSweep = () => offerFreedSlots(server.database);
  await runSweep();
  const idleStatementCount = await countStatements(runSweep);
  await joinWaitlist();
  expect(await countStatements(runSweep)).toBe(idleStatementCount);
});

describe('an entry ends', () => {
  test('when the customer books that service on that day at another branch', async () => {
    await joinWaitlist();
    const otherSpa = await createStaffedBranch(server);
    await spa.customer.call('createAppointment', otherSpa.buildBooking({ serviceId: spa.service.id }));
    expect(await listEntries()).toEqual([]);
  });

  test('when its day has passed', async () => {
    await joinWaitlist();
    await server.setTime(toInstant('2027-03-03'));
    expect(await listEntries()).toEqual([]);
  });
});
