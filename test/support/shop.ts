import { listRemainingSteps } from '@/contract/rules/order-status';
import type { StaffedBranch } from './branch';

export const DELIVERY = { fulfilment: 'delivery', addressText: '8 Nguyễn Huệ, Quận 1, TP. Hồ Chí Minh' };

/** Stocks the branch with one product at 200,000 ₫. */
export async function createStockedShop(spa: StaffedBranch, { quantity = 10 } = {}) {
  const { branchId, customer, partner, receptionist } = spa;

  async function createStockedProduct(qty, fields = {}) {
    const product = await spa.createProduct(fields);
    await partner.call('createStockMove', { branchId, productId: product.id, type: 'in', qty });
    return product;
  }
  const product = await createStockedProduct(quantity);

  /** The input of `createOrder`: one unit, for cash at pickup, unless overridden. */
  const buildOrder = ({ qty = 1, ...fields } = {}) => ({
    branchId,
    fulfilment: 'pickup',
    payMethod: 'cash',
    lines: [{ productId: product.id, qty }],
    ...fields,
  });

  /** Takes the order through each step up to `lastStatus`, as the desk. */
  async function advanceOrder(order, lastStatus = 'done') {
    const [status] = listRemainingSteps(order);
    const advancedOrder = await receptionist.call('setOrderStatus', { id: order.id, status });
    return status === lastStatus ? advancedOrder : advanceOrder(advancedOrder, lastStatus);
  }

  return {
    product,
    createStockedProduct,
    buildOrder,
    advanceOrder,
    placeOrder: (fields = {}) => customer.call('createOrder', buildOrder(fields)),
    cancelOrder: ({ id }, caller = customer) => caller.send('setOrderStatus', { id, status: 'cancelled' }),
    getOrder: ({ id }) => customer.call('getOrder', { id }),
    getStock: () => partner.call('getStockLevel', { branchId, productId: product.id }),
    moveStock: (type, qty) => partner.call('createStockMove', { branchId, productId: product.id, type, qty }),
    getPoints: () => customer.call('getMyPoints'),
    addPoints: (delta) =>
      partner.call('adjustPoints', { id: customer.id, delta, note: 'Quà tặng', branchId }),
  };
}
