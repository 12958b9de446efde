import { beforeEach, describe, expect, test } from 'vitest';
import { toInstant } from '@/contract/rules/time';
import { createStaffedBranch } from '@/test/support/branch';
import { createCourse } from '@/test/support/courses';
import { setUpServer } from '@/test/support/suite-server';
import { TODAY, TOMORROW } from '@/test/support/test-server';

const VISIT_DATE = '2027-03-03';
const DAY_BEFORE_TITLE = 'Appointment reminder';
const FINAL_TITLE = 'Your appointment is coming up';

const server = setUpServer();

let spa;
beforeEach(async () => {
  spa = await createStaffedBranch(server);
  // The clock goes back before each test, so an earlier test may have completed the same date's run.
  await server.database.pool.query('delete from daily_reminder_runs');
});

const bookVisit = (fields = {}) =>
  spa.customer.call('createAppointment', spa.buildBooking({ date: VISIT_DATE, time: '14:00', ...fields }));
const moveVisit = (caller, id, date, time) =>
  caller.call('rescheduleAppointment', { id, startAt: toInstant(date, time).toISOString() });

async function runSweepsAt(date, time = '07:00') {
  await server.setTime(toInstant(date, time));
  await server.runSweeps();
}

async function listBodies(title) {
  const { items } = await spa.customer.call('listNotifications');
  return items
    .filter((notification) => notification.title === title)
    .map((notification) => notification.body);
}

/** Sweeps at the given time and returns the bodies of all the customer's notifications with `title`. */
async function listBodiesAt(title, date, time = '07:00') {
  await runSweepsAt(date, time);
  return listBodies(title);
}

async function listSmsTexts() {
  await server.runJobs();
  return server.smsMessages.filter(({ to }) => to === spa.customer.phone).map(({ text }) => text);
}

describe('the day-before reminder', () => {
  test('is due 24 hours before the start', async () => {
    await bookVisit();
    expect(await listBodiesAt(DAY_BEFORE_TITLE, TOMORROW, '13:59')).toEqual([]);
    expect(await listBodiesAt(DAY_BEFORE_TITLE, TOMORROW, '14:00')).toEqual([
      'Điều trị mụn · 14:00, 03/03/2027 · Senlam Bến Thành',
    ]);
  });

  test('goes by SMS once, however many sweeps run', async () => {
    await bookVisit();
    await server.setTime(toInstant(TOMORROW, '14:00'));
    await Promise.all([server.runSweeps(), server.runSweeps()]);
    await runSweepsAt(TOMORROW, '14:01');
    expect(await listSmsTexts()).toEqual([expect.stringContaining('14:00, 03/03/2027')]);
  });

  test('waits for 07:00 when it is overdue at night', async () => {
    await bookVisit();
    expect(await listBodiesAt(DAY_BEFORE_TITLE, TOMORROW, '21:00')).toEqual([]);
    expect(await listBodiesAt(DAY_BEFORE_TITLE, VISIT_DATE, '06:59')).toEqual([]);
    expect(await listBodiesAt(DAY_BEFORE_TITLE, VISIT_DATE, '07:00')).toHaveLength(1);
  });

  test('is not sent for a cancelled appointment', async () => {
    await spa.customer.call('setAppointmentStatus', { id: (await bookVisit()).id, status: 'cancelled' });
    expect(await listBodiesAt(DAY_BEFORE_TITLE, TOMORROW, '14:00')).toEqual([]);
  });

  test('is not sent for a time that was moved', async () => {
    await moveVisit(spa.customer, (await bookVisit()).id, '2027-03-05', '16:00');
    expect(await listBodiesAt(DAY_BEFORE_TITLE, TOMORROW, '14:00')).toEqual([]);
  });

  test('is sent again for the new time after a move', async () => {
    const { id } = await bookVisit();
    await runSweepsAt(TOMORROW, '14:00');
    await moveVisit(spa.customer, id, '2027-03-05', '16:00');
    expect((await listBodiesAt(DAY_BEFORE_TITLE, '2027-03-04', '16:00'))[0]).toContain('16:00, 05/03/2027');
  });

  test('is not sent for an appointment booked less than a day ahead', async () => {
    await bookVisit({ date: TODAY });
    expect(await listBodiesAt(DAY_BEFORE_TITLE, TODAY, '08:15')).toEqual([]);
  });

  test('is not sent to a customer who muted reminders', async () => {
    await spa.customer.call('updateNotificationSettings', { mutedKinds: ['reminder'] });
    await bookVisit();
    expect(await listBodiesAt(DAY_BEFORE_TITLE, TOMORROW, '14:00')).toEqual([]);
    expect(await listSmsTexts()).toEqual([]);
  });
});

describe('the final reminder', () => {
  test('is due 3 hours before the start', async () => {
    await bookVisit();
    expect(await listBodiesAt(FINAL_TITLE, VISIT_DATE, '10:59')).toEqual([]);
    expect(await listBodiesAt(FINAL_TITLE, VISIT_DATE, '11:00')).toEqual([
      expect.stringContaining('cancel it until 12:00'),
    ]);
  });

  test('does not go by SMS', async () => {
    await bookVisit({ date: TODAY });
    expect(await listBodiesAt(FINAL_TITLE, TODAY, '11:00')).toHaveLength(1);
    expect(await listSmsTexts()).toEqual([]);
  });

  test('comes once, at 20:00 the evening before, for a 09:00 start', async () => {
    await bookVisit({ time: '09:00' });
    expect(await listBodiesAt(FINAL_TITLE, TOMORROW, '19:59')).toEqual([]);
    expect(await listBodiesAt(FINAL_TITLE, TOMORROW, '20:00')).toHaveLength(1);
    expect(await listBodiesAt(FINAL_TITLE, VISIT_DATE, '07:00')).toHaveLength(1);
  });

  test('is not sent once the appointment has started', async () => {
    await bookVisit();
    expect(await listBodiesAt(FINAL_TITLE, VISIT_DATE, '14:00')).toEqual([]);
  });
});

describe('an SMS about a change', () => {
  test('follows a cancellation by the desk', async () => {
    await spa.receptionist.call('setAppointmentStatus', { id: (await bookVisit()).id, status: 'cancelled' });
    expect(await listSmsTexts()).toEqual([expect.stringContaining('Appointment cancelled')]);
  });

  test("does not follow the customer's own move", async () => {
    await moveVisit(spa.customer, (await bookVisit()).id, VISIT_DATE, '16:00');
    expect(await listSmsTexts()).toEqual([]);
  });

  test('about a move at night outlasts the automatic confirmation and goes at 07:00', async () => {
    const { id } = await bookVisit();
    await server.setTime(toInstant(TODAY, '21:30'));
    await moveVisit(spa.receptionist, id, VISIT_DATE, '16:00');
    await runSweepsAt(TODAY, '21:45');
    expect(await listSmsTexts()).toEqual([]);
    await runSweepsAt(TOMORROW, '07:00');
    expect(await listSmsTexts()).toEqual([expect.stringContaining('Appointment moved')]);
  });
});

describe("a course's next visit", () => {
  const TITLE = 'Your next visit is due';

  let courseId;
  beforeEach(async () => {
    courseId = await createCourse(spa, { minGapDays: 14 });
    await spa.completeVisit(spa.customer, { courseId });
  });

  test('is announced once, when the gap has passed', async () => {
    expect(await listBodiesAt(TITLE, '2027-03-14')).toEqual([]);
    expect(await listBodiesAt(TITLE, '2027-03-15')).toEqual(['Liệu trình trị mụn 3 buổi has 2 visits left.']);
    expect(await listBodiesAt(TITLE, '2027-03-16')).toHaveLength(1);
  });

  test('is not announced before 07:00', async () => {
    expect(await listBodiesAt(TITLE, '2027-03-15', '06:59')).toEqual([]);
  });

  test('is not announced when it is already booked', async () => {
    await bookVisit({ courseId, date: '2027-03-20' });
    expect(await listBodiesAt(TITLE, '2027-03-15')).toEqual([]);
  });
});

describe("a course's expiry on 1 September", () => {
  const TITLE = 'Your course expires soon';

  test('is announced once, 30 days before', async () => {
    await createCourse(spa);
    expect(await listBodiesAt(TITLE, '2027-08-01')).toEqual([]);
    expect(await listBodiesAt(TITLE, '2027-08-02')).toEqual([
      expect.stringContaining('3 visits left, valid until 01/09/2027'),
    ]);
    expect(await listBodiesAt(TITLE, '2027-08-03')).toHaveLength(1);
  });

  test('is not announced when every visit is used', async () => {
    await spa.completeVisit(spa.customer, { courseId: await createCourse(spa, { sessions: 1 }) });
    expect(await listBodiesAt(TITLE, '2027-08-02')).toEqual([]);
  });
});

describe('the expiry of points on 1 March 2028', () => {
  const TITLE = 'Your points expire soon';

  beforeEach(() => spa.completeVisit());

  test("is announced once, 30 days before, for all of that day's points", async () => {
    await spa.completeVisit(spa.customer, { time: '12:00' });
    expect(await listBodiesAt(TITLE, '2028-01-30')).toEqual([]);
    expect(await listBodiesAt(TITLE, '2028-01-31')).toEqual(['90 points will expire on 01/03/2028.']);
    expect(await listBodiesAt(TITLE, '2028-02-01')).toHaveLength(1);
  });

  test('is not announced for points that are spent', async () => {
    await spa.partner.call('adjustPoints', {
      id: spa.customer.id,
      delta: -45,
      note: 'Đổi quà',
      branchId: spa.branchId,
    });
    expect(await listBodiesAt(TITLE, '2028-01-31')).toEqual([]);
  });
});
