import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';

/** What a notification is about, which decides the screen that its `refId` opens. */
export const NOTIFICATION_KINDS = [
  'appointment',
  'reminder',
  'handover',
  'waitlist',
  'course',
  'points',
  'promotion',
  'order',
  'bill',
  'news',
  'leave',
  'leave_approval',
  'payslip',
  'stock',
  'statement',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const notificationsErrors = {} as const satisfies ErrorTable;

export const notificationsRoutes = {} satisfies RouteTable;
