import type { Appointment } from '@/contract/routes/appointments';
import { formatDateTime } from '@/contract/rules/time';
import type { Language } from '@/contract/schemas';
import type { NotificationTexts } from '../notifications/send-notification';

const TITLES = {
  pending: { vi: 'Lịch hẹn mới', en: 'New appointment' },
  confirmed: { vi: 'Lịch hẹn đã được xác nhận', en: 'Appointment confirmed' },
  moved: { vi: 'Lịch hẹn đã đổi giờ', en: 'Appointment moved' },
  reassigned: { vi: 'Lịch hẹn đã đổi kỹ thuật viên', en: 'Appointment has a new therapist' },
  unassigned: { vi: 'Lịch hẹn đã chuyển cho đồng nghiệp', en: 'Appointment passed to a colleague' },
  cancelled: { vi: 'Lịch hẹn đã hủy', en: 'Appointment cancelled' },
  no_show: { vi: 'Lịch hẹn bị bỏ lỡ', en: 'Appointment missed' },
  needs_handover: { vi: 'Lịch hẹn cần sắp xếp lại', en: 'Appointment needs rearranging' },
  handover_cleared: { vi: 'Lịch hẹn vẫn diễn ra như đã đặt', en: 'Appointment goes ahead as booked' },
  reminder: { vi: 'Nhắc lịch hẹn', en: 'Appointment reminder' },
  slot_freed: { vi: 'Đã có giờ trống cho bạn', en: 'A time has opened up' },
} satisfies Record<string, Record<Language, string>>;

type AppointmentMessage = keyof typeof TITLES;
type AppointmentFacts = Pick<Appointment, 'serviceName' | 'startAt' | 'branchName'>;

export function isAppointmentMessage(eventType: string): eventType is AppointmentMessage {
  return eventType in TITLES;
}

export function summarizeAppointment({ serviceName, startAt, branchName }: AppointmentFacts): string {
  return `${serviceName} · ${formatDateTime(startAt)} · ${branchName}`;
}

/** Names no person, so the same text serves the customer, the therapist and the desk. */
export function describeAppointment(
  message: AppointmentMessage,
  appointment: AppointmentFacts,
): NotificationTexts {
  const body = summarizeAppointment(appointment);
  return { vi: { title: TITLES[message].vi, body }, en: { title: TITLES[message].en, body } };
}
