import { z } from 'zod';
import { ACCESS } from '../access';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import { emptySchema, idInputSchema, idSchema } from '../schemas';

/** Where the provider's page sends the customer afterwards: the phone app's deep link or the web app. */
export const returnTargetSchema = z.enum(['app', 'web']).default('web');
export type ReturnTarget = z.output<typeof returnTargetSchema>;

export const paymentsErrors = {
  invalid_signature: 401,
  card_not_offered: 409,
  order_not_payable: 409,
  wrong_payment_amount: 409,
  payment_unavailable: 503,
} as const satisfies ErrorTable;

export const paymentsRoutes = {
  createOrderPayment: {
    method: 'POST',
    path: '/orders/:id/payments',
    summary: 'Start another attempt to pay a card order',
    access: ACCESS.signedIn,
    status: 201,
    input: idInputSchema.extend({ returnTo: returnTargetSchema }),
    output: z.object({ checkoutUrl: z.string() }),
  },
  confirmPayment: {
    method: 'POST',
    path: '/payments/callback',
    summary: "Receive the payment gateway's result, signed in `X-Signature`",
    access: 'public',
    input: z.object({ reference: idSchema, status: z.enum(['paid', 'failed']), amountVnd: z.int() }),
    output: emptySchema,
  },
  retryOrderRefund: {
    method: 'POST',
    path: '/orders/:id/retry-refund',
    summary: "Send the order's pending refunds to the provider now, ahead of the next automatic attempt",
    access: ACCESS.desk,
    input: idInputSchema,
    output: emptySchema,
  },
} satisfies RouteTable;
