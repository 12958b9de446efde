import type { Job } from '@/contract/access';
import { DEFAULT_ANNUAL_LEAVE_DAYS, employmentSchema } from '@/contract/routes/employees';
import { foldText } from '@/contract/rules/text';
import { sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { handOverAppointments } from '../../booking/handover';
import { hireEmployee } from '../../people/employees';
import {
  type CellParser,
  CellProblem,
  createDecimalParser,
  createIntegerParser,
  parseDate,
  parseName,
  parsePercent,
  parsePhone,
} from '../cell-parsers';
import type { Importer, ImportPlan } from '../importer';

const JOBS_BY_FOLDED_NAME = new Map<string, Job>([
  ['therapist', 'therapist'],
  ['ky thuat vien', 'therapist'],
  ['ki thuat vien', 'therapist'],
  ['ktv', 'therapist'],
  ['receptionist', 'receptionist'],
  ['le tan', 'receptionist'],
  ['tiep tan', 'receptionist'],
]);
const DEFAULT_TITLES: Record<Job, string> = { therapist: 'Kỹ thuật viên', receptionist: 'Lễ tân' };

interface EmployeeRow {
  name: string;
  phone: string;
  job: Job;
  baseSalaryVnd: number;
  hireDate: string;
  title: string | null;
  annualLeaveDays: number;
  serviceCommissionPct: number;
  productCommissionPct: number;
}

interface Employment {
  phone: string;
  branchId: string;
  endDate: string | null;
}

const parseJob: CellParser<Job> = (cell) =>
  JOBS_BY_FOLDED_NAME.get(foldText(String(cell))) ?? new CellProblem('unknown_job');

/** Someone whom the branch employs, or once employed, stays unchanged. */
export function createEmployeeImporter(branchId: string, scope: Scope): Importer<EmployeeRow, EmployeeRow> {
  return {
    kind: 'employees',
    branchId,
    cellParsers: {
      name: parseName,
      phone: parsePhone,
      job: parseJob,
      baseSalaryVnd: createIntegerParser(employmentSchema.shape.baseSalaryVnd),
      hireDate: parseDate,
      title: parseName,
      annualLeaveDays: createDecimalParser(employmentSchema.shape.annualLeaveDays),
      serviceCommissionPct: parsePercent,
      productCommissionPct: parsePercent,
    },
    defaults: {
      annualLeaveDays: DEFAULT_ANNUAL_LEAVE_DAYS,
      serviceCommissionPct: 0,
      productCommissionPct: 0,
    },
    uniqueFields: ['phone'],

    async planChanges(db, rows) {
      const employments = await db.queryRows<Employment>(sql`
        select person.phone, employee.branch_id, employee.end_date
        from users person join employees employee on employee.user_id = person.id
        where person.phone = any(${rows.map((row) => row.values.phone)})`);
      const plan: ImportPlan<EmployeeRow> = { changes: [], problems: [] };
      for (const { rowNumber, values } of rows) {
        const employment = employments.find(({ phone }) => phone === values.phone);
        if (employment?.branchId === branchId) continue;
        if (employment && !employment.endDate) {
          plan.problems.push({ row: rowNumber, column: 'phone', code: 'employed_elsewhere' });
        } else {
          plan.changes.push(values);
        }
      }
      return plan;
    },

    async applyChanges(tx, rows) {
      for (const row of rows) {
        await hireEmployee(tx, scope, { ...row, branchId, title: row.title ?? DEFAULT_TITLES[row.job] });
      }
      await handOverAppointments(tx, { branchId, byUserId: scope.userId });
    },
  };
}
