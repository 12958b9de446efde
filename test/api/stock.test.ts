import { beforeEach, describe, expect, test } from 'vitest';
import { sql } from '@/server/db/sql';
import { releaseStock, reserveStock, returnStock, sellStock } from '@/server/modules/stock/ledger';
import { countOutcomes } from '@/test/support/api-client';
import { createStaffedBranch } from '@/test/support/branch';
import { setUpServer } from '@/test/support/suite-server';

const server = setUpServer();

let spa, branchId, productId;
beforeEach(async () => {
  spa = await createStaffedBranch(server, { therapistCount: 0 });
  branchId = spa.branchId;
  productId = (await spa.createProduct()).id;
});

const sendMove = (type, qty, fields = {}) =>
  spa.partner.send('createStockMove', { branchId, productId, type, qty, ...fields });
const getLevel = (fields = {}) => spa.admin.call('getStockLevel', { branchId, productId, ...fields });
const listMoves = async (fields = {}) =>
  (await spa.admin.call('listStockMoves', { branchId, productId, ...fields })).items;
const queryRows = (query) => server.database.getReader().queryRows(query);
const runTransaction = (work) => server.database.runTransaction(work);
const reserveUnits = (qty) => runTransaction((tx) => reserveStock(tx, branchId, [{ productId, qty }]));
const sellUnits = (qty) =>
  runTransaction((tx) => sellStock(tx, { branchId, byUserId: null }, [{ productId, qty }]));

describe('levels', () => {
  test('a new branch lists every product at 0', async () => {
    const { items } = await spa.partner.call('listStock', { branchId });
    expect(items.find((item) => item.productId === productId)).toMatchObject({
      quantity: 0,
      reserved: 0,
      available: 0,
      lowThreshold: 5,
    });
  });

  test.each([
    [5, true],
    [6, false],
  ])('a quantity of %i against the default threshold has isLow %s', async (qty, isLow) => {
    await sendMove('in', qty);
    expect(await getLevel()).toMatchObject({ isLow });
  });

  test('a lower threshold takes the product out of the low-stock list', async () => {
    await sendMove('in', 3);
    await spa.partner.call('updateStockLevel', { branchId, productId, lowThreshold: 2 });
    const { items } = await spa.partner.call('listStock', { branchId, lowOnly: true });
    expect(items.map((item) => item.productId)).not.toContain(productId);
  });

  test('totals value the shelf at the selling price', async () => {
    await sendMove('in', 7);
    expect(await spa.partner.call('getStockTotals', { branchId })).toMatchObject({
      unitCount: 7,
      retailValueVnd: 1_400_000,
    });
  });
});

describe('manual moves', () => {
  test('stock in with a cost posts one stock expense', async () => {
    const { body: move } = await sendMove('in', 12, { unitCostVnd: 90_000 });
    expect(
      await queryRows(
        sql`select kind, category, amount_vnd, source_id from finance_entries where branch_id = ${branchId}`,
      ),
    ).toEqual([{ kind: 'expense', category: 'stock', amountVnd: 1_080_000, sourceId: move.id }]);
  });

  test('stock in adds to the current level, not to the one that a form showed', async () => {
    await sendMove('in', 5);
    await reserveUnits(1);
    await sendMove('in', 2);
    expect(await getLevel()).toMatchObject({ available: 6 });
  });

  test('stock out takes only what is available', async () => {
    await sendMove('in', 5);
    await reserveUnits(3);
    expect((await sendMove('out', 3)).body).toMatchObject({ code: 'not_enough_stock', available: 2 });
  });

  test('concurrent moves never take more than the shelf holds', async () => {
    await sendMove('in', 3);
    const replies = await Promise.all(Array.from({ length: 8 }, () => sendMove('out', 1)));
    expect(countOutcomes(replies)).toEqual({ 201: 3, not_enough_stock: 5 });
  });

  test('a move of 0 units is refused', async () => {
    expect((await sendMove('in', 0)).body.issues).toEqual([{ field: 'qty', code: 'zero_quantity' }]);
  });

  test('the history names who moved what, latest first', async () => {
    await sendMove('in', 10);
    await sendMove('out', 2, { note: 'Hết hạn' });
    expect(await listMoves()).toMatchObject([
      { type: 'out', delta: -2, quantityAfter: 8, note: 'Hết hạn', byUserName: 'Trần Minh Anh' },
      { type: 'in', delta: 10, quantityAfter: 10 },
    ]);
  });

  test('a move is audited with the quantity before and after', async () => {
    await sendMove('in', 10);
    expect(
      await queryRows(
        sql`select before, after, by_user_id from audit_entries where action = 'stock_changed' and branch_id = ${branchId}`,
      ),
    ).toEqual([{ before: 0, after: 10, byUserId: spa.partner.id }]);
  });
});

describe('transfers', () => {
  let toBranchId;
  beforeEach(async () => {
    toBranchId = (await createStaffedBranch(server, { therapistCount: 0, name: 'Senlam Huế' })).branchId;
    await sendMove('in', 10);
  });

  test('the sender needs only the source branch', async () => {
    expect((await sendMove('transfer', 4, { toBranchId })).body).toMatchObject({
      type: 'transfer_out',
      quantityAfter: 6,
      otherBranchName: 'Senlam Huế',
    });
    expect(await listMoves({ branchId: toBranchId })).toMatchObject([
      { type: 'transfer_in', quantityAfter: 4 },
    ]);
  });

  test('opposite transfers sent together all succeed', async () => {
    await sendMove('transfer', 5, { toBranchId });
    const directions = [
      { branchId, toBranchId },
      { branchId: toBranchId, toBranchId: branchId },
    ];
    const replies = await Promise.all(
      Array.from({ length: 8 }, (_, index) =>
        spa.admin.send('createStockMove', { ...directions[index % 2], productId, type: 'transfer', qty: 1 }),
      ),
    );
    expect(countOutcomes(replies)).toEqual({ 201: 8 });
  });

  test('a transfer to the same branch is refused', async () => {
    expect((await sendMove('transfer', 1, { toBranchId: branchId })).status).toBe(400);
  });

  test('a transfer to a deactivated branch is refused', async () => {
    await spa.admin.call('updateBranch', { id: toBranchId, active: false });
    expect((await sendMove('transfer', 1, { toBranchId })).status).toBe(400);
  });

  test('a transfer to an unknown branch moves nothing', async () => {
    expect((await sendMove('transfer', 1, { toBranchId: crypto.randomUUID() })).status).toBe(404);
    expect(await getLevel()).toMatchObject({ quantity: 10 });
  });
});

describe('stocktakes', () => {
  test('a count keeps the reservations', async () => {
    await sendMove('in', 10);
    await reserveUnits(3);
    await sendMove('stocktake', 8);
    expect(await getLevel()).toMatchObject({ available: 5 });
    await runTransaction((tx) => releaseStock(tx, branchId, [{ productId, qty: 3 }]));
    expect(await getLevel()).toMatchObject({ available: 8 });
  });

  test('a count below the reserved quantity is recorded', async () => {
    await sendMove('in', 10);
    await reserveUnits(3);
    await sendMove('stocktake', 1);
    expect(await getLevel()).toMatchObject({ quantity: 1, reserved: 3, available: 0 });
  });

  test('one stocktake gives the variance of each product', async () => {
    const serum = await spa.createProduct({ name: 'Serum' });
    await sendMove('in', 10);
    const { items } = await spa.partner.call('createStocktake', {
      branchId,
      lines: [
        { productId, qty: 7 },
        { productId: serum.id, qty: 2 },
      ],
    });
    expect(Object.fromEntries(items.map((move) => [move.productId, move.delta]))).toEqual({
      [productId]: -3,
      [serum.id]: 2,
    });
  });
});

describe('order lines', () => {
  test('lines of one product are added up before the check', async () => {
    await sendMove('in', 3);
    const lines = [
      { productId, qty: 2 },
      { productId, qty: 2 },
    ];
    await expect(runTransaction((tx) => reserveStock(tx, branchId, lines))).rejects.toMatchObject({
      code: 'not_enough_stock',
      facts: { productId, available: 3 },
    });
  });

  test('a product that was never stocked cannot be reserved', async () => {
    await expect(reserveUnits(1)).rejects.toMatchObject({ facts: { productId, available: 0 } });
  });

  test('a sale takes the goods and their reservation', async () => {
    await sendMove('in', 10);
    await reserveUnits(3);
    await sellUnits(3);
    expect(await getLevel()).toMatchObject({ quantity: 7, reserved: 0 });
  });

  test('a sale is refused when a stocktake found too few', async () => {
    await sendMove('in', 10);
    await reserveUnits(3);
    await sendMove('stocktake', 2);
    await expect(sellUnits(3)).rejects.toMatchObject({ facts: { available: 2 } });
  });

  test('a return writes an in move', async () => {
    await runTransaction((tx) => returnStock(tx, { branchId, byUserId: null }, [{ productId, qty: 2 }]));
    expect(await listMoves()).toMatchObject([{ type: 'in', delta: 2 }]);
  });
});

test('the partner is notified once, when the quantity crosses the threshold', async () => {
  await sendMove('in', 7);
  for (let index = 0; index < 3; index += 1) await sendMove('out', 1);
  expect(
    await queryRows(
      sql`select user_id, ref_id, texts -> 'en' ->> 'body' as body from notifications where kind = 'stock' and branch_id = ${branchId}`,
    ),
  ).toEqual([{ userId: spa.partner.id, refId: productId, body: 'Gel rửa mặt · 5 left · Senlam Bến Thành' }]);
});

test('the ledger check reports a quantity that differs from its moves', async () => {
  await sendMove('in', 7);
  await queryRows(sql`update stock_levels set quantity = 8 where branch_id = ${branchId}`);
  const mismatches = await server.findLedgerMismatches();
  expect(mismatches.filter((mismatch) => mismatch.includes('stock quantities'))).toEqual([
    expect.stringContaining(branchId),
  ]);
});
