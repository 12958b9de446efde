import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  calculateVisitCharge,
  checkVisitDate,
  type CourseState,
  getCourseExpiry,
  getUnbookedPart,
} from '@/contract/rules/courses';
import { toInstant } from '@/contract/rules/time';

function buildCourse({ sessions = 3, priceVnd = 1_000_000, ...fields } = {}): CourseState {
  return {
    sessions,
    priceVnd,
    sessionsOpen: sessions,
    balanceVnd: priceVnd,
    minGapDays: 0,
    expiresOn: '2027-09-01',
    visits: [],
    ...fields,
  };
}

/** Applies `steps`, then books and completes what is left. Returns the charges of the completed visits. */
function simulateCourse(course: CourseState, steps) {
  const charges = [];
  const actions = {
    book() {
      if (getUnbookedPart(course).sessions === 0) return;
      course.visits.push({
        appointmentId: '',
        date: '2027-03-01',
        priceVnd: calculateVisitCharge(course),
        isHeld: true,
      });
    },
    cancel: (index) => course.visits.splice(index, 1),
    complete(index) {
      const [visit] = course.visits.splice(index, 1);
      if (!visit) return;
      course.sessionsOpen -= 1;
      course.balanceVnd -= visit.priceVnd;
      charges.push(visit.priceVnd);
    },
  };
  for (const [action, index] of steps) actions[action](index);
  while (course.sessionsOpen > 0) {
    actions.book();
    actions.complete(0);
  }
  return charges;
}

test('one visit takes the rest and the others an equal share, in any order of events', () => {
  const step = fc.tuple(fc.constantFrom('book', 'book', 'cancel', 'complete'), fc.nat(4));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 60, size: 'max' }), (steps) => {
      const charges = simulateCourse(buildCourse({ sessions: 6, priceVnd: 1_000_000 }), steps);
      expect(charges.sort()).toEqual([166_666, 166_666, 166_666, 166_666, 166_666, 166_670]);
    }),
  );
});

test.each([
  ['2027-03-03', null],
  ['2027-03-04', 'course_gap_too_short'],
  ['2027-03-16', 'course_gap_too_short'],
  ['2027-03-17', null],
  ['2027-09-01', null],
  ['2027-09-02', 'course_expired'],
])('with a visit on 10 March and a 7-day gap, %s gives %s', (date, expectedRefusal) => {
  const visits = [{ appointmentId: 'first', date: '2027-03-10', priceVnd: 333_333, isHeld: true }];
  expect(checkVisitDate(buildCourse({ minGapDays: 7, visits }), date)).toBe(expectedRefusal);
});

test('a course sold on 31 August for 6 months lasts to the end of February', () => {
  expect(getCourseExpiry(toInstant('2027-08-31', '06:00'), 6)).toBe('2028-02-29');
});
