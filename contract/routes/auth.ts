import { z } from 'zod';
import { ACCESS } from '../access';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import { CODE_LENGTH } from '../rules/sign-in';
import { emptySchema, languageSchema, nameSchema, phoneSchema } from '../schemas';
import { userSchema } from './profile';
import { roleAssignmentSchema } from './roles';

export const codeSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`));

export const authErrors = {
  country_not_supported: 400,
  wrong_code: 401,
  code_expired: 401,
  sms_unavailable: 503,
} as const satisfies ErrorTable;

export const authRoutes = {
  requestCode: {
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'Send a one-time code by SMS',
    access: 'public',
    input: z.object({ phone: phoneSchema, language: languageSchema.optional() }),
    output: z.object({ resendAfterSeconds: z.int() }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Exchange a one-time code for a session token. A new phone needs `name`',
    access: 'public',
    input: z.object({
      phone: phoneSchema,
      code: codeSchema,
      name: nameSchema.optional(),
      language: languageSchema.optional(),
    }),
    output: z.object({ token: z.string(), user: userSchema, roles: z.array(roleAssignmentSchema) }),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the current session',
    access: ACCESS.signedIn,
    input: emptySchema,
    output: emptySchema,
  },
} satisfies RouteTable;
