import { createFieldError } from '@/contract/api-error';
import type { ParsedInput } from '@/contract/routes';
import type { Rota } from '@/contract/routes/rota';
import { toShifts, toWorkingDays } from '@/contract/rules/rota';
import type { Shift } from '@/contract/rules/slots';
import type { Page } from '@/contract/schemas';
import type { Db, Transaction } from '@/server/db/database';
import { queryPage } from '@/server/db/pagination';
import { type Sql, sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import { ABSENCE_COLUMNS } from './absences';

type RotaRow = Omit<Rota, 'workingDays'> & { shifts: Shift[] | null };

function selectRotas(db: Db, scope: Scope, branchId?: string): Sql {
  return sql`
    select e.user_id as id, e.branch_id, e.title, u.name, u.avatar_url, b.open_time, b.close_time,
      rota.shifts, rota.service_ids,
      (select coalesce(json_agg(absence order by "startDate"), '[]') from (
        select ${ABSENCE_COLUMNS} from absences
        where employee_id = e.user_id and end_at > ${db.now} and reason <> 'leave') absence
      ) as absences
    from employees e
    join users u on u.id = e.user_id
    join branches b on b.id = e.branch_id
    left join rotas rota on rota.employee_id = e.user_id
    where e.job = 'therapist' and e.end_date is null and ${scope.matchBranch(sql`e.branch_id`, branchId)}`;
}

function toRota({ shifts, ...row }: RotaRow): Rota {
  return { ...row, workingDays: shifts && toWorkingDays(shifts) };
}

export async function listRotas(db: Db, scope: Scope, input: ParsedInput<'listRotas'>): Promise<Page<Rota>> {
  const query = selectRotas(db, scope, input.branchId);
  const page = await queryPage<RotaRow>(db, query, { ...input, sortBy: 'name', order: 'asc' });
  return { ...page, items: page.items.map(toRota) };
}

/** Refuses with `not_found` unless `employeeId` is a current therapist within `scope`. */
export async function getRota(db: Db, scope: Scope, employeeId: string): Promise<Rota> {
  return toRota(await db.queryRow(sql`${selectRotas(db, scope)} and e.user_id = ${employeeId}`));
}

async function assertServicesExist(db: Db, serviceIds: string[]): Promise<void> {
  const { count } = await db.queryRow<{ count: number }>(
    sql`select count(*) from services where id = any(${serviceIds})`,
  );
  if (count !== serviceIds.length) throw createFieldError('serviceIds', 'invalid');
}

export async function saveRota(
  tx: Transaction,
  { id, workingDays, serviceIds }: ParsedInput<'updateRota'>,
): Promise<void> {
  if (serviceIds) await assertServicesExist(tx, serviceIds);
  const shifts = workingDays && JSON.stringify(toShifts(workingDays));
  tx.send(sql`
    insert into rotas (employee_id, shifts, service_ids) values (${id}, ${shifts}, ${serviceIds})
    on conflict (employee_id) do update set shifts = excluded.shifts, service_ids = excluded.service_ids`);
}
