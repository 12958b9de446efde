import { beforeEach, describe, expect, test } from 'vitest';
import { createStaffedBranch } from '@/test/support/branch';
import { buildEntry } from '@/test/support/finance';
import { setUpServer } from '@/test/support/suite-server';

const server = setUpServer();

let spa, branchId;
beforeEach(async () => {
  spa = await createStaffedBranch(server, { therapistCount: 0 });
  ({ branchId } = spa);
});

const setRate = (fromMonth, percent) => spa.admin.call('setRoyaltyRate', { branchId, fromMonth, percent });
const setShare = (investorId, percent) =>
  spa.admin.send('setInvestorShare', { branchId, investorId, percent });

/** Closes `month` with one entry: an income of 100,000,000 ₫, unless overridden. */
async function closeMonth(month, entryFields = {}) {
  const entry = {
    kind: 'income',
    category: 'other',
    amountVnd: 100_000_000,
    date: `${month}-15`,
    ...entryFields,
  };
  await spa.partner.call('createFinanceEntry', buildEntry(spa, entry));
  return spa.partner.call('closeMonth', { branchId, month });
}

describe('royalties', () => {
  test('a rate applies from its month until the next rate', async () => {
    await setRate('2026-12', 5);
    await setRate('2027-02', 6.5);
    expect((await closeMonth('2026-11')).royaltyVnd).toBe(0);
    expect((await closeMonth('2027-01')).royaltyVnd).toBe(5_000_000);
    expect((await closeMonth('2027-02')).royaltyVnd).toBe(6_500_000);
  });

  test('a second rate for the same month replaces the first', async () => {
    await setRate('2027-02', 5);
    await setRate('2027-02', 7);
    expect((await spa.admin.call('getFranchiseTerms', { branchId })).royaltyRates).toMatchObject([
      { percent: 7 },
    ]);
  });

  test('the list shows what is received and what earlier months still owe', async () => {
    await setRate('2026-12', 5);
    await closeMonth('2027-01', { amountVnd: 40_000_000 });
    const { id } = await closeMonth('2027-02');
    await spa.admin.call('setRoyaltyReceived', { id, isReceived: true });
    expect((await spa.partner.call('listRoyalties', { month: '2027-02' })).items).toMatchObject([
      { statementId: id, royaltyVnd: 5_000_000, royaltyReceivedVnd: 5_000_000, earlierDueVnd: 2_000_000 },
    ]);
  });

  test('a receipt marked by mistake can be removed', async () => {
    await setRate('2026-12', 5);
    const { id } = await closeMonth('2027-02');
    await spa.admin.call('setRoyaltyReceived', { id, isReceived: true });
    expect(await spa.admin.call('setRoyaltyReceived', { id, isReceived: false })).toMatchObject({
      royaltyReceivedVnd: 0,
      royaltyReceivedAt: null,
    });
  });
});

describe('investor shares', () => {
  async function addInvestor() {
    const { phone } = await server.createUser();
    return spa.admin.call('createRoleAssignment', { phone, role: 'investor', branchId });
  }

  test('an investor reads their own share', async () => {
    await setShare(spa.investor.id, 30);
    await setShare((await addInvestor()).userId, 45);
    const { id } = await closeMonth('2027-02');
    expect((await spa.investor.call('getStatement', { id })).myShare).toEqual({
      percent: 30,
      amountVnd: 30_000_000,
    });
  });

  test('a loss is shared too', async () => {
    await setShare(spa.investor.id, 30);
    const { id } = await closeMonth('2027-02', { kind: 'expense', amountVnd: 10_000_000 });
    expect((await spa.investor.call('getStatement', { id })).myShare.amountVnd).toBe(-3_000_000);
  });

  test('each month keeps the share that it closed with', async () => {
    await setShare(spa.investor.id, 30);
    await closeMonth('2027-01');
    await setShare(spa.investor.id, 10);
    await closeMonth('2027-02');
    expect((await spa.investor.call('listMyShares', { period: 'month' })).items).toMatchObject([
      { fromMonth: '2027-02', shareVnd: 10_000_000 },
      { fromMonth: '2027-01', shareVnd: 30_000_000 },
    ]);
  });

  test('a quarter sums its months', async () => {
    await setShare(spa.investor.id, 30);
    for (const month of ['2026-12', '2027-01', '2027-02']) await closeMonth(month);
    expect((await spa.investor.call('listMyShares', { period: 'quarter' })).items).toMatchObject([
      { fromMonth: '2027-01', toMonth: '2027-03', statementCount: 2, shareVnd: 60_000_000 },
      { fromMonth: '2026-10', toMonth: '2026-12', statementCount: 1, shareVnd: 30_000_000 },
    ]);
  });

  test("a branch's shares cannot exceed 100%", async () => {
    await setShare((await addInvestor()).userId, 70.5);
    expect((await setShare(spa.investor.id, 30)).body).toMatchObject({
      code: 'shares_exceed_total',
      availablePct: 29.5,
    });
  });

  test("removing an investor's role frees their share", async () => {
    const assignment = await addInvestor();
    await setShare(assignment.userId, 100);
    await spa.admin.call('deleteRoleAssignment', { id: assignment.id });
    expect((await setShare(spa.investor.id, 100)).status).toBe(200);
  });

  test('someone who is not an investor of the branch gets no share', async () => {
    expect((await setShare(spa.partner.id, 10)).status).toBe(404);
  });
});

test('the ledger check reports a statement that differs from its ledger', async () => {
  const { id } = await closeMonth('2027-02');
  await server.database.pool.query('update statements set royalty_vnd = 1 where id = $1', [id]);
  expect(await server.findLedgerMismatches()).toEqual([expect.stringContaining('Mismatch in statements')]);
});
