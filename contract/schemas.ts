import { z } from 'zod';
import { LANGUAGES } from './languages';
import { LIMITS } from './limits';
import { normalizePhone } from './rules/phone';

const EARLIEST_DATE = '1900-01-01';
const LATEST_DATE = '2200-01-01';
const isInSupportedRange = (value: string): boolean => value >= EARLIEST_DATE && value < LATEST_DATE;

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

// Normalizing takes quadratic time in a run of combining marks. The first mark is U+0300, and real text
// has no such run of higher code units. `\p{M}` would be exact, but a Hermes build may lack it.
const OVERLONG_MARK_SEQUENCE = /[\u0300-\uffff]{1000}/;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine((text) => !OVERLONG_MARK_SEQUENCE.test(text), { error: 'invalid', abort: true })
    .normalize('NFC')
    .trim()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'invalid');
}

export const idSchema = z.guid().toLowerCase();
export const nameSchema = createTextSchema(LIMITS.nameLength).min(1);
export const addressTextSchema = createTextSchema(LIMITS.addressLength).min(1);
export const noteSchema = createTextSchema(LIMITS.noteLength);
export const reasonSchema = noteSchema.min(1);
export const searchSchema = createTextSchema(LIMITS.nameLength);
export const imageUrlSchema = createTextSchema(500).regex(/^https?:\/\/\S+$/);

export const dateSchema = z.iso.date().refine(isInSupportedRange, 'invalid');
export const monthSchema = z.string().regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/);
export const timeSchema = z.iso.time({ precision: -1 });
export const instantSchema = z.iso.datetime({ offset: true });
/** An instant from a client: any offset, seconds optional. */
export const instantInputSchema = z
  .union([instantSchema, z.iso.datetime({ offset: true, precision: -1 })])
  .refine(isInSupportedRange, 'invalid');

export const priceSchema = z.int().min(0).max(LIMITS.priceVnd);
export const amountSchema = z.int().min(0).max(LIMITS.amountVnd);
export const percentSchema = z.number().min(0).max(100).multipleOf(0.01);

/** Takes any spelling of a mobile number and gives E.164. */
export const phoneSchema = z
  .string()
  .max(30, { abort: true })
  .refine((text) => normalizePhone(text) !== null, 'invalid_phone')
  .overwrite((text) => normalizePhone(text) ?? text);

export const queryIntegerSchema = z.coerce.number<number>().int();
export const queryBooleanSchema = z.union([z.boolean(), z.stringbool()]);

export const languageSchema = z.enum(LANGUAGES);
export type Language = z.output<typeof languageSchema>;

export const emptySchema = z.object({});
export const idInputSchema = z.object({ id: idSchema });

export const pageInputSchema = z.object({
  limit: queryIntegerSchema.min(1).max(LIMITS.pageSize).default(50),
  cursor: z.base64url().max(1000).optional(),
});
export type PageInput = z.output<typeof pageInputSchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The output of a route that answers with bytes instead of JSON. */
export interface BinaryOutput {
  bytes: Uint8Array;
  contentType: string;
  fileName?: string;
  cacheControl?: string;
}
export const binaryOutputSchema = z.custom<BinaryOutput>();
