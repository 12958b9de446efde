import { beforeEach, describe, expect, test } from 'vitest';
import { createStaffedBranch } from '@/test/support/branch';
import { createCourse, createCoursePlan } from '@/test/support/courses';
import { setUpServer } from '@/test/support/suite-server';

const server = setUpServer();

let spa;
beforeEach(async () => {
  spa = await createStaffedBranch(server);
});

async function listPlans(caller) {
  const { items } = await caller.call('listCoursePlans', { includeInactive: true });
  return items.filter((plan) => plan.serviceId === spa.service.id);
}

describe('plans', () => {
  test('an inactive plan is listed only for head office', async () => {
    await createCoursePlan(spa, { active: false });
    expect([(await listPlans(spa.admin)).length, (await listPlans(spa.receptionist)).length]).toEqual([1, 0]);
  });

  test('an inactive plan cannot be sold', async () => {
    await expect(createCourse(spa, { active: false })).rejects.toThrow('course_plan_inactive');
  });

  test('a gap that does not fit into the validity is refused', async () => {
    const { id } = await createCoursePlan(spa, { sessions: 10, validMonths: 6 });
    const reply = await spa.admin.send('updateCoursePlan', { id, minGapDays: 28 });
    expect(reply.body.issues).toEqual([{ field: 'validMonths', code: 'validity_too_short' }]);
  });

  test('a sold course keeps its terms when the plan changes', async () => {
    const id = await createCourse(spa);
    const [plan] = await listPlans(spa.admin);
    await spa.admin.call('updateCoursePlan', { id: plan.id, sessions: 5, priceVnd: 2_000_000 });
    expect(await spa.customer.call('getCourse', { id })).toMatchObject({ sessions: 3, priceVnd: 1_000_000 });
  });
});

describe('visibility', () => {
  test('another customer cannot read a course', async () => {
    const stranger = await server.createUser();
    expect((await stranger.send('getCourse', { id: await createCourse(spa) })).status).toBe(404);
  });

  test("another branch's desk sees the progress and not the visits", async () => {
    const id = await createCourse(spa);
    await spa.completeVisit(spa.customer, { courseId: id });
    const { receptionist } = await createStaffedBranch(server);
    expect(await receptionist.call('getCourse', { id })).toMatchObject({ sessionsUsed: 1, appointments: [] });
  });
});

describe('treatment notes', () => {
  const NOTE_TEXT = 'Da hơi đỏ, giảm nồng độ BHA';

  let courseId, visitId;
  beforeEach(async () => {
    courseId = await createCourse(spa);
    visitId = (await spa.completeVisit(spa.customer, { courseId, therapistId: spa.therapist.id })).id;
  });

  const sendNote = (fields = {}) =>
    spa.therapist.send('saveTreatmentNote', { id: visitId, text: NOTE_TEXT, ...fields });
  const bookNextVisit = (branch, therapist) =>
    spa.customer.call(
      'createAppointment',
      branch.buildBooking({ courseId, serviceId: spa.service.id, therapistId: therapist.id }),
    );

  test('are refused without consent', async () => {
    expect((await sendNote()).body.code).toBe('consent_required');
  });

  test('are kept once the customer consents in the app', async () => {
    await spa.customer.call('setTreatmentConsent', { isGiven: true });
    expect((await sendNote()).status).toBe(200);
  });

  test('consent given in person is recorded with its time', async () => {
    await sendNote({ recordsConsent: true });
    expect(await spa.customer.call('getTreatmentConsent')).toEqual({ givenAt: '2027-03-01T01:00:00.000Z' });
  });

  test('are refused before the visit is completed', async () => {
    const { id } = await bookNextVisit(spa, spa.therapist);
    expect((await sendNote({ id, recordsConsent: true })).body.code).toBe('invalid_transition');
  });

  test('are read by the next therapist, at another branch', async () => {
    await sendNote({ recordsConsent: true });
    const otherSpa = await createStaffedBranch(server);
    const { id } = await bookNextVisit(otherSpa, otherSpa.therapist);
    expect((await otherSpa.therapist.call('getTreatmentNotes', { id })).notes).toMatchObject([
      { text: NOTE_TEXT },
    ]);
  });

  test('are hidden from a therapist whose visit was cancelled', async () => {
    const { id } = await bookNextVisit(spa, spa.therapists[1]);
    await spa.customer.call('setAppointmentStatus', { id, status: 'cancelled' });
    expect((await spa.therapists[1].send('getTreatmentNotes', { id })).status).toBe(404);
  });

  test.each(['receptionist', 'partner', 'admin'])('are hidden from the %s', async (person) => {
    expect((await spa[person].send('getTreatmentNotes', { id: visitId })).status).toBe(404);
  });

  test('are erased when consent is withdrawn', async () => {
    await sendNote({ recordsConsent: true });
    await spa.customer.call('setTreatmentConsent', { isGiven: false });
    expect(await spa.therapist.call('getTreatmentNotes', { id: visitId })).toEqual({
      hasConsent: false,
      notes: [],
    });
  });
});
