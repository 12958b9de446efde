import { type Instant, toLocalTime } from '@/contract/rules/time';

export const DAY_PARTS = ['morning', 'afternoon', 'evening'] as const;

export function getDayPart(instant: Instant): (typeof DAY_PARTS)[number] {
  const time = toLocalTime(instant);
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}
