import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { countOutcomes } from '@/test/support/api-client';
import { createStaffedBranch, type StaffedBranch } from '@/test/support/branch';
import { buildEntry, THIS_MONTH } from '@/test/support/finance';
import { setUpServer } from '@/test/support/suite-server';
import { TODAY } from '@/test/support/test-server';

const server = setUpServer();

let spa: StaffedBranch;
beforeEach(async () => void (spa = await createStaffedBranch(server)));

const createEntry = (fields = {}) => spa.partner.call('createFinanceEntry', buildEntry(spa, fields));
const listEntries = async (filters = {}) => (await spa.partner.call('listFinanceEntries', filters)).items;
const sendReversal = ({ id }) => spa.partner.send('reverseFinanceEntry', { id, note: 'Ghi nhầm' });
const closeFebruary = () => spa.admin.call('closeMonth', { branchId: spa.branchId, month: '2027-02' });

describe('a manual entry', () => {
  test('names who recorded it', async () => {
    expect(await createEntry()).toMatchObject({ byUserId: spa.partner.id, byUserName: 'Trần Minh Anh' });
  });

  test.each([
    { amountVnd: 0 },
    { amountVnd: -1 },
    { amountVnd: 1.5 },
    { category: 'payroll' },
    { date: '2027-02-30' },
  ])('is refused with %o', async (fields) => {
    expect((await spa.partner.send('createFinanceEntry', buildEntry(spa, fields))).status).toBe(400);
  });

  test('is refused for an unknown branch', async () => {
    expect((await spa.admin.send('createFinanceEntry', buildEntry({ branchId: randomUUID() }))).status).toBe(
      404,
    );
  });

  test('is refused in a closed month', async () => {
    await closeFebruary();
    const reply = await spa.partner.send('createFinanceEntry', buildEntry(spa, { date: '2027-02-28' }));
    expect(reply.body.code).toBe('month_closed');
  });
});

describe('an automatic entry', () => {
  test('links to its appointment', async () => {
    const { id } = await spa.completeVisit();
    expect(await listEntries()).toMatchObject([
      {
        kind: 'income',
        amountVnd: 450_000,
        sourceType: 'appointment',
        sourceId: id,
        sourceName: 'Điều trị mụn',
      },
    ]);
  });

  test('links to the product of its stock move', async () => {
    const { id: productId } = await spa.createProduct();
    await spa.partner.call('createStockMove', {
      branchId: spa.branchId,
      productId,
      type: 'in',
      qty: 10,
      unitCostVnd: 90_000,
    });
    expect(await listEntries()).toMatchObject([{ category: 'stock', amountVnd: 900_000, productId }]);
  });

  test('cannot be reversed', async () => {
    await spa.completeVisit();
    const [entry] = await listEntries();
    expect((await sendReversal(entry)).body.code).toBe('entry_not_reversible');
  });
});

describe('a reversal', () => {
  test('adds the opposite amount on the same date and keeps the original', async () => {
    const original = await createEntry({ date: '2027-02-10' });
    await sendReversal(original);
    expect(await listEntries()).toMatchObject([
      { amountVnd: -30_000_000, date: '2027-02-10', reversesId: original.id },
      { amountVnd: 30_000_000, isReversed: true },
    ]);
  });

  test('is written once when sent twice together', async () => {
    const original = await createEntry();
    const replies = await Promise.all([sendReversal(original), sendReversal(original)]);
    expect(countOutcomes(replies)).toEqual({ 201: 1, entry_not_reversible: 1 });
  });

  test('cannot itself be reversed', async () => {
    const reversal = (await sendReversal(await createEntry())).body;
    expect((await sendReversal(reversal)).body.code).toBe('entry_not_reversible');
  });

  test('is dated today when the month of the original is closed', async () => {
    const original = await createEntry({ date: '2027-02-10' });
    await closeFebruary();
    expect((await sendReversal(original)).body.date).toBe(TODAY);
  });

  test('keeps the monthly totals equal to the ledger', async () => {
    await sendReversal(await createEntry());
    expect(await server.findLedgerMismatches()).toEqual([]);
  });
});

describe('the list', () => {
  beforeEach(async () => {
    await createEntry({ amountVnd: 1, date: '2027-02-28' });
    await createEntry({ amountVnd: 2, category: 'utilities' });
    await createEntry({ amountVnd: 3, kind: 'income', category: 'other', date: '2027-03-31' });
  });

  test.each([
    [{ month: THIS_MONTH }, [3, 2]],
    [{ date: TODAY }, [2]],
    [{ kind: 'expense' }, [2, 1]],
    [{ category: 'rent' }, [1]],
  ])('filters by %o', async (filters, expectedAmounts) => {
    expect((await listEntries(filters)).map((entry) => entry.amountVnd)).toEqual(expectedAmounts);
  });

  test('continues from a cursor', async () => {
    const { nextCursor } = await spa.partner.call('listFinanceEntries', { limit: 2 });
    expect(await listEntries({ cursor: nextCursor })).toMatchObject([{ amountVnd: 1 }]);
  });
});
