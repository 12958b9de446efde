import type { Appointment } from '@/contract/routes/appointments';
import type { Course } from '@/contract/routes/courses';
import { getChangeDeadline } from '@/contract/rules/booking-window';
import { groupDigits } from '@/contract/rules/money';
import { formatDate, toLocalTime } from '@/contract/rules/time';
import { summarizeAppointment } from '../booking/messages';
import type { NotificationTexts } from '../notifications/send-notification';

export type CourseFacts = Pick<Course, 'name' | 'sessionsLeft' | 'expiresOn'>;

function formatEnglishCount(count: number, noun: string): string {
  return count === 1 ? `1 ${noun}` : `${groupDigits(count)} ${noun}s`;
}

export function describeFinalReminder(appointment: Appointment): NotificationTexts {
  const summary = summarizeAppointment(appointment);
  const deadline = toLocalTime(getChangeDeadline(appointment.startAt));
  return {
    vi: { title: 'Sắp đến giờ hẹn', body: `${summary}. Bạn có thể đổi hoặc hủy lịch đến ${deadline}.` },
    en: {
      title: 'Your appointment is coming up',
      body: `${summary}. You can move or cancel it until ${deadline}.`,
    },
  };
}

export function describeVisitDue({ name, sessionsLeft }: CourseFacts): NotificationTexts {
  return {
    vi: { title: 'Đã đến lúc đặt buổi tiếp theo', body: `${name} còn ${sessionsLeft} buổi.` },
    en: {
      title: 'Your next visit is due',
      body: `${name} has ${formatEnglishCount(sessionsLeft, 'visit')} left.`,
    },
  };
}

export function describeCourseExpiry({ name, sessionsLeft, expiresOn }: CourseFacts): NotificationTexts {
  const date = formatDate(expiresOn);
  return {
    vi: {
      title: 'Liệu trình sắp hết hạn',
      body: `${name} còn ${sessionsLeft} buổi, dùng được đến hết ${date}.`,
    },
    en: {
      title: 'Your course expires soon',
      body: `${name} has ${formatEnglishCount(sessionsLeft, 'visit')} left, valid until ${date}.`,
    },
  };
}

export function describePointsExpiry(points: number, expiresOn: string): NotificationTexts {
  const date = formatDate(expiresOn);
  return {
    vi: { title: 'Điểm thưởng sắp hết hạn', body: `${groupDigits(points)} điểm sẽ hết hạn ngày ${date}.` },
    en: {
      title: 'Your points expire soon',
      body: `${formatEnglishCount(points, 'point')} will expire on ${date}.`,
    },
  };
}
