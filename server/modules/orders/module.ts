import { isAwaitingCardPayment, PAYMENT_TIMEOUT_MINUTES } from '@/contract/rules/order-status';
import { addMinutes } from '@/contract/rules/time';
import { sql } from '@/server/db/sql';
import { createRowSweep } from '@/server/jobs/sweep';
import type { ServerModule } from '@/server/module';
import { addressHandlers } from './address-handlers';
import { sendRefundsJob } from './card-refunds';
import { checkoutHandlers } from './checkout-handlers';
import { orderLedgerChecks } from './ledger-checks';
import { orderHandlers } from './order-handlers';
import { paymentHandlers } from './payment-handlers';
import { IS_AWAITING_PAYMENT, lockOrder } from './queries';
import { cancelOrderAsSystem } from './transition';

const cancelUnpaidOrders = createRowSweep(
  (now) => sql`
    select o.id from orders o
    where ${IS_AWAITING_PAYMENT} and o.created_at <= ${addMinutes(now, -PAYMENT_TIMEOUT_MINUTES)}`,
  async (tx, id) => {
    if (isAwaitingCardPayment(await lockOrder(tx, id))) await cancelOrderAsSystem(tx, id);
  },
);

export const ordersModule = {
  handlers: { ...addressHandlers, ...checkoutHandlers, ...orderHandlers, ...paymentHandlers },
  jobs: [sendRefundsJob],
  sweeps: [cancelUnpaidOrders],
  ledgerChecks: orderLedgerChecks,
} satisfies ServerModule;
