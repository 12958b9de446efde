import { beforeEach, describe, expect, test } from 'vitest';
import { toInstant, toLocalTime } from '@/contract/rules/time';
import { countOutcomes } from '@/test/support/api-client';
import { createStaffedBranch } from '@/test/support/branch';
import { setUpServer } from '@/test/support/suite-server';
import { TODAY, TOMORROW } from '@/test/support/test-server';

const server = setUpServer();

let spa, firstTherapistId, secondTherapistId;
beforeEach(async () => {
  spa = await createStaffedBranch(server);
  [firstTherapistId, secondTherapistId] = spa.therapists.map((therapist) => therapist.id);
});

const bookAsCustomer = (fields) => spa.customer.send('createAppointment', spa.buildBooking(fields));
const bookAsDesk = (fields) =>
  spa.receptionist.send('createAppointment', spa.buildBooking({ customerId: spa.customer.id, ...fields }));

async function bookTogether(customerCount, fields) {
  const customers = await Promise.all(Array.from({ length: customerCount }, () => server.createUser()));
  return Promise.all(
    customers.map((customer) => customer.send('createAppointment', spa.buildBooking(fields))),
  );
}

async function listSlotTimes(query) {
  const { items } = await spa.customer.call('listSlots', {
    branchId: spa.branchId,
    serviceId: spa.service.id,
    date: TOMORROW,
    ...query,
  });
  return items.map((slot) => toLocalTime(slot.startAt));
}

describe('slots', () => {
  test('an empty day has 23, from 09:00 to 20:00', async () => {
    const times = await listSlotTimes();
    expect([times.length, times[0], times.at(-1)]).toEqual([23, '09:00', '20:00']);
  });

  test('a 30-minute service fits exactly between two appointments', async () => {
    const short = {
      serviceId: (await spa.createService({ durationMin: 30 })).id,
      therapistId: firstTherapistId,
    };
    await bookAsCustomer({ ...short, time: '09:00' });
    await bookAsCustomer({ therapistId: firstTherapistId, time: '10:00' });
    expect((await listSlotTimes(short)).slice(0, 2)).toEqual(['09:30', '11:00']);
  });

  test('begin 30 minutes from now', async () => {
    await server.setTime(toInstant(TODAY, '10:01'));
    expect((await listSlotTimes({ date: TODAY }))[0]).toBe('11:00');
  });

  test('a day stays free while only the last therapist has time', async () => {
    const serviceId = (await spa.createService({ durationMin: 720 })).id;
    await bookTogether(2, { serviceId, time: '09:00' });
    await spa.hireEmployee();
    const { items } = await spa.customer.call('listSlotDays', { branchId: spa.branchId, serviceId });
    expect(items).toContainEqual({ date: TOMORROW, hasFreeSlot: true });
  });

  test('the window runs from today to day 60 and marks a full day', async () => {
    const serviceId = (await spa.createService({ durationMin: 720 })).id;
    await bookTogether(2, { serviceId, time: '09:00' });
    const { items } = await spa.customer.call('listSlotDays', { branchId: spa.branchId, serviceId });
    expect([items[0].date, items.at(-1).date]).toEqual([TODAY, '2027-04-30']);
    expect(items.filter((day) => !day.hasFreeSlot)).toEqual([{ date: TOMORROW, hasFreeSlot: false }]);
  });
});

describe('booking', () => {
  test('creates a pending appointment at the catalog price', async () => {
    expect((await bookAsCustomer()).body).toMatchObject({
      status: 'pending',
      priceVnd: 450_000,
      endAt: '2027-03-02T04:00:00.000Z',
    });
  });

  test('gives one of 8 simultaneous requests the same therapist', async () => {
    expect(countOutcomes(await bookTogether(8, { therapistId: firstTherapistId }))).toEqual({
      201: 1,
      slot_taken: 7,
    });
  });

  test('gives two of 3 simultaneous requests one of two therapists', async () => {
    expect(countOutcomes(await bookTogether(3))).toEqual({ 201: 2, slot_taken: 1 });
  });

  test('with any therapist takes the free one', async () => {
    await bookAsCustomer({ therapistId: firstTherapistId });
    expect((await bookAsCustomer()).body).toMatchObject({
      therapistId: secondTherapistId,
      anyTherapist: true,
    });
    expect((await bookAsCustomer({ therapistId: secondTherapistId })).body.code).toBe('slot_taken');
  });

  test('with any therapist takes the least booked that day', async () => {
    await bookAsCustomer({ therapistId: firstTherapistId, time: '15:00' });
    expect((await bookAsCustomer()).body.therapistId).toBe(secondTherapistId);
  });

  test('never assigns a receptionist', async () => {
    expect((await bookAsCustomer({ therapistId: spa.receptionist.id })).body.code).toBe('slot_taken');
  });

  test.each([
    ['within the lead time', { date: TODAY, time: '08:00' }, 'outside_booking_window'],
    ['on day 61', { date: '2027-05-01' }, 'outside_booking_window'],
    ['off the grid', { time: '10:15' }, 'off_slot_grid'],
    ['past closing', { time: '20:30' }, 'slot_taken'],
  ])('is refused %s', async (_description, fields, code) => {
    expect((await bookAsCustomer(fields)).body.code).toBe(code);
  });

  test('is refused for an inactive service', async () => {
    await spa.admin.call('updateService', { id: spa.service.id, active: false });
    expect((await bookAsCustomer()).body.code).toBe('not_bookable');
  });

  test('holds a customer to 3 of 5 simultaneous bookings', async () => {
    const replies = await Promise.all(
      ['03', '04', '05', '06', '07'].map((day) => bookAsCustomer({ date: `2027-03-${day}` })),
    );
    expect(countOutcomes(replies)).toEqual({ 201: 3, too_many_appointments: 2 });
  });

  test("words its notification in Vietnam's time", async () => {
    await bookAsCustomer({ startAt: '2027-03-02T02:00Z' });
    const { rows } = await server.database.pool.query('select texts from notifications where user_id = $1', [
      spa.customer.id,
    ]);
    expect(rows[0].texts.en.body).toContain('09:00, 02/03/2027');
  });
});

describe('the desk', () => {
  test('cannot book over an appointment', async () => {
    await bookAsCustomer({ therapistId: firstTherapistId });
    expect((await bookAsDesk({ therapistId: firstTherapistId, time: '10:30' })).body.code).toBe('slot_taken');
  });

  test('seats a walk-in now, off the grid', async () => {
    await server.setTime('2027-03-01T03:07:41Z');
    expect((await bookAsDesk({ startAt: '2027-03-01T03:07:40Z' })).body.startAt).toBe(
      '2027-03-01T03:07:00.000Z',
    );
  });
});

describe('moving', () => {
  let id;
  beforeEach(async () => {
    ({ id } = (await bookAsCustomer({ therapistId: firstTherapistId, time: '14:00' })).body);
  });
  const moveTo = (time, caller = spa.customer) =>
    caller.send('rescheduleAppointment', { id, startAt: toInstant(TOMORROW, time) });

  test('offers and accepts a time that overlaps the old one', async () => {
    expect(await listSlotTimes({ therapistId: firstTherapistId, appointmentId: id })).toContain('14:30');
    expect((await moveTo('14:30')).body).toMatchObject({
      id,
      therapistId: firstTherapistId,
      startAt: '2027-03-02T07:30:00.000Z',
    });
  });

  test('keeps the price and returns to pending', async () => {
    await spa.receptionist.call('setAppointmentStatus', { id, status: 'confirmed' });
    await spa.admin.call('updateService', { id: spa.service.id, priceVnd: 900_000 });
    expect((await moveTo('16:00')).body).toMatchObject({ priceVnd: 450_000, status: 'pending' });
  });

  test('does not count itself toward the limit of 3', async () => {
    await bookAsCustomer({ time: '09:00' });
    await bookAsCustomer({ time: '10:00' });
    expect((await moveTo('16:00')).status).toBe(200);
  });

  test('leaves the old time untouched on a clash', async () => {
    await bookAsCustomer({ therapistId: firstTherapistId, time: '16:00' });
    expect((await moveTo('16:00')).body.code).toBe('slot_taken');
    expect((await spa.customer.call('getAppointment', { id })).startAt).toBe('2027-03-02T07:00:00.000Z');
  });

  test('within 2 hours is left to the desk', async () => {
    await server.setTime(toInstant(TOMORROW, '12:30'));
    expect((await moveTo('18:00')).body.code).toBe('too_late_to_change');
    expect((await moveTo('18:00', spa.receptionist)).status).toBe(200);
  });
});
