import { sumBy } from './money';

export const PAYSLIP_LINE_KINDS = ['base', 'commission', 'allowance', 'deduction'] as const;
export type PayslipLineKind = (typeof PAYSLIP_LINE_KINDS)[number];

/** The four totals: `baseVnd`, `commissionVnd`, `allowanceVnd` and `deductionVnd`. */
type PayslipAmounts = Record<`${PayslipLineKind}Vnd`, number>;

export function sumPayslipLines(
  lines: readonly { kind: PayslipLineKind; amountVnd: number }[],
): PayslipAmounts & { netVnd: number } {
  const sumKind = (kind: PayslipLineKind): number =>
    sumBy(lines, (line) => (line.kind === kind ? line.amountVnd : 0));
  const baseVnd = sumKind('base');
  const commissionVnd = sumKind('commission');
  const allowanceVnd = sumKind('allowance');
  const deductionVnd = sumKind('deduction');
  const netVnd = baseVnd + commissionVnd + allowanceVnd - deductionVnd;
  return { baseVnd, commissionVnd, allowanceVnd, deductionVnd, netVnd };
}

/** Days at one salary. Both dates are included; `endDate` is null while the period lasts. */
interface SalaryPeriod {
  baseSalaryVnd: number;
  startDate: string;
  endDate: string | null;
}

/** One employee's facts for one month. */
export interface PayBasis {
  /** The periods that have a day in the month, earliest first. */
  salaryPeriods: SalaryPeriod[];
  commissionVnd: number;
  /** Approved unpaid leave; `days` is 1 or 0.5. */
  unpaidLeave: { date: string; days: number }[];
}

export interface CalculatedLine {
  kind: PayslipLineKind;
  source: 'salary' | 'commission' | 'unpaid_leave';
  amountVnd: number;
  days?: number;
  workingDays?: number;
}

function findSalaryOnDate(periods: readonly SalaryPeriod[], date: string): number | undefined {
  const period = periods.find(({ startDate, endDate }) => startDate <= date && (!endDate || date <= endDate));
  return period?.baseSalaryVnd;
}

function prorateSalary(
  salaryVnd: number,
  days: number,
  workingDays: number,
): Pick<CalculatedLine, 'amountVnd' | 'days' | 'workingDays'> {
  const amountVnd = days === workingDays ? salaryVnd : Math.round((salaryVnd * days) / workingDays);
  return { amountVnd, days, workingDays };
}

/** The lines that a payroll run writes. A day's pay is that day's salary divided by the month's `workingDates`. */
export function calculatePayslipLines(basis: PayBasis, workingDates: readonly string[]): CalculatedLine[] {
  const { salaryPeriods, commissionVnd, unpaidLeave } = basis;
  const workingDays = workingDates.length;
  const lines: CalculatedLine[] = [];
  const deductions: CalculatedLine[] = [];

  for (const salaryVnd of new Set(salaryPeriods.map((period) => period.baseSalaryVnd))) {
    const dates = workingDates.filter((date) => findSalaryOnDate(salaryPeriods, date) === salaryVnd);
    if (dates.length === 0) continue;
    const unpaidDays = sumBy(unpaidLeave, ({ date, days }) => (dates.includes(date) ? days : 0));
    lines.push({ kind: 'base', source: 'salary', ...prorateSalary(salaryVnd, dates.length, workingDays) });
    if (unpaidDays === 0) continue;
    deductions.push({
      kind: 'deduction',
      source: 'unpaid_leave',
      ...prorateSalary(salaryVnd, unpaidDays, workingDays),
    });
  }
  if (commissionVnd !== 0) lines.push({ kind: 'commission', source: 'commission', amountVnd: commissionVnd });
  return [...lines, ...deductions];
}
