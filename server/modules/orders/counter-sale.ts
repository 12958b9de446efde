import type { Order } from '@/contract/routes/orders';
import { listRemainingSteps } from '@/contract/rules/order-status';
import type { Transaction } from '@/server/db/database';
import { placeOrder } from './place-order';
import type { QuoteRequest } from './quote';
import { transitionOrder } from './transition';

interface CounterSale extends QuoteRequest {
  /** Earns the commission. */
  sellerId: string | null;
  byUserId: string;
}

/** Places a cash pickup order and takes it to `done`. The caller checks the scope and sends the receipt. */
export async function sellAtCounter(tx: Transaction, { sellerId, ...sale }: CounterSale): Promise<Order> {
  let order = await placeOrder(tx, { ...sale, payMethod: 'cash', counterSale: { sellerId } });
  for (const status of listRemainingSteps(order)) {
    order = await transitionOrder(tx, order, status, { actor: 'desk', userId: sale.byUserId });
  }
  return order;
}
