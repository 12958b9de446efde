import { z } from 'zod';
import { ACCESS } from '../access';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import { TIERS } from '../rules/points';
import {
  createPageSchema,
  emptySchema,
  idInputSchema,
  idSchema,
  instantSchema,
  pageInputSchema,
  reasonSchema,
} from '../schemas';

export const MAX_POINT_ADJUSTMENT = 10_000_000;

const pointsSummarySchema = z.object({
  balance: z.int(),
  lifetime: z.int(),
  tier: z.enum(TIERS),
  memberCode: z.string(),
  nextExpiry: z.object({ points: z.int(), date: z.iso.date() }).nullable(),
});
export type PointsSummary = z.output<typeof pointsSummarySchema>;

export const pointEntrySchema = z.object({
  id: idSchema,
  customerId: idSchema,
  delta: z.int(),
  reason: z.enum(['service', 'order', 'redeem', 'adjust', 'expire']),
  refId: idSchema.nullable(),
  /** The service name, the order code or the reason for an adjustment. */
  note: z.string().nullable(),
  branchName: z.string().nullable(),
  at: instantSchema,
});
export type PointEntry = z.output<typeof pointEntrySchema>;

export const pointsErrors = { not_enough_points: 409 } as const satisfies ErrorTable;

export const pointsRoutes = {
  getMyPoints: {
    method: 'GET',
    path: '/me/points',
    summary: "Read the caller's balance, tier and member code",
    access: ACCESS.signedIn,
    input: emptySchema,
    output: pointsSummarySchema,
  },
  listMyPointEntries: {
    method: 'GET',
    path: '/me/points/entries',
    summary: "List the caller's points ledger, latest first",
    access: ACCESS.signedIn,
    input: pageInputSchema,
    output: createPageSchema(pointEntrySchema),
  },
  adjustPoints: {
    method: 'POST',
    path: '/customers/:id/points',
    summary: "Add to or take from a customer's points, with a reason",
    access: ACCESS.manager,
    status: 201,
    input: idInputSchema.extend({
      delta: z
        .int()
        .min(-MAX_POINT_ADJUSTMENT)
        .max(MAX_POINT_ADJUSTMENT)
        .refine((delta) => delta !== 0, 'required'),
      note: reasonSchema,
      branchId: idSchema,
    }),
    output: pointEntrySchema.extend({ balance: z.int() }),
  },
} satisfies RouteTable;
