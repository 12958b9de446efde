import { expect, test } from 'vitest';
import { calculateStatement, getLatestClosableMonth } from '@/contract/rules/statements';

const buildIncomeLine = (amountVnd) => ({ kind: 'income', category: 'service', amountVnd }) as const;

test('the royalty is rounded down', () => {
  expect(calculateStatement([buildIncomeLine(999_999)], 5.55).royaltyVnd).toBe(55_499);
});

test('a month whose refunds exceed its income owes no royalty', () => {
  expect(calculateStatement([buildIncomeLine(-450_000)], 6)).toMatchObject({
    royaltyVnd: 0,
    profitVnd: -450_000,
  });
});

test('a month becomes closable at midnight in Vietnam', () => {
  expect(getLatestClosableMonth('2027-03-31T16:59:59Z')).toBe('2027-02');
  expect(getLatestClosableMonth('2027-03-31T17:00:00Z')).toBe('2027-03');
});
