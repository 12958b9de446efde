import { expect, test } from 'vitest';
import { calculateChangePct } from '@/contract/rules/finance';
import { getPromotionStatus } from '@/contract/rules/promotions';

test.each([
  { previous: 100, current: 112, expected: 12 },
  { previous: 100, current: -50, expected: -150 },
  { previous: -200, current: -100, expected: 50 },
  { previous: 0, current: 100, expected: null },
])('the change from $previous to $current is $expected percent', ({ previous, current, expected }) => {
  expect(calculateChangePct(previous, current)).toBe(expected);
});

test.each([
  { today: '2027-03-09', active: true, expected: 'scheduled' },
  { today: '2027-03-10', active: true, expected: 'running' },
  { today: '2027-03-20', active: true, expected: 'running' },
  { today: '2027-03-20', active: false, expected: 'paused' },
  { today: '2027-03-21', active: false, expected: 'ended' },
])('a promotion of 10 to 20 March is $expected on $today', ({ today, active, expected }) => {
  expect(getPromotionStatus({ startDate: '2027-03-10', endDate: '2027-03-20', active }, today)).toBe(
    expected,
  );
});
