import { beforeEach, describe, expect, test } from 'vitest';
import { toInstant, toLocalTime } from '@/contract/rules/time';
import { countOutcomes } from '@/test/support/api-client';
import { createStaffedBranch } from '@/test/support/branch';
import { createCourse } from '@/test/support/courses';
import { setUpServer } from '@/test/support/suite-server';
import { TODAY, TOMORROW } from '@/test/support/test-server';

const server = setUpServer();

let spa;
beforeEach(async () => {
  spa = await createStaffedBranch(server);
});

describe('the day board', () => {
  const getBoard = (date = TOMORROW) =>
    spa.receptionist.call('getDayBoard', { branchId: spa.branchId, date });
  const getColumn = async (date) =>
    (await getBoard(date)).columns.find(({ therapistId }) => therapistId === spa.therapist.id);
  const bookTherapist = () =>
    spa.customer.call('createAppointment', spa.buildBooking({ therapistId: spa.therapist.id }));

  test('has a column for each therapist and none for the receptionist', async () => {
    const { columns } = await getBoard();
    expect(columns.map((column) => column.therapistName)).toEqual(['Lê Bảo Trâm', 'Phan Hồng Ngọc']);
  });

  test('offers no gap during an appointment', async () => {
    await bookTherapist();
    expect((await getColumn()).gaps.slice(0, 3).map(toLocalTime)).toEqual(['09:00', '09:30', '11:00']);
  });

  test('offers no gap in the past', async () => {
    await server.setTime(toInstant(TODAY, '14:20'));
    expect(toLocalTime((await getColumn(TODAY)).gaps[0])).toBe('14:30');
  });

  test('leaves out a cancelled appointment', async () => {
    const { id } = await bookTherapist();
    await spa.customer.call('setAppointmentStatus', { id, status: 'cancelled' });
    expect((await getColumn()).appointments).toEqual([]);
  });

  test('marks a completed visit as unpaid', async () => {
    await spa.completeVisit(spa.customer, { therapistId: spa.therapist.id });
    expect((await getColumn(TODAY)).appointments).toMatchObject([{ isUnpaid: true }]);
  });

  test('blocks the opening hours of a sick therapist', async () => {
    const absence = { employeeId: spa.therapist.id, reason: 'sick', startDate: TOMORROW, endDate: TOMORROW };
    await spa.receptionist.call('createAbsence', absence);
    expect(await getColumn()).toMatchObject({
      gaps: [],
      offPeriods: [
        { reason: 'sick', startAt: '2027-03-02T02:00:00.000Z', endAt: '2027-03-02T14:00:00.000Z' },
      ],
    });
  });

  test("keeps a former therapist's column while it holds an appointment", async () => {
    const { id } = await bookTherapist();
    const { roles } = await spa.therapist.call('getProfile');
    await spa.partner.call('deleteRoleAssignment', { id: roles.find(({ role }) => role === 'employee').id });
    expect(await getColumn()).toMatchObject({ gaps: [], appointments: [{ id, needsHandover: true }] });
  });
});

describe('a walk-in', () => {
  beforeEach(() => server.setTime(toInstant(TODAY, '10:07')));

  const startWalkIn = (customer, fields = {}) =>
    spa.receptionist.send('startWalkIn', {
      branchId: spa.branchId,
      serviceId: spa.service.id,
      customerId: customer.id,
      ...fields,
    });

  test('is in service from this minute', async () => {
    const { body } = await startWalkIn(spa.customer);
    expect(body).toMatchObject({ status: 'in_service', startAt: '2027-03-01T03:07:00.000Z' });
  });

  test('can use a session of a course', async () => {
    const courseId = await createCourse(spa);
    expect((await startWalkIn(spa.customer, { courseId })).body).toMatchObject({
      courseId,
      priceVnd: 333_333,
    });
  });

  test('is refused once both therapists are taken', async () => {
    const replies = await Promise.all(
      [spa.customer, spa.investor, spa.partner].map((user) => startWalkIn(user)),
    );
    expect(countOutcomes(replies)).toEqual({ 201: 2, no_free_therapist: 1 });
  });
});
