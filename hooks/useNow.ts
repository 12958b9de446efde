import { useEffect, useState } from 'react';
import { toLocalDate } from '@/contract/rules/time';

/** The current time, refreshed every `intervalMs`. */
export function useNow(intervalMs = 30_000): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}

/** Today's date in Vietnam. */
export function useToday(): string {
  return toLocalDate(useNow());
}
