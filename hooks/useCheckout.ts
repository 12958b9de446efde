import { useState } from 'react';
import type { RouteInput } from '@/contract/routes';
import type { Address } from '@/contract/routes/addresses';
import type { Fulfilment, PayMethod } from '@/contract/rules/order-status';
import type { StockLine } from '@/contract/rules/stock';
import { ConnectionError } from '@/lib/api/errors';
import { PAYMENT_RETURN_TARGET } from '@/lib/payment-page';
import { useCheckoutOptions, useCreateOrder, useOrderQuote } from './queries/orders';
import { useWatchedBranch } from './useLiveUpdates';

interface CheckoutChoices {
  fulfilment: Fulfilment;
  payMethod: PayMethod;
  usePoints: boolean;
  /** Undefined selects the latest saved address. */
  addressId?: string;
  /** Undefined accepts the proposed branch. */
  branchId?: string;
}

export interface Checkout {
  /** With the address and the branch resolved. */
  choices: CheckoutChoices;
  updateChoices(changes: Partial<CheckoutChoices>): void;
  options: ReturnType<typeof useCheckoutOptions>;
  quote: ReturnType<typeof useOrderQuote>;
  hasShortage: boolean;
  createOrder: ReturnType<typeof useCreateOrder>;
  /** Undefined while the order cannot be placed. */
  orderInput: RouteInput<'createOrder'> | undefined;
}

export function useCheckout(lines: StockLine[], addresses: readonly Address[]): Checkout {
  const [choices, setChoices] = useState<CheckoutChoices>({
    fulfilment: addresses.length > 0 ? 'delivery' : 'pickup',
    payMethod: 'cash',
    usePoints: false,
  });
  const { fulfilment, payMethod, usePoints } = choices;
  const isDelivery = fulfilment === 'delivery';
  const address = isDelivery
    ? (addresses.find(({ id }) => id === choices.addressId) ?? addresses[0])
    : undefined;

  const options = useCheckoutOptions({ lines, addressText: address?.addressText });
  const branchId = choices.branchId ?? options.data?.proposedBranchId ?? undefined;
  const quote = useOrderQuote(branchId ? { branchId, lines, usePoints, allowShortages: true } : null);
  const createOrder = useCreateOrder();
  useWatchedBranch(branchId ?? null);

  // After a lost reply the order may exist. The retry repeats its input, which keeps the idempotency key.
  const unconfirmedInput =
    createOrder.error instanceof ConnectionError && createOrder.variables?.lines === lines
      ? createOrder.variables
      : undefined;
  // An order that was sent may already hold the stock that the quote finds missing.
  const isOrderSent = createOrder.isPending || unconfirmedInput !== undefined;
  const hasShortage = !isOrderSent && (quote.data?.lines.some((line) => line.available !== null) ?? false);

  function buildOrderInput(): RouteInput<'createOrder'> | undefined {
    const isOutdated = options.isPlaceholderData || quote.isPlaceholderData;
    if (!branchId || !quote.data || isOutdated || hasShortage || (isDelivery && !address)) return undefined;
    return {
      branchId,
      fulfilment,
      payMethod,
      usePoints,
      lines,
      addressText: address?.addressText,
      recipientName: address?.recipientName,
      recipientPhone: address?.recipientPhone,
      expectedTotalVnd: quote.data.totalVnd,
      returnTo: PAYMENT_RETURN_TARGET,
    };
  }

  return {
    choices: { ...choices, addressId: address?.id, branchId },
    updateChoices(changes) {
      if (createOrder.isError) createOrder.reset();
      setChoices((current) => ({ ...current, ...changes }));
    },
    options,
    quote,
    hasShortage,
    createOrder,
    orderInput: unconfirmedInput ?? buildOrderInput(),
  };
}
