import { beforeEach, describe, expect, test } from 'vitest';
import { toInstant } from '@/contract/rules/time';
import { createStaffedBranch } from '@/test/support/branch';
import { setUpServer } from '@/test/support/suite-server';
import { TOMORROW } from '@/test/support/test-server';

const server = setUpServer();

let spa, id;
beforeEach(async () => {
  spa = await createStaffedBranch(server);
  ({ id } = await spa.customer.call(
    'createAppointment',
    spa.buildBooking({ therapistId: spa.therapist.id }),
  ));
});

const setStatus = (caller, status) => caller.send('setAppointmentStatus', { id, status });
const bookSameSlot = () =>
  spa.receptionist.send(
    'createAppointment',
    spa.buildBooking({ customerId: spa.investor.id, therapistId: spa.therapist.id, time: '10:30' }),
  );

async function getStatusAfterSweep(instant) {
  await server.setTime(instant);
  await server.runSweeps();
  return (await spa.customer.call('getAppointment', { id })).status;
}

describe('a customer', () => {
  test.each([
    ['08:00', { status: 'cancelled' }],
    ['08:30', { code: 'too_late_to_change' }],
  ])('cancelling a 10:00 appointment at %s gets %o', async (time, expected) => {
    await server.setTime(toInstant(TOMORROW, time));
    expect((await setStatus(spa.customer, 'cancelled')).body).toMatchObject(expected);
  });

  test('cannot confirm their own appointment', async () => {
    expect((await setStatus(spa.customer, 'confirmed')).status).toBe(403);
  });
});

describe('the sweep', () => {
  test('confirms after 10 minutes', async () => {
    expect(await getStatusAfterSweep('2027-03-01T01:09Z')).toBe('pending');
    expect(await getStatusAfterSweep('2027-03-01T01:10Z')).toBe('confirmed');
  });

  test('marks a no-show 30 minutes after the start', async () => {
    expect(await getStatusAfterSweep(toInstant(TOMORROW, '10:29'))).toBe('confirmed');
    expect(await getStatusAfterSweep(toInstant(TOMORROW, '10:30'))).toBe('no_show');
  });

  test('spares a customer who has checked in', async () => {
    await server.setTime(toInstant(TOMORROW, '09:55'));
    await spa.receptionist.call('checkInAppointment', { id });
    expect(await getStatusAfterSweep(toInstant(TOMORROW, '10:30'))).toBe('confirmed');
  });
});

describe('a no-show', () => {
  beforeEach(async () => {
    await getStatusAfterSweep(toInstant(TOMORROW, '10:30'));
  });

  test('keeps its time until the desk releases it', async () => {
    expect((await bookSameSlot()).body.code).toBe('slot_taken');
    await setStatus(spa.receptionist, 'cancelled');
    expect((await bookSameSlot()).status).toBe(201);
  });

  test('stays in the history after its release', async () => {
    await setStatus(spa.receptionist, 'cancelled');
    const { history } = await spa.customer.call('getAppointment', { id });
    expect(history.map((event) => event.type)).toEqual(['pending', 'no_show', 'cancelled']);
  });

  test('stays revived through the next sweep', async () => {
    await setStatus(spa.receptionist, 'confirmed');
    expect(await getStatusAfterSweep(toInstant(TOMORROW, '10:40'))).toBe('confirmed');
  });

  test('cannot be revived the next day', async () => {
    await server.setTime(toInstant('2027-03-03', '09:00'));
    expect((await setStatus(spa.receptionist, 'confirmed')).body.code).toBe('invalid_transition');
  });
});

describe('serving', () => {
  test("cannot start before the appointment's day", async () => {
    await setStatus(spa.therapist, 'confirmed');
    expect((await setStatus(spa.therapist, 'in_service')).body.code).toBe('invalid_transition');
  });

  test('completed 3 times together credits points and income once', async () => {
    await server.setTime(toInstant(TOMORROW, '10:00'));
    await setStatus(spa.therapist, 'confirmed');
    await setStatus(spa.therapist, 'in_service');
    await Promise.all([1, 2, 3].map(() => setStatus(spa.therapist, 'completed')));

    const income = await server.database.pool.query(
      'select amount_vnd from finance_entries where source_id = $1',
      [id],
    );
    expect(income.rows).toEqual([{ amount_vnd: '450000' }]);
    expect(await spa.customer.call('getMyPoints')).toMatchObject({ balance: 45, lifetime: 45 });
    expect(await server.findLedgerMismatches()).toEqual([]);
  });
});
