import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyPercent, formatVnd } from '@/contract/rules/money';
import { normalizePhone } from '@/contract/rules/phone';
import { getTier } from '@/contract/rules/points';
import { matchesSearch } from '@/contract/rules/text';
import { addLocalMonths, getMonthBounds, toInstant, toLocalDate, toLocalTime } from '@/contract/rules/time';

test.each(['090 000 0001', '090.000.0001', '84900000001', '+84 0900000001', '900000001'])(
  '%s is one phone',
  (spelling) => {
    expect(normalizePhone(spelling)).toBe('+84900000001');
  },
);

test.each(['dang', 'ĐẶNG', 'Ðang', 'linh my'])('searching %s finds Đặng Mỹ Linh', (query) => {
  expect(matchesSearch('Đặng Mỹ Linh', query)).toBe(true);
});

test.each([
  [999, 'member'],
  [1000, 'silver'],
  [4999, 'silver'],
  [5000, 'gold'],
])('%i lifetime points are %s', (points, tier) => {
  expect(getTier(points)).toBe(tier);
});

test('money groups digits with dots', () => {
  expect(formatVnd(-2_200_000_000)).toBe('−2.200.000.000\u00a0₫');
});

test('a percentage has no floating-point error', () => {
  expect(applyPercent(1_000_000, 8.2)).toBe(82_000);
});

test('a year after a leap day is 28 February', () => {
  expect(toLocalDate(addLocalMonths(toInstant('2028-02-29', '01:00'), 12))).toBe('2029-02-28');
});

test('a leap February ends on the 29th', () => {
  expect(getMonthBounds('2028-02')).toEqual({ firstDate: '2028-02-01', lastDate: '2028-02-29' });
});

test('local time agrees with the zone database', () => {
  const formatter = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Asia/Ho_Chi_Minh',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const instants = fc.date({ min: new Date('1990-01-01'), max: new Date('2100-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(instants, (instant) => {
      expect(`${toLocalDate(instant)} ${toLocalTime(instant)}`).toBe(formatter.format(instant));
    }),
    { seed: 1 },
  );
});
