import { expect, test } from 'vitest';
import { listWorkingDates } from '@/contract/rules/leave';
import { calculatePayslipLines, sumPayslipLines } from '@/contract/rules/payroll';

// March 2027 has 27 working days, so a salary of 8,100,000 ₫ is 300,000 ₫ a day.
const WORKING_DATES = listWorkingDates('2027-03-01', '2027-03-31', []);

function calculateTotals({ unpaidLeave = [], ...period } = {}) {
  const salaryPeriods = [{ baseSalaryVnd: 8_100_000, startDate: '2025-01-06', endDate: null, ...period }];
  return sumPayslipLines(
    calculatePayslipLines({ salaryPeriods, commissionVnd: 0, unpaidLeave }, WORKING_DATES),
  );
}

test('a full month pays the whole salary', () => {
  expect(calculateTotals({ baseSalaryVnd: 8_000_000 }).baseVnd).toBe(8_000_000);
});

test('a joiner is paid from the hire date, included', () => {
  expect(calculateTotals({ startDate: '2027-03-22' }).baseVnd).toBe(2_700_000);
});

test('a leaver is paid to the last day, included', () => {
  expect(calculateTotals({ endDate: '2027-03-08' }).baseVnd).toBe(2_100_000);
});

test('pro rata pay is rounded once, not per day', () => {
  // 8,000,000 × 15 / 27 = 4,444,444.4; 15 rounded days would give 4,444,440.
  expect(calculateTotals({ baseSalaryVnd: 8_000_000, startDate: '2027-03-15' }).baseVnd).toBe(4_444_444);
});

test("half a day of unpaid leave costs half a day's pay", () => {
  expect(calculateTotals({ unpaidLeave: [{ date: '2027-03-06', days: 0.5 }] }).deductionVnd).toBe(150_000);
});

test('unpaid leave after the last day is not deducted', () => {
  const unpaidLeave = [{ date: '2027-03-09', days: 1 }];
  expect(calculateTotals({ endDate: '2027-03-08', unpaidLeave }).deductionVnd).toBe(0);
});

test('a whole month of unpaid leave gives a net pay of zero', () => {
  const unpaidLeave = WORKING_DATES.map((date) => ({ date, days: 1 }));
  expect(calculateTotals({ baseSalaryVnd: 8_000_000, unpaidLeave }).netVnd).toBe(0);
});

test('a salary that covers only a Sunday gives no line', () => {
  const salaryPeriods = [
    { baseSalaryVnd: 5_400_000, startDate: '2027-03-07', endDate: '2027-03-07' },
    { baseSalaryVnd: 8_100_000, startDate: '2027-03-08', endDate: null },
  ];
  const lines = calculatePayslipLines({ salaryPeriods, commissionVnd: 0, unpaidLeave: [] }, WORKING_DATES);
  expect(lines).toMatchObject([{ days: 21, amountVnd: 6_300_000 }]);
});
