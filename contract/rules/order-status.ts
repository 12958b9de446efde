import { addMinutes } from './time';

export const ORDER_STATUSES = ['placed', 'packed', 'shipped', 'ready', 'done', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const FULFILMENTS = ['delivery', 'pickup'] as const;
export type Fulfilment = (typeof FULFILMENTS)[number];

export const PAY_METHODS = ['card', 'cash'] as const;
export type PayMethod = (typeof PAY_METHODS)[number];

export const PAY_STATUSES = ['unpaid', 'paid', 'refunded', 'failed'] as const;
export type PayStatus = (typeof PAY_STATUSES)[number];

export const PAYMENT_TIMEOUT_MINUTES = 30;

type OrderStep = Exclude<OrderStatus, 'placed' | 'cancelled'>;

/** The statuses that the desk takes a placed order through. */
const ORDER_STEPS: Record<Fulfilment, readonly OrderStep[]> = {
  delivery: ['packed', 'shipped', 'done'],
  pickup: ['packed', 'ready', 'done'],
};

/** A caller's relation to one order. `system` is the sweep or account deletion. */
export type OrderActor = 'customer' | 'desk' | 'system';

interface OrderState {
  status: OrderStatus;
  fulfilment: Fulfilment;
  payMethod: PayMethod;
  payStatus: PayStatus;
}

export function isOrderOpen(status: OrderStatus): boolean {
  return status !== 'done' && status !== 'cancelled';
}

export function hasReceivedPayment(payStatus: PayStatus): boolean {
  return payStatus === 'paid' || payStatus === 'refunded';
}

export function isAwaitingCardPayment({ status, payMethod, payStatus }: OrderState): boolean {
  return status === 'placed' && payMethod === 'card' && !hasReceivedPayment(payStatus);
}

export function getPaymentDeadline(order: { createdAt: string }): Date {
  return addMinutes(order.createdAt, PAYMENT_TIMEOUT_MINUTES);
}

export function listRemainingSteps({ status, fulfilment }: OrderState): readonly OrderStep[] {
  const steps = ORDER_STEPS[fulfilment];
  if (status === 'placed') return steps;
  return status === 'cancelled' ? [] : steps.slice(steps.indexOf(status) + 1);
}

/** Returns why `actor` may not move the order to `status`, or null when the transition is allowed. */
export function checkOrderTransition(
  order: OrderState,
  status: OrderStatus,
  actor: OrderActor,
): 'forbidden' | 'invalid_transition' | null {
  if (status === 'cancelled') {
    const isCancellable = actor === 'customer' ? order.status === 'placed' : isOrderOpen(order.status);
    return isCancellable ? null : 'invalid_transition';
  }
  if (actor !== 'desk') return 'forbidden';
  const [nextStatus] = listRemainingSteps(order);
  return status === nextStatus && !isAwaitingCardPayment(order) ? null : 'invalid_transition';
}
