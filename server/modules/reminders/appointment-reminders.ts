import type { Appointment } from '@/contract/routes/appointments';
import {
  DAY_BEFORE_REMINDER_MINUTES,
  FINAL_REMINDER_MINUTES,
  getFinalReminderHorizon,
} from '@/contract/rules/reminders';
import { addMinutes } from '@/contract/rules/time';
import { type Sql, sql } from '@/server/db/sql';
import { describeAppointment } from '../booking/messages';
import { SELECT_APPOINTMENTS } from '../booking/queries';
import { describeFinalReminder } from './messages';
import { createReminderSweep, type DueReminder } from './reminder-sweep';

/** Leaves out an appointment booked or moved less than `leadMinutes` ahead, whose customer has just been told. */
function selectAppointments(range: { after: Date; until: Date; leadMinutes: number }): Sql {
  return sql`
    select *, customer_id as user_id, id as ref_id, start_at as target_at from (
      ${SELECT_APPOINTMENTS}
      where a.status in ('pending', 'confirmed') and a.checked_in_at is null and not a.needs_handover
        and a.start_at > ${range.after} and a.start_at <= ${range.until}
        and not exists (
          select 1 from appointment_events event
          where event.appointment_id = a.id and event.type in ('pending', 'moved')
            and event.at > a.start_at - make_interval(mins => ${range.leadMinutes}))) appointment`;
}

export const sendDayBeforeReminders = createReminderSweep<DueReminder & Appointment>({
  type: 'appointment_day_before',
  selectDue: (now) =>
    selectAppointments({
      // After an outage, the final reminder replaces a day-before reminder that is still unsent.
      after: getFinalReminderHorizon(now),
      until: addMinutes(now, DAY_BEFORE_REMINDER_MINUTES),
      leadMinutes: DAY_BEFORE_REMINDER_MINUTES,
    }),
  buildNotification: (appointment) => ({
    kind: 'reminder',
    refId: appointment.id,
    texts: describeAppointment('reminder', appointment),
    smsUserIds: [appointment.customerId],
    keepsUnsentSms: true,
  }),
});

export const sendFinalReminders = createReminderSweep<DueReminder & Appointment>({
  type: 'appointment_final',
  selectDue: (now) =>
    selectAppointments({
      after: now,
      until: getFinalReminderHorizon(now),
      leadMinutes: FINAL_REMINDER_MINUTES,
    }),
  buildNotification: (appointment) => ({
    kind: 'reminder',
    refId: appointment.id,
    texts: describeFinalReminder(appointment),
    keepsUnsentSms: true,
  }),
});
