import { ApiError } from '../api-error';

const MAX_FUTURE_APPOINTMENTS = 3;

/** `futureCount` is the customer's other pending and confirmed appointments that have yet to start. */
export function assertBookingLimit(futureCount: number): void {
  if (futureCount >= MAX_FUTURE_APPOINTMENTS) {
    throw new ApiError('too_many_appointments', { limit: MAX_FUTURE_APPOINTMENTS });
  }
}
