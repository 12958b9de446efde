import { ApiError } from '@/contract/api-error';
import type { PaymentProvider } from '@/server/adapters/payment';
import type { Services } from '@/server/services';

/** Logs any failure of `request` and throws it as `payment_unavailable`. Never call it inside a transaction. */
export async function callProvider<Result>(
  { payments, logger }: Services,
  request: (provider: PaymentProvider) => Promise<Result>,
): Promise<Result> {
  if (!payments) throw new ApiError('card_not_offered');
  try {
    return await request(payments);
  } catch (error) {
    logger.warn({ error }, 'payment provider request failed');
    throw new ApiError('payment_unavailable');
  }
}
