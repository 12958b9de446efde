import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const baseUrlSchema = httpUrlSchema.overwrite((url) => url.replace(/\/+$/, ''));
const countSchema = z.coerce.number().int().min(1);

function isSmsTemplate(template: string): boolean {
  try {
    JSON.parse(template);
  } catch {
    return false;
  }
  return template.includes('{{to}}') && template.includes('{{text}}');
}

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// address'),
  DATABASE_POOL_SIZE: countSchema.min(2).default(10),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
export type DatabaseSettings = z.output<typeof databaseSettingsSchema>;

export const serverSettingsSchema = databaseSettingsSchema.extend({
  AUTH_SECRET: z.string().min(16),
  PUBLIC_URL: baseUrlSchema,
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z.coerce
    .number('expected the number of proxies in front of the server')
    .int()
    .min(0)
    .default(0),
  OTP_PER_IP_PER_HOUR: countSchema.default(30),
  OTP_EXTRA_COUNTRIES: z
    .string()
    .regex(/^[A-Z]{2}(,[A-Z]{2})*$/, 'expected ISO country codes such as KR,US')
    .transform((countries) => countries.split(','))
    .default([]),
  REQUESTS_PER_MINUTE: countSchema.default(600),
});
export type ServerSettings = z.output<typeof serverSettingsSchema>;

const PAIRED_SETTINGS = [
  ['PAYMENT_GATEWAY_URL', 'PAYMENT_GATEWAY_SECRET'],
  ['PAYMENT_GATEWAY_SECRET', 'PAYMENT_GATEWAY_URL'],
  ['SMTP_URL', 'MAIL_FROM'],
] as const;

export const productionSettingsSchema = serverSettingsSchema
  .extend({
    SMS_GATEWAY_URL: httpUrlSchema,
    SMS_GATEWAY_TOKEN: z.string().optional(),
    SMS_GATEWAY_BODY: z
      .string()
      .refine(isSmsTemplate, 'expected JSON that contains {{to}} and {{text}}')
      .default('{"to":"{{to}}","text":"{{text}}"}'),
    PAYMENT_GATEWAY_URL: baseUrlSchema.optional(),
    PAYMENT_GATEWAY_SECRET: z.string().optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().includes('@').optional(),
  })
  .superRefine((settings, context) => {
    for (const [given, required] of PAIRED_SETTINGS) {
      if (settings[given] && !settings[required]) {
        context.addIssue({ code: 'custom', path: [required], message: `required with ${given}` });
      }
    }
  });

/** Throws an error that names each missing or bad setting. An empty value counts as missing. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(values, {
    error: (issue) => (issue.input === undefined ? 'required' : undefined),
  });
  if (result.success) return result.data;
  throw new Error(result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'));
}
