import type { z } from 'zod';
import { toFieldIssue } from '@/contract/problem';
import { type ImportProblem, importProblemSchema } from '@/contract/routes/imports';
import { normalizePhone } from '@/contract/rules/phone';
import { dateSchema, nameSchema, noteSchema, percentSchema } from '@/contract/schemas';
import type { FilledCell } from '@/server/spreadsheets/sheet';

/** Returned instead of thrown: a file can hold 100,000 of them, and a stack trace for each is slow. */
export class CellProblem {
  constructor(
    readonly code: ImportProblem['code'],
    readonly limit?: number,
  ) {}
}

export type CellParser<Value> = (cell: FilledCell) => Value | CellProblem;

/** The replacement character, or UTF-8 Vietnamese that was once decoded as Windows-1252. */
const MISDECODED_TEXT = /\ufffd|á[º»]|Ã[\u00a1-\u00bf]|Ä[‘ƒ]|Æ[°¡]/;
/** A letter that a non-Unicode save turned into `?`, a control character, or a formula's `#N/A` or `#REF!`. */
const DAMAGED_NAME = /\?|\p{Cc}|^#(N\/A|[A-Z/0]+!)$/u;
/** `'0901234567` and `="0901234567"`, the two ways to keep a leading zero in a spreadsheet. */
const TEXT_MARKERS = /^'|^="|"$/g;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+?\d+$/i;
const CURRENCY_UNIT = /^(₫|vn[dđ])\s*|\s*(₫|[dđ]|vn[dđ]|đồng)$/gi;
/** `450000`, `450.000`, `450,000` or `450 000`, with an optional `.00`. */
const WHOLE_NUMBER = /^(-?)(\d+|[1-9]\d{0,2}([.,\s])\d{3}(?:\3\d{3})*)(?:[.,]0{1,2})?$/;
const DECIMAL_NUMBER = /^-?\d+([.,]\d{1,2})?$/;
const TIME_OF_DAY = /[T\s]\d{1,2}:\d\d(:\d\d(\.\d+)?)?(\s?[AP]M)?$/i;
const DATE_PARTS = /^(\d{1,4})[-/.](\d{1,2})[-/.](\d{1,4})$/;

const problemCodeSchema = importProblemSchema.shape.code.catch('invalid');

/** Applies the schema that the app's own form applies to the same field. */
function validateValue<Value>(schema: z.ZodType<Value>, value: unknown): Value | CellProblem {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues.map(toFieldIssue);
  return new CellProblem(problemCodeSchema.parse(issue?.code), issue?.limit);
}

export const parseName: CellParser<string> = (cell) => {
  if (cell instanceof Date || typeof cell === 'boolean') return new CellProblem('invalid');
  const text = String(cell).replace(/\s+/g, ' ');
  if (MISDECODED_TEXT.test(text) || DAMAGED_NAME.test(text)) return new CellProblem('unreadable_text');
  return validateValue(nameSchema, text);
};

export const parseNote: CellParser<string> = (cell) =>
  MISDECODED_TEXT.test(String(cell))
    ? new CellProblem('unreadable_text')
    : validateValue(noteSchema, String(cell));

export const parsePhone: CellParser<string> = (cell) => {
  const text = String(cell).replace(TEXT_MARKERS, '');
  // In a workbook, a number that was once rounded to 8.49E+10 is stored as 84900000000.
  const isRoundedNumber = typeof cell === 'number' && /^84\d{4}0{5}$/.test(text);
  if (isRoundedNumber || SCIENTIFIC_NOTATION.test(text)) return new CellProblem('mangled_phone');
  return normalizePhone(text) ?? new CellProblem('invalid_phone');
};

/** Reads a date cell, `1995-03-02` or the day-first `2/3/1995`. */
export const parseDate: CellParser<string> = (cell) => {
  const text =
    cell instanceof Date ? String(cell.toJSON()).slice(0, 10) : String(cell).replace(TIME_OF_DAY, '');
  const [, first, month, last] = DATE_PARTS.exec(text) ?? [];
  if (!first || !month || !last) return new CellProblem('invalid_date');

  const [year, day] = first.length === 4 ? [first, last] : [last, first];
  if (year.length === 2) return new CellProblem('two_digit_year');
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateSchema.safeParse(date).data ?? new CellProblem('invalid_date');
};

export function createIntegerParser(schema: z.ZodType<number>): CellParser<number> {
  return (cell) => {
    // A numeric 1.251 is a fraction, unlike the text `1.251`.
    if (typeof cell === 'number' && !Number.isInteger(cell)) return new CellProblem('invalid_number');
    const [, sign = '', digits] = WHOLE_NUMBER.exec(String(cell).replace(CURRENCY_UNIT, '')) ?? [];
    if (!digits) return new CellProblem('invalid_number');
    return validateValue(schema, Number(sign + digits.replace(/\D/g, '')));
  };
}

export function createDecimalParser(schema: z.ZodType<number>): CellParser<number> {
  return (cell) =>
    DECIMAL_NUMBER.test(String(cell))
      ? validateValue(schema, Number(String(cell).replace(',', '.')))
      : new CellProblem('invalid');
}

const parsePercentValue = createDecimalParser(percentSchema);

export const parsePercent: CellParser<number> = (cell) => {
  // A workbook stores both 10% and 0.1 as the number 0.1.
  if (typeof cell === 'number' && cell > 0 && cell < 1) return new CellProblem('ambiguous_percent');
  return parsePercentValue(String(cell).replace(/\s?%$/, ''));
};
