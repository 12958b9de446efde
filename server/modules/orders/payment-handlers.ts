import { ApiError } from '@/contract/api-error';
import type { paymentsRoutes } from '@/contract/routes/payments';
import type { Handlers } from '@/server/http/handler';
import { applyPaymentConfirmation, createPaymentAttempt, requestCheckoutUrl } from './card-payments';
import { sendPendingRefunds } from './card-refunds';
import { getVisibleOrder, lockVisibleOrder } from './queries';

export const paymentHandlers: Handlers<typeof paymentsRoutes> = {
  createOrderPayment: {
    async handleManually({ scope, input, runTransaction, services }) {
      const reference = await runTransaction(async (tx) =>
        createPaymentAttempt(tx, await lockVisibleOrder(tx, scope, input.id)),
      );
      return { checkoutUrl: await requestCheckoutUrl(services, reference, input.returnTo) };
    },
  },

  confirmPayment: {
    async handleManually({ input, request: { headers, rawBody }, runTransaction, services }) {
      const signature = headers['x-signature'];
      const isSigned =
        rawBody && typeof signature === 'string' && services.payments?.isSignatureValid(rawBody, signature);
      if (!isSigned) throw new ApiError('invalid_signature');
      await runTransaction((tx) => applyPaymentConfirmation(tx, input));
      return {};
    },
  },

  retryOrderRefund: {
    async handleManually({ db, scope, input, services }) {
      const { id, branchId } = await getVisibleOrder(db, scope, input.id);
      scope.requireBranch(branchId);
      await sendPendingRefunds(services, id);
      return {};
    },
  },
};
