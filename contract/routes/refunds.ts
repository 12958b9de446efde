import { z } from 'zod';
import { ACCESS } from '../access';
import type { RouteTable } from '../route';
import { amountSchema, idInputSchema, reasonSchema } from '../schemas';
import { productQuantitiesSchema, refundSchema, tenderMethodSchema } from './bills';

/** `method` is how the branch pays the money back. */
const refundInputSchema = idInputSchema.extend({ method: tenderMethodSchema, reason: reasonSchema });

export const refundRoutes = {
  refundAppointment: {
    method: 'POST',
    path: '/appointments/:id/refunds',
    summary: 'Refund all or part of a paid visit',
    access: ACCESS.manager,
    status: 201,
    input: refundInputSchema.extend({ amountVnd: amountSchema.min(1) }),
    output: refundSchema,
  },
  refundOrder: {
    method: 'POST',
    path: '/orders/:id/refunds',
    summary:
      'Refund products of a done order. The first refund of a card order goes to the card, not by `method`',
    access: ACCESS.manager,
    status: 201,
    input: refundInputSchema.extend({ lines: productQuantitiesSchema.min(1), restock: z.boolean() }),
    output: refundSchema,
  },
  refundCourse: {
    method: 'POST',
    path: '/courses/:id/refunds',
    summary: 'Refund the unused sessions of a course, at the branch that sold it',
    access: ACCESS.manager,
    status: 201,
    input: refundInputSchema,
    output: refundSchema,
  },
} satisfies RouteTable;
