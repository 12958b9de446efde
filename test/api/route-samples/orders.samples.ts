import { getPaymentReference } from '@/test/support/payment-gateway';
import { createStockedShop, DELIVERY } from '@/test/support/shop';
import type { RouteSamples } from './route-sample';

const ADDRESS = {
  recipientName: 'Nguyễn Thu Hà',
  recipientPhone: '0901234567',
  addressText: DELIVERY.addressText,
};

const buildOrder = async (spa) => (await createStockedShop(spa)).buildOrder();
const placeCardOrder = async (spa) => (await createStockedShop(spa)).placeOrder({ payMethod: 'card' });
const buildOrderId = async (spa) => ({ id: (await placeCardOrder(spa)).id });
const buildBranchFilter = async (spa) => ({ branchId: (await placeCardOrder(spa)).branchId });
const createAddress = (spa) => spa.customer.call('createAddress', ADDRESS);

export default {
  listMyAddresses: { caller: 'customer', outsiders: 'own_data' },
  createAddress: { caller: 'customer', outsiders: 'own_data', buildInput: () => ADDRESS },
  updateAddress: { caller: 'customer', outsiders: 'refused', buildInput: createAddress },
  deleteAddress: { caller: 'customer', outsiders: 'refused', buildInput: createAddress },
  listProductCategories: { caller: 'customer', outsiders: 'shared' },
  getCheckoutOptions: { caller: 'customer', outsiders: 'shared', buildInput: buildOrder },
  quoteOrder: { caller: 'customer', outsiders: 'own_data', buildInput: buildOrder },
  createOrder: { caller: 'customer', outsiders: 'shared', buildInput: buildOrder },
  listOrders: { caller: 'receptionist', outsiders: 'refused', buildInput: buildBranchFilter },
  getOrderCounts: { caller: 'receptionist', outsiders: 'refused', buildInput: buildBranchFilter },
  getOrder: { caller: 'customer', outsiders: 'refused', buildInput: buildOrderId },
  listMyOrders: { caller: 'customer', outsiders: 'own_data', buildInput: buildBranchFilter },
  setOrderStatus: {
    caller: 'customer',
    outsiders: 'refused',
    buildInput: async (spa) => ({ ...(await buildOrderId(spa)), status: 'cancelled' }),
  },
  createOrderPayment: { caller: 'customer', outsiders: 'refused', buildInput: buildOrderId },
  retryOrderRefund: { caller: 'receptionist', outsiders: 'refused', buildInput: buildOrderId },
  confirmPayment: {
    caller: 'anonymous',
    outsiders: 'shared',
    buildInput: async (spa) => ({
      reference: getPaymentReference(await placeCardOrder(spa)),
      status: 'paid',
      amountVnd: 200_000,
    }),
    buildOptions: () => ({ headers: { 'X-Signature': 'accepted-by-the-sample-adapter' } }),
  },
} satisfies RouteSamples;
