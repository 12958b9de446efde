import { sumBy } from './money';

export const PAYSLIP_LINE_KINDS = ['base', 'commission', 'allowance', 'deduction'] as const;
export type PayslipLineKind = (typeof PAYSLIP_LINE_KINDS)[number];

/** The four totals: `baseVnd`, `commissionVnd`, `allowanceVnd` and `deductionVnd`. */
export type PayslipAmounts = Record<`${PayslipLineKind}Vnd`, number>;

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

/** One employee's facts for one month. */
export interface PayBasis {
  baseSalaryVnd: number;
  hireDate: string;
  endDate: string | null;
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

/** The lines that a payroll run writes. A day's pay is the base salary divided by the month's `workingDates`. */
export function calculatePayslipLines(basis: PayBasis, workingDates: readonly string[]): CalculatedLine[] {
  const { baseSalaryVnd, hireDate, endDate, commissionVnd } = basis;
  const workingDays = workingDates.length;
  const employedDates = workingDates.filter((date) => date >= hireDate && (!endDate || date <= endDate));
  const unpaidDays = sumBy(basis.unpaidLeave, ({ date, days }) => (employedDates.includes(date) ? days : 0));

  function prorateSalary(days: number): Pick<CalculatedLine, 'amountVnd' | 'days' | 'workingDays'> {
    const amountVnd = days === workingDays ? baseSalaryVnd : Math.round((baseSalaryVnd * days) / workingDays);
    return { amountVnd, days, workingDays };
  }

  const lines: CalculatedLine[] = [
    { kind: 'base', source: 'salary', ...prorateSalary(employedDates.length) },
  ];
  if (commissionVnd !== 0) lines.push({ kind: 'commission', source: 'commission', amountVnd: commissionVnd });
  if (unpaidDays > 0) lines.push({ kind: 'deduction', source: 'unpaid_leave', ...prorateSalary(unpaidDays) });
  return lines;
}
