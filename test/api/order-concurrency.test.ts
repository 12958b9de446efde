import { expect, test } from 'vitest';
import { countOutcomes } from '@/test/support/api-client';
import { createStaffedBranch } from '@/test/support/branch';
import { createStockedShop } from '@/test/support/shop';
import { setUpServer } from '@/test/support/suite-server';

const server = setUpServer(() => ({ environment: { DATABASE_POOL_SIZE: '2' } }));

const createShop = async (quantity) =>
  createStockedShop(await createStaffedBranch(server, { therapistCount: 0 }), { quantity });

/** Sends each order as a customer of its own. */
async function sendConcurrently(orders) {
  const customers = await Promise.all(orders.map(() => server.createUser()));
  return Promise.all(orders.map((order, index) => customers[index].send('createOrder', order)));
}

test('of two orders of 2 from a stock of 3, one is told that only 1 is left', async () => {
  const order = (await createShop(3)).buildOrder({ qty: 2 });
  const replies = await sendConcurrently([order, order]);
  expect(countOutcomes(replies)).toEqual({ 201: 1, not_enough_stock: 1 });
  expect(replies.find((reply) => reply.status === 409).body.available).toBe(1);
});

test('carts [A, B] and [B, A] are all placed', async () => {
  const shop = await createShop(10);
  const lines = [shop.product, await shop.createStockedProduct(10)].map(({ id }) => ({
    productId: id,
    qty: 1,
  }));
  const orders = Array.from({ length: 10 }, (_, index) =>
    shop.buildOrder({ lines: index % 2 ? lines : lines.toReversed() }),
  );
  expect(countOutcomes(await sendConcurrently(orders))).toEqual({ 201: 10 });
});

test('20 orders on 2 connections sell a stock of 10 exactly', async () => {
  const order = (await createShop(10)).buildOrder();
  expect(countOutcomes(await sendConcurrently(Array(20).fill(order)))).toEqual({
    201: 10,
    not_enough_stock: 10,
  });
});
