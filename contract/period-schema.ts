import { z } from 'zod';
import { DAY_MS } from './rules/time';
import { dateSchema } from './schemas';

const MAX_PERIOD_DAYS = 366;

/** Whole days from `startDate` to `endDate`, both included. Add fields with `safeExtend`. */
export const periodInputSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .superRefine(({ startDate, endDate }, context) => {
    const dayCount = (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
    const issue = { code: 'custom' as const, path: ['endDate'] };
    if (dayCount < 1) context.addIssue({ ...issue, message: 'end_before_start' });
    if (dayCount > MAX_PERIOD_DAYS) context.addIssue({ ...issue, message: 'longer_than_year' });
  });
