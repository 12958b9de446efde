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
  toMinuteRange,
} from '@/contract/rules/slots';
import { addDays, MINUTE_MS, toInstant } from '@/contract/rules/time';
import type { Db } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { APPOINTMENT_COLUMNS, FROM_APPOINTMENTS, matchStartDates } from '../booking/queries';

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

type MinuteFormatter = (epochMinute: number) => string;

/** Formats as ISO 8601, each minute once: the columns repeat the same few times, and `toISOString` is slow. */
function createMinuteFormatter(): MinuteFormatter {
  const texts = new Map<number, string>();
  return (epochMinute) => {
    const text = texts.get(epochMinute) ?? new Date(epochMinute * MINUTE_MS).toISOString();
    texts.set(epochMinute, text);
    return text;
  };
}

function getOpeningHours({ date, openTime, closeTime }: BranchDay): MinuteRange {
  return [toEpochMinute(toInstant(date, openTime)), toEpochMinute(toInstant(date, closeTime))];
}

function listBoardAppointments(db: Db, branchId: string, date: string): Promise<BoardAppointment[]> {
  return db.queryRows(sql`
    select ${APPOINTMENT_COLUMNS}, is_unpaid(a) ${FROM_APPOINTMENTS}
    where a.branch_id = ${branchId} and a.status <> 'cancelled' and ${matchStartDates(date, date)}
    order by a.start_at`);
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

function buildColumns(day: BranchDay, appointments: BoardAppointment[], now: Date): BoardColumn[] {
  const { date, openTime, closeTime } = day;
  const closures = day.closureName === null ? [] : [{ startDate: date, endDate: date }];
  const openingHours = getOpeningHours(day);
  const isBookable = day.isActive && date <= getLastBookableDate(now);
  const gapSearch = { date, durationMin: SLOT_STEP_MINUTES, earliestStart: getEarliestStart(now, 'desk') };
  const formatMinute = createMinuteFormatter();

  return day.therapists.map(({ id, name, hireDate, shifts, absences }) => {
    const ownAppointments = appointments.filter(({ therapistId }) => therapistId === id);
    const bookings = ownAppointments.map(toMinuteRange);
    const therapist = { id, hireDate, shifts, bookings, absences: absences.map(({ range }) => range) };
    const calendar: BranchCalendar = { openTime, closeTime, closures, therapists: [therapist] };
    const workingRanges = getTherapistDays(calendar, date)[0]?.workingRanges ?? [];
    const gaps = isBookable ? listFreeSlots(calendar, gapSearch) : [];
    return {
      therapistId: id,
      therapistName: name,
      appointments: ownAppointments,
      offPeriods: listOffPeriods(openingHours, workingRanges, absences).map(
        ({ reason, range: [start, end] }) => ({
          reason,
          startAt: formatMinute(start),
          endAt: formatMinute(end),
        }),
      ),
      gaps: gaps.map((startAt) => formatMinute(toEpochMinute(startAt))),
    };
  });
}

export async function getDayBoard(db: Db, branchId: string, date: string): Promise<DayBoard> {
  const appointments = await listBoardAppointments(db, branchId, date);
  const bookedTherapistIds = [...new Set(appointments.map(({ therapistId }) => therapistId))];
  const day = await loadBranchDay(db, branchId, date, bookedTherapistIds);

  // ISO 8601 instants in UTC compare as text.
  let startAt = toInstant(date, day.openTime).toISOString();
  let endAt = toInstant(date, day.closeTime).toISOString();
  for (const appointment of appointments) {
    if (appointment.startAt < startAt) startAt = appointment.startAt;
    if (appointment.endAt > endAt) endAt = appointment.endAt;
  }
  return {
    date,
    startAt,
    endAt,
    closureName: day.closureName,
    columns: buildColumns(day, appointments, db.now),
  };
}
