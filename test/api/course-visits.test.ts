import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { toInstant } from '@/contract/rules/time';
import { countOutcomes } from '@/test/support/api-client';
import { createStaffedBranch } from '@/test/support/branch';
import { createCourse } from '@/test/support/courses';
import { setUpServer } from '@/test/support/suite-server';
import { TODAY } from '@/test/support/test-server';

const server = setUpServer();

let spa, courseId;
beforeEach(async () => {
  spa = await createStaffedBranch(server);
});
afterEach(async () => expect(await server.findLedgerMismatches()).toEqual([]));

const sendBooking = (fields = {}) =>
  spa.customer.send('createAppointment', spa.buildBooking({ courseId, ...fields }));
const bookVisit = (fields = {}) =>
  spa.customer.call('createAppointment', spa.buildBooking({ courseId, ...fields }));
const setStatus = (id, status) => spa.receptionist.send('setAppointmentStatus', { id, status });
const sendMove = (id, date) =>
  spa.customer.send('rescheduleAppointment', { id, startAt: spa.buildBooking({ date }).startAt });
const getCourse = () => spa.customer.call('getCourse', { id: courseId });

async function createNoShow() {
  const { id } = await bookVisit({ date: TODAY });
  await server.setTime(toInstant(TODAY, '10:30'));
  await server.runSweeps();
  return id;
}

describe('a course of 3 visits for 1,000,000', () => {
  beforeEach(async () => {
    courseId = await createCourse(spa);
  });

  test('booking holds a session', async () => {
    await bookVisit();
    expect(await getCourse()).toMatchObject({
      sessionsLeft: 2,
      sessionsBooked: 1,
      sessionsUsed: 0,
      balanceVnd: 1_000_000,
    });
  });

  test('completing uses the session', async () => {
    await spa.completeVisit(spa.customer, { courseId });
    expect(await getCourse()).toMatchObject({
      sessionsLeft: 2,
      sessionsBooked: 0,
      sessionsUsed: 1,
      balanceVnd: 666_667,
    });
  });

  test('completing twice uses one session', async () => {
    const { id } = await spa.completeVisit(spa.customer, { courseId });
    await setStatus(id, 'completed');
    expect((await getCourse()).sessionsUsed).toBe(1);
  });

  test('a visit earns points on its share', async () => {
    await spa.completeVisit(spa.customer, { courseId });
    expect((await spa.customer.call('getMyPoints')).balance).toBe(33);
  });

  test('cancelling gives the session back', async () => {
    await setStatus((await bookVisit()).id, 'cancelled');
    expect((await getCourse()).sessionsLeft).toBe(3);
  });

  test('a no-show gives the session back', async () => {
    await createNoShow();
    expect((await getCourse()).sessionsLeft).toBe(3);
  });

  test('the third visit takes the rest of the price', async () => {
    const charges = [];
    for (const time of ['10:00', '11:00', '12:00']) charges.push((await bookVisit({ time })).priceVnd);
    expect(charges).toEqual([333_333, 333_333, 333_334]);
  });

  test('a visit rebooked while the third is held does not take the rest again', async () => {
    const first = await bookVisit({ time: '10:00' });
    await bookVisit({ time: '11:00' });
    await bookVisit({ time: '12:00' });
    await setStatus(first.id, 'cancelled');
    expect((await bookVisit({ time: '13:00' })).priceVnd).toBe(333_333);
  });

  test('a no-show revived onto the last session takes the rest', async () => {
    const id = await createNoShow();
    await bookVisit({ time: '10:00' });
    await bookVisit({ time: '11:00' });
    expect((await setStatus(id, 'confirmed')).body.priceVnd).toBe(333_334);
  });

  test("another customer's course cannot be booked", async () => {
    const stranger = await server.createUser();
    expect((await stranger.send('createAppointment', spa.buildBooking({ courseId }))).status).toBe(404);
  });

  test('another service is refused', async () => {
    const { id: serviceId } = await spa.createService();
    expect((await sendBooking({ serviceId })).body.code).toBe('course_service_mismatch');
  });

  test('the service is still honoured after it leaves the catalog', async () => {
    await spa.admin.call('updateService', { id: spa.service.id, active: false });
    expect((await sendBooking()).status).toBe(201);
  });
});

describe('the last session', () => {
  beforeEach(async () => {
    courseId = await createCourse(spa, { sessions: 1 });
  });

  test('goes to one of three simultaneous bookings', async () => {
    const replies = await Promise.all(['10:00', '12:00', '14:00'].map((time) => sendBooking({ time })));
    expect(countOutcomes(replies)).toEqual({ 201: 1, course_used_up: 2 });
  });

  test('cannot go back to a no-show once it is booked again', async () => {
    const id = await createNoShow();
    await bookVisit();
    expect((await setStatus(id, 'confirmed')).body.code).toBe('course_used_up');
  });
});

describe('a course with a 7-day gap, valid until 1 April, and a visit on 10 March', () => {
  let firstVisit;
  beforeEach(async () => {
    courseId = await createCourse(spa, { minGapDays: 7, validMonths: 1 });
    firstVisit = await bookVisit({ date: '2027-03-10' });
  });

  test('refuses a visit 6 days later', async () => {
    expect((await sendBooking({ date: '2027-03-16' })).body).toMatchObject({
      code: 'course_gap_too_short',
      minGapDays: 7,
    });
  });

  test('refuses a visit after the last date', async () => {
    expect((await sendBooking({ date: '2027-04-02' })).body.code).toBe('course_expired');
  });

  test('lets the visit move by a day', async () => {
    expect((await sendMove(firstVisit.id, '2027-03-11')).status).toBe(200);
  });

  test('refuses a move into the gap of another visit', async () => {
    await bookVisit({ date: '2027-03-17' });
    expect((await sendMove(firstVisit.id, '2027-03-11')).body.code).toBe('course_gap_too_short');
  });

  test('refuses a move past the last date', async () => {
    expect((await sendMove(firstVisit.id, '2027-04-02')).body.code).toBe('course_expired');
  });

  async function listFreeDates(query) {
    const { items } = await spa.customer.call('listSlotDays', {
      branchId: spa.branchId,
      serviceId: spa.service.id,
      ...query,
    });
    return items.filter((day) => day.hasFreeSlot).map((day) => day.date.slice(5));
  }

  test('offers no day in the gap or after the last date', async () => {
    const dates = await listFreeDates({ courseId });
    expect([...dates.slice(0, 4), dates.at(-1)]).toEqual(['03-01', '03-02', '03-03', '03-17', '04-01']);
  });

  test('offers a move every day up to the last date', async () => {
    expect(await listFreeDates({ appointmentId: firstVisit.id })).toHaveLength(32);
  });
});
