import { z } from 'zod';
import { ACCESS } from '../access';
import { LIMITS } from '../limits';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import {
  createPageSchema,
  emptySchema,
  idInputSchema,
  idSchema,
  instantSchema,
  pageInputSchema,
} from '../schemas';
import { codeSchema } from './auth';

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

const MAX_EMAIL_LENGTH = 254;

const kindSchema = z.enum(NOTIFICATION_KINDS);

/** `promotion` follows the marketing opt-in instead. */
const optOutKindSchema = kindSchema.exclude(['promotion']);
export type OptOutKind = z.output<typeof optOutKindSchema>;

const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  title: z.string(),
  body: z.string(),
  kind: kindSchema,
  refId: idSchema.nullable(),
  branchId: idSchema.nullable(),
  readAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Notification = z.output<typeof notificationSchema>;

const notificationSettingsSchema = z.object({
  mutedKinds: z.array(optOutKindSchema),
  smsEnabled: z.boolean(),
  /** The confirmed address. */
  email: z.string().nullable(),
  /** False when the server has no SMTP settings. */
  emailAvailable: z.boolean(),
  marketingOptedInAt: instantSchema.nullable(),
});
export type NotificationSettings = z.output<typeof notificationSettingsSchema>;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .refine((text) => z.regexes.email.test(text), 'invalid_email');

const deviceTokenInputSchema = z.object({
  token: z.string().regex(/^[\x21-\x7e]{1,512}$/),
  platform: z.enum(['ios', 'android', 'web']),
});

export const notificationsErrors = { email_unavailable: 503 } as const satisfies ErrorTable;

export const inboxRoutes = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: "List the caller's inbox in their language, latest first",
    access: ACCESS.signedIn,
    input: pageInputSchema,
    output: createPageSchema(notificationSchema),
  },
  getUnreadCount: {
    method: 'GET',
    path: '/notifications/unread-count',
    summary: `Count the caller's unread notifications, up to ${LIMITS.unreadCount}`,
    access: ACCESS.signedIn,
    input: emptySchema,
    output: z.object({ unreadCount: z.int() }),
  },
  markNotificationRead: {
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark one notification as read',
    access: ACCESS.signedIn,
    input: idInputSchema,
    output: notificationSchema,
  },
  markAllNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: "Mark the caller's whole inbox as read",
    access: ACCESS.signedIn,
    input: emptySchema,
    output: emptySchema,
  },
} satisfies RouteTable;

export const notificationSettingsRoutes = {
  getNotificationSettings: {
    method: 'GET',
    path: '/me/notification-settings',
    summary: "Read the caller's notification settings",
    access: ACCESS.signedIn,
    input: emptySchema,
    output: notificationSettingsSchema,
  },
  updateNotificationSettings: {
    method: 'PATCH',
    path: '/me/notification-settings',
    summary: "Change the caller's notification settings. A muted kind is sent on no channel",
    access: ACCESS.signedIn,
    input: z
      .object({
        mutedKinds: z.array(optOutKindSchema).max(NOTIFICATION_KINDS.length),
        smsEnabled: z.boolean(),
        marketingOptIn: z.boolean(),
      })
      .partial(),
    output: notificationSettingsSchema,
  },
  requestEmailCode: {
    method: 'POST',
    path: '/me/email/code',
    summary: 'Send a confirmation code to an e-mail address',
    access: ACCESS.signedIn,
    input: z.object({ email: emailSchema }),
    output: z.object({ resendAfterSeconds: z.int() }),
  },
  confirmEmail: {
    method: 'PUT',
    path: '/me/email',
    summary: "Set the caller's e-mail address, with the code that was sent to it",
    access: ACCESS.signedIn,
    input: z.object({ email: emailSchema, code: codeSchema }),
    output: notificationSettingsSchema,
  },
  removeEmail: {
    method: 'DELETE',
    path: '/me/email',
    summary: "Remove the caller's e-mail address",
    access: ACCESS.signedIn,
    input: emptySchema,
    output: notificationSettingsSchema,
  },
} satisfies RouteTable;

export const deviceTokenRoutes = {
  registerDeviceToken: {
    method: 'POST',
    path: '/device-tokens',
    summary: "Store the push token of the caller's session, in place of its earlier one",
    access: ACCESS.signedIn,
    status: 201,
    input: deviceTokenInputSchema,
    output: deviceTokenInputSchema.extend({ userId: idSchema, updatedAt: instantSchema }),
  },
  deleteDeviceToken: {
    method: 'DELETE',
    path: '/device-tokens/:token',
    summary: "Delete one of the caller's push tokens",
    access: ACCESS.signedIn,
    input: deviceTokenInputSchema.pick({ token: true }),
    output: emptySchema,
  },
} satisfies RouteTable;

export const notificationsRoutes = { ...inboxRoutes, ...notificationSettingsRoutes, ...deviceTokenRoutes };
