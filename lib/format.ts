import i18next, { t } from 'i18next';
import { formatVnd, groupDigits } from '@/contract/rules/money';
import { formatDate, getWeekday, type Instant, toLocalTime } from '@/contract/rules/time';

/** `8,5` in Vietnamese and `8.5` in English. */
export function formatDecimal(value: number): string {
  return i18next.language === 'vi' ? String(value).replace('.', ',') : String(value);
}

export function formatSignedCount(count: number): string {
  return (count > 0 ? '+' : '') + groupDigits(count);
}

export function formatSignedVnd(amountVnd: number): string {
  return (amountVnd > 0 ? '+' : '') + formatVnd(amountVnd);
}

/** 0 is Sunday. */
export function formatWeekday(weekday: number): string {
  return t('common.weekdays', { returnObjects: true })[weekday] ?? '';
}

/** `T7 09/01` or `Sat 09/01`. */
export function formatShortDate(date: string): string {
  return `${formatWeekday(getWeekday(date))} ${formatDate(date).slice(0, 5)}`;
}

/** `Tháng 3` or `March`, for a date or a month. */
export function formatMonthName(date: string): string {
  return t('common.months', { returnObjects: true })[Number(date.slice(5, 7)) - 1] ?? '';
}

export function formatTimeRange(startAt: Instant, endAt: Instant): string {
  return `${toLocalTime(startAt)}–${toLocalTime(endAt)}`;
}

/** `+84900000001` as `090 000 0001`. A foreign number stays in E.164. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+84(\d{2})(\d{3})(\d{4})$/, '0$1 $2 $3');
}

/** A deleted account has an empty name. */
export function formatPersonName(name: string): string {
  return name || t('common.deletedAccount');
}

/** Joins the parts of a subtitle with a middle dot, skipping absent ones. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Puts each part of a subtitle on its own line, skipping absent ones. For parts too long to share a phone's line. */
export function joinLines(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join('\n');
}

/** A wait, rounded up to its largest unit. */
export function formatDuration(seconds: number): string {
  if (seconds <= 60) return t('common.duration.seconds', { count: seconds });
  if (seconds <= 3600) return t('common.duration.minutes', { count: Math.ceil(seconds / 60) });
  return t('common.duration.hours', { count: Math.ceil(seconds / 3600) });
}
