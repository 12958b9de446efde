import { DAY_MS, MINUTE_MS } from './time';

export const CODE_LENGTH = 6;
export const CODE_VALIDITY_MINUTES = 5;
export const CODE_MAX_ATTEMPTS = 5;
export const CODE_RESEND_SECONDS = 30;
export const SESSION_IDLE_DAYS = 60;

const CODE_REQUEST_LIMITS = [
  { count: 1, windowMs: CODE_RESEND_SECONDS * 1000 },
  { count: 5, windowMs: 60 * MINUTE_MS },
  { count: 10, windowMs: DAY_MS },
];

/** Seconds until a phone may ask for a code again; 0 when it may now. `requestTimes` is newest first. */
export function getCodeRetrySeconds(requestTimes: readonly string[], now: Date): number {
  const delaysMs = CODE_REQUEST_LIMITS.map(({ count, windowMs }) => {
    const blockingRequestTime = requestTimes[count - 1];
    return blockingRequestTime ? Date.parse(blockingRequestTime) + windowMs - now.getTime() : 0;
  });
  return Math.ceil(Math.max(0, ...delaysMs) / 1000);
}
