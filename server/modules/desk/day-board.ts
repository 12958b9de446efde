import type { BoardAppointment, BoardColumn, DayBoard } from '@/contract/routes/desk';
import { getEarliestStart, getLastBookableDate } from '@/contract/rules/booking-window';
import { listOffPeriods, type OffPeriod } from '@/contract/rules/day-board';
import {
  type BranchCalendar,
  getTherapistDays,
  listFreeSlots,
  type MinuteRange,
  SLOT_STEP_MINUTES,
  type TherapistCalendar,
  toEpochMinute,
} from '@/contract/rules/slots';
import { addDays, MINUTE_MS, toInstant } from '@/contract/rules/time';
import type { Db } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { matchStartDates, SELECT_APPOINTMENTS } from '../booking/queries';

interface BoardTherapist extends Pick<TherapistCalendar, 'id' | 'hireDate' | 'shifts'> {
  name: string;
  absences: OffPeriod[];
}

interface BranchDay extends Pick<BranchCalendar, 'openTime' | 'closeTime'> {
  date: string;
  isActive: boolean;
  closureName: string | null;
  therapists: BoardTherapist[];
}

function toIsoString(epochMinute: number): string {
  return new Date(epochMinute * MINUTE_MS).toISOString();
}

function getOpeningHours({ date, openTime, closeTime }: BranchDay): MinuteRange {
  return [toEpochMinute(toInstant(date, openTime)), toEpochMinute(toInstant(date, closeTime))];
}

function listBoardAppointments(db: Db, branchId: string, date: string): Promise<BoardAppointment[]> {
  return db.queryRows(sql`
    select appointment.*, (select is_unpaid(a) from appointments a where a.id = appointment.id)
    from (
      ${SELECT_APPOINTMENTS}
      where a.branch_id = ${branchId} and a.status <> 'cancelled' and ${matchStartDates(date, date)}) appointment
    order by start_at`);
}

/** A former therapist who is in `bookedTherapistIds` keeps a column, with no shifts. */
function loadBranchDay(
  db: Db,
  branchId: string,
  date: string,
  bookedTherapistIds: string[],
): Promise<BranchDay> {
  const isCurrentTherapist = sql`(e.branch_id = ${branchId} and e.job = 'therapist' and e.end_date is null)`;
  return db.queryRow(sql`
    select ${date}::date as date, b.open_time, b.close_time, b.active as is_active,
      (select name from closures
        where (branch_id = b.id or branch_id is null) and end_date >= ${date} and start_date <= ${date}
        limit 1) as closure_name,
      (select coalesce(json_agg(json_build_object(
          'id', e.user_id, 'name', (select name from users where id = e.user_id), 'hireDate', e.hire_date,
          'shifts', case when ${isCurrentTherapist} then rota.shifts else '[]' end,
          'absences', array(
            select json_build_object('reason', reason, 'range', array[epoch_minute(start_at), epoch_minute(end_at)])
            from absences
            where employee_id = e.user_id and end_at > ${toInstant(date)} and start_at < ${toInstant(addDays(date, 1))}
            order by start_at)
        ) order by e.user_id), '[]')
        from employees e left join rotas rota on rota.employee_id = e.user_id
        where (${isCurrentTherapist} and e.hire_date <= ${date}) or e.user_id = any(${bookedTherapistIds})
      ) as therapists
    from branches b where b.id = ${branchId}`);
}

function buildColumn(
  day: BranchDay,
  therapist: BoardTherapist,
  appointments: BoardAppointment[],
  now: Date,
): BoardColumn {
  const { date, openTime, closeTime } = day;
  const calendar: BranchCalendar = {
    openTime,
    closeTime,
    closures: day.closureName === null ? [] : [{ startDate: date, endDate: date }],
    therapists: [
      {
        ...therapist,
        bookings: appointments.map(({ startAt, endAt }) => [toEpochMinute(startAt), toEpochMinute(endAt)]),
        absences: therapist.absences.map((absence) => absence.range),
      },
    ],
  };
  const workingRanges = getTherapistDays(calendar, date)[0]?.workingRanges ?? [];
  const offPeriods = listOffPeriods(getOpeningHours(day), workingRanges, therapist.absences);
  const gapSearch = { date, durationMin: SLOT_STEP_MINUTES, earliestStart: getEarliestStart(now, 'desk') };
  const gaps = day.isActive && date <= getLastBookableDate(now) ? listFreeSlots(calendar, gapSearch) : [];

  return {
    therapistId: therapist.id,
    therapistName: therapist.name,
    appointments,
    offPeriods: offPeriods.map(({ reason, range: [start, end] }) => ({
      reason,
      startAt: toIsoString(start),
      endAt: toIsoString(end),
    })),
    gaps: gaps.map((startAt) => startAt.toISOString()),
  };
}

export async function getDayBoard(db: Db, branchId: string, date: string): Promise<DayBoard> {
  const appointments = await listBoardAppointments(db, branchId, date);
  const bookedTherapistIds = [...new Set(appointments.map(({ therapistId }) => therapistId))];
  const day = await loadBranchDay(db, branchId, date, bookedTherapistIds);
  const [opening, closing] = getOpeningHours(day);

  return {
    date,
    startAt: toIsoString(Math.min(opening, ...appointments.map(({ startAt }) => toEpochMinute(startAt)))),
    endAt: toIsoString(Math.max(closing, ...appointments.map(({ endAt }) => toEpochMinute(endAt)))),
    closureName: day.closureName,
    columns: day.therapists.map((therapist) => {
      const ownAppointments = appointments.filter(({ therapistId }) => therapistId === therapist.id);
      return buildColumn(day, therapist, ownAppointments, db.now);
    }),
  };
}
