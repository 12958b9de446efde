import { toInstant } from '@/contract/rules/time';

/** Every test server's clock starts on this Monday, at 08:00 in Vietnam, and moves only when told. */
export const TODAY = '2027-03-01';
export const TOMORROW = '2027-03-02';
export const START_TIME = toInstant(TODAY, '08:00');

let phoneCount = 0;
export function createPhone() {
  phoneCount += 1;
  return `+8491${String(phoneCount).padStart(7, '0')}`;
}
