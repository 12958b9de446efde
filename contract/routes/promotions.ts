import { z } from 'zod';
import { ACCESS } from '../access';
import { LIMITS } from '../limits';
import type { RouteTable } from '../route';
import { findPromotionIssue } from '../rules/promotions';
import {
  createPageSchema,
  dateSchema,
  idInputSchema,
  idSchema,
  imageUrlSchema,
  nameSchema,
  pageInputSchema,
  percentSchema,
  queryBooleanSchema,
} from '../schemas';

const itemIdsSchema = z.array(idSchema).max(LIMITS.pageSize);

const promotionFieldsSchema = z.object({
  title: nameSchema,
  imageUrl: imageUrlSchema.nullable(),
  /** Both dates are included. */
  startDate: dateSchema,
  endDate: dateSchema,
  /** Null for every branch. */
  branchId: idSchema.nullable(),
  /** 0 for an announcement without a discount. */
  discountPct: percentSchema,
  serviceIds: itemIdsSchema,
  productIds: itemIdsSchema,
  active: z.boolean(),
});

const promotionSchema = promotionFieldsSchema.extend({
  id: idSchema,
  branchName: z.string().nullable(),
  /** The names of its services, then of its products. */
  itemNames: z.array(z.string()),
});
export type Promotion = z.output<typeof promotionSchema>;

export const promotionsRoutes = {
  listPromotions: {
    method: 'GET',
    path: '/promotions',
    summary: "List today's promotions. With `includeInactive` an admin receives all of them",
    access: ACCESS.everyRole,
    input: pageInputSchema.extend({ includeInactive: queryBooleanSchema.default(false) }),
    output: createPageSchema(promotionSchema),
  },
  getPromotion: {
    method: 'GET',
    path: '/promotions/:id',
    summary: 'Read a promotion',
    access: ACCESS.admin,
    input: idInputSchema,
    output: promotionSchema,
  },
  createPromotion: {
    method: 'POST',
    path: '/promotions',
    summary: 'Add a promotion',
    access: ACCESS.admin,
    status: 201,
    input: promotionFieldsSchema
      .extend({
        imageUrl: imageUrlSchema.nullable().default(null),
        branchId: idSchema.nullable().default(null),
        discountPct: percentSchema.default(0),
        serviceIds: itemIdsSchema.default([]),
        productIds: itemIdsSchema.default([]),
        active: z.boolean().default(true),
      })
      .superRefine((promotion, context) => {
        const issue = findPromotionIssue(promotion);
        if (issue) context.addIssue({ code: 'custom', path: [issue.field], message: issue.code });
      }),
    output: promotionSchema,
  },
  updatePromotion: {
    method: 'PATCH',
    path: '/promotions/:id',
    summary: 'Edit or pause a promotion. Existing bookings and orders keep their prices',
    access: ACCESS.admin,
    input: promotionFieldsSchema.partial().extend({ id: idSchema }),
    output: promotionSchema,
  },
} satisfies RouteTable;
