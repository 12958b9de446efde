import type { RouteInput } from '@/contract/routes';
import { addMinutes, DAY_MINUTES } from '@/contract/rules/time';
import { sql } from '@/server/db/sql';
import type { ProductKey } from '../catalog';
import type { SampleChain } from '../chain';
import { getCyclicItem } from '../collections';
import { SAMPLE_ADDRESSES } from '../people';
import type { Timeline } from '../timeline';

const STATUS_INTERVAL_MINUTES = 40;

interface PlannedOrder extends Pick<RouteInput<'createOrder'>, 'fulfilment' | 'payMethod' | 'usePoints'> {
  minutesAgo: number;
  isTestCustomer?: boolean;
  productKeys: ProductKey[];
  /** The statuses that follow `placed`. */
  statuses: RouteInput<'setOrderStatus'>['status'][];
}

const ORDERS: PlannedOrder[] = [
  {
    minutesAgo: 6 * DAY_MINUTES,
    isTestCustomer: true,
    fulfilment: 'delivery',
    payMethod: 'card',
    productKeys: ['cleanser', 'acneSerum'],
    statuses: ['packed', 'shipped', 'done'],
  },
  {
    minutesAgo: 5 * DAY_MINUTES,
    fulfilment: 'pickup',
    payMethod: 'cash',
    usePoints: true,
    productKeys: ['bodyLotion'],
    statuses: ['packed', 'ready', 'done'],
  },
  {
    minutesAgo: 4 * DAY_MINUTES,
    isTestCustomer: true,
    fulfilment: 'pickup',
    payMethod: 'cash',
    productKeys: ['toner'],
    statuses: ['cancelled'],
  },
  {
    minutesAgo: 1300,
    isTestCustomer: true,
    fulfilment: 'delivery',
    payMethod: 'card',
    productKeys: ['sunscreen', 'moisturizer'],
    statuses: ['packed', 'shipped'],
  },
  {
    minutesAgo: 300,
    fulfilment: 'pickup',
    payMethod: 'cash',
    productKeys: ['vitaminSerum'],
    statuses: ['packed', 'ready'],
  },
  {
    minutesAgo: 150,
    fulfilment: 'delivery',
    payMethod: 'cash',
    productKeys: ['micellarWater', 'toner', 'cleanser'],
    statuses: ['packed'],
  },
  {
    minutesAgo: 50,
    fulfilment: 'delivery',
    payMethod: 'card',
    productKeys: ['acneSerum', 'moisturizer'],
    statuses: [],
  },
  { minutesAgo: 15, fulfilment: 'pickup', payMethod: 'cash', productKeys: ['aloeGel'], statuses: [] },
];

async function placeOrder(
  timeline: Timeline,
  chain: SampleChain,
  plan: PlannedOrder,
  index: number,
): Promise<void> {
  const { mainBranch, products } = chain;
  const { fulfilment, payMethod, usePoints } = plan;
  const customer = plan.isTestCustomer
    ? chain.logins.customer
    : getCyclicItem(mainBranch.appCustomers, index);
  const { id, totalVnd } = await customer.call('createOrder', {
    branchId: mainBranch.id,
    fulfilment,
    payMethod,
    usePoints,
    addressText: fulfilment === 'delivery' ? getCyclicItem(SAMPLE_ADDRESSES, index) : undefined,
    lines: plan.productKeys.map((key) => ({ productId: products[key].id, qty: 1 })),
  });
  if (payMethod === 'card') {
    const { reference } = await chain.api.database
      .getReader()
      .queryRow<{ reference: string }>(sql`select id as reference from card_payments where order_id = ${id}`);
    await customer.call('confirmPayment', { reference, status: 'paid', amountVnd: totalVnd });
  }
  for (const [statusIndex, status] of plan.statuses.entries()) {
    const changedAt = addMinutes(chain.now, (statusIndex + 1) * STATUS_INTERVAL_MINUTES - plan.minutesAgo);
    timeline.scheduleAt(changedAt, () => mainBranch.receptionist.call('setOrderStatus', { id, status }));
  }
}

/** An order in every status, and a stock move of each hand-made kind. */
export function scheduleShopActivity(timeline: Timeline, chain: SampleChain): void {
  const { products, branches } = chain;
  const { id: branchId, partner } = chain.mainBranch;
  for (const [index, plan] of ORDERS.entries()) {
    timeline.scheduleMinutesAgo(plan.minutesAgo, () => placeOrder(timeline, chain, plan, index));
  }
  const move = { branchId, productId: products.cleanser.id };
  timeline.scheduleDaysAgo(3, '09:20', () =>
    partner.call('createStockMove', {
      ...move,
      type: 'in',
      qty: 12,
      unitCostVnd: 110_000,
      note: 'Nhập bổ sung',
    }),
  );
  timeline.scheduleDaysAgo(2, '10:05', () =>
    partner.call('createStockMove', {
      ...move,
      type: 'transfer',
      qty: 4,
      toBranchId: getCyclicItem(branches, 1).id,
    }),
  );
  timeline.scheduleDaysAgo(1, '09:10', () =>
    partner.call('createStockMove', { ...move, type: 'out', qty: 2, note: 'Dùng trong phòng dịch vụ' }),
  );
}
