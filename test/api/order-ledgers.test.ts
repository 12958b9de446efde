import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { FULFILMENTS, isOrderOpen, listRemainingSteps, PAY_METHODS } from '@/contract/rules/order-status';
import { DAY_MINUTES } from '@/contract/rules/time';
import { createStaffedBranch } from '@/test/support/branch';
import { sendConfirmation, startPaymentGateway } from '@/test/support/payment-gateway';
import { runEntryPoint } from '@/test/support/production-server';
import { createStockedShop, DELIVERY } from '@/test/support/shop';
import { setUpServer } from '@/test/support/suite-server';

const SEED = 20_270_301;
const PROPERTY_TIMEOUT_MS = 120_000;

const runVerifyCommand = (server) => runEntryPoint('admin', ['verify'], { DATABASE_URL: server.databaseUrl });

describe('random activity', async () => {
  const gateway = await startPaymentGateway();
  const server = setUpServer(() => ({ adapters: { payments: gateway.provider } }));
  afterAll(() => gateway.stop());

  const indexArbitrary = fc.nat(20);
  const qtyArbitrary = fc.integer({ min: 1, max: 4 });
  const pickItem = (items, index) => items[index % items.length];

  async function pickOrder(spa, index, matchesStatus) {
    const { items } = await spa.receptionist.call('listOrders');
    return pickItem(
      items.filter((order) => matchesStatus(order.status)),
      index,
    );
  }

  /** Each `run` returns the reply to its request, if it sends one. */
  const actions = {
    placeOrder: {
      weight: 5,
      input: {
        customerIndex: indexArbitrary,
        lines: fc.array(fc.tuple(indexArbitrary, qtyArbitrary), { minLength: 1, maxLength: 3 }),
        fulfilment: fc.constantFrom(...FULFILMENTS),
        payMethod: fc.constantFrom(...PAY_METHODS),
        usePoints: fc.boolean(),
      },
      run({ shop, customers, productIds }, { customerIndex, ...fields }) {
        const lines = fields.lines.map(([index, qty]) => ({ productId: pickItem(productIds, index), qty }));
        return pickItem(customers, customerIndex).send(
          'createOrder',
          shop.buildOrder({ ...DELIVERY, ...fields, lines }),
        );
      },
    },
    advanceOrder: {
      weight: 12,
      input: { index: indexArbitrary },
      async run({ spa }, { index }) {
        const order = await pickOrder(spa, index, isOrderOpen);
        return (
          order &&
          spa.receptionist.send('setOrderStatus', { id: order.id, status: listRemainingSteps(order)[0] })
        );
      },
    },
    cancelOrder: {
      weight: 1,
      input: { index: indexArbitrary },
      async run({ spa, shop }, { index }) {
        const order = await pickOrder(spa, index, isOrderOpen);
        return order && shop.cancelOrder(order, spa.receptionist);
      },
    },
    payAgain: {
      weight: 1,
      input: { index: indexArbitrary },
      async run({ spa, customers }, { index }) {
        const order = await pickOrder(spa, index, (status) => status === 'placed');
        return (
          order &&
          customers.find(({ id }) => id === order.customerId).send('createOrderPayment', { id: order.id })
        );
      },
    },
    confirmPayment: {
      weight: 5,
      input: { index: indexArbitrary, status: fc.constantFrom('paid', 'paid', 'failed') },
      run(_context, { index, status }) {
        const payment = pickItem(gateway.payments.slice(-3), index);
        return payment && sendConfirmation(server, { ...payment, status });
      },
    },
    moveStock: {
      weight: 2,
      input: {
        index: indexArbitrary,
        type: fc.constantFrom('in', 'out', 'stocktake'),
        qty: fc.integer({ min: 1, max: 20 }),
      },
      run: ({ spa, productIds }, { index, type, qty }) =>
        spa.partner.send('createStockMove', {
          branchId: spa.branchId,
          productId: pickItem(productIds, index),
          type,
          qty,
        }),
    },
    advanceClock: {
      weight: 1,
      input: { minutes: fc.constantFrom(29, 31, 200 * DAY_MINUTES, 366 * DAY_MINUTES) },
      run: (_context, { minutes }) => server.advanceMinutes(minutes),
    },
    runSweeps: { weight: 2, input: {}, run: () => server.runSweeps() },
    runJobs: { weight: 1, input: {}, run: () => server.runJobs() },
  };

  const stepArbitrary = fc.oneof(
    ...Object.entries(actions).map(([name, { weight, input }]) => ({
      weight,
      arbitrary: fc.tuple(fc.constant(name), fc.record(input)),
    })),
  );

  async function runSteps(steps) {
    const spa = await createStaffedBranch(server, { therapistCount: 0 });
    const shop = await createStockedShop(spa, { quantity: 25 });
    const secondProduct = await shop.createStockedProduct(25, { priceVnd: 85_500 });
    await shop.addPoints(3000);
    const context = {
      spa,
      shop,
      customers: [spa.customer, spa.investor],
      productIds: [shop.product.id, secondProduct.id],
    };

    for (const [name, input] of steps) {
      const reply = await actions[name].run(context, input);
      if (reply) expect(reply.status, name).toBeOneOf([200, 201, 409]);
    }
    expect(await server.findLedgerMismatches()).toEqual([]);
  }

  test('leaves every ledger consistent', { timeout: PROPERTY_TIMEOUT_MS }, async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 120, size: 'max' });
    await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), { seed: SEED, numRuns: 12, unbiased: true });
    expect(await runVerifyCommand(server)).toMatchObject({ exitCode: 0 });
  });
});

describe.each([
  ['reserved stock', 'update stock_levels set reserved = reserved + 1'],
  ['order totals', 'update order_lines set unit_price_vnd = 1'],
  ['order income', 'update orders set refunded_vnd = 1'],
  ['order points', 'update point_entries set ref_id = null'],
  ['card payments', "update orders set pay_method = 'card'"],
])('a planted mismatch in %s', (checkName, statement) => {
  const server = setUpServer();

  test('fails admin verify', async () => {
    const shop = await createStockedShop(await createStaffedBranch(server, { therapistCount: 0 }));
    await shop.advanceOrder(await shop.placeOrder());
    await server.database.pool.query(statement);
    expect(await runVerifyCommand(server)).toEqual({
      exitCode: 1,
      output: expect.stringContaining(`Mismatch in ${checkName}`),
    });
  });
});
