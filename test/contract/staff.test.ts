import { expect, test } from 'vitest';
import { createStaffedBranch } from '@/test/support/branch';
import { buildLeaveRequest, createApprovedLeave, requestLeave } from '@/test/support/leave';
import { createDraftPayslip, createPublishedPayslip } from '@/test/support/payroll';
import { createStockedShop } from '@/test/support/shop';
import { TODAY } from '@/test/support/test-data';
import { describeContract } from './describe-contract';

describeContract('employee routes', (spa) => {
  const publishPost = () =>
    spa.partner.call('createNewsPost', { title: 'Lịch Tết', body: 'Nghỉ 5 ngày', branchId: spa.branchId });

  test('a post that was marked read carries the time', async () => {
    const { id } = await publishPost();
    await spa.therapist.call('markNewsRead', { id });
    const { items } = await spa.therapist.call('listNews');
    expect(items).toMatchObject([{ id, readAt: '2027-03-01T01:00:00.000Z' }]);
  });

  test("a branch's post is hidden from other branches", async () => {
    await publishPost();
    const otherSpa = await createStaffedBranch(spa.server);
    expect((await otherSpa.therapist.call('listNews')).items).toEqual([]);
  });

  test('leave beyond the balance reports the remaining days', async () => {
    const employee = await spa.hireEmployee({ annualLeaveDays: 1.5 });
    const { body } = await employee.send('createLeaveRequest', buildLeaveRequest({ endDate: '2027-03-03' }));
    expect(body).toMatchObject({ status: 409, code: 'not_enough_leave', remaining: 1.5 });
  });

  test('overlapping leave is refused', async () => {
    await requestLeave(spa.therapist);
    expect((await spa.therapist.send('createLeaveRequest', buildLeaveRequest())).body.code).toBe(
      'leave_overlaps',
    );
  });

  test('approved leave lowers the balance', async () => {
    await createApprovedLeave(spa, spa.therapist, { endDate: '2027-03-03' });
    expect(await spa.therapist.call('getMyLeaveBalance')).toMatchObject({ approved: 2, balance: 10 });
  });

  test('approved leave notifies the employee', async () => {
    const { id } = await createApprovedLeave(spa, spa.therapist);
    const { items } = await spa.therapist.call('listNotifications');
    expect(items).toMatchObject([{ kind: 'leave', refId: id, readAt: null }]);
  });

  test('marking all notifications read clears the unread count', async () => {
    await createApprovedLeave(spa, spa.therapist);
    await spa.therapist.call('markAllNotificationsRead');
    expect(await spa.therapist.call('getUnreadCount')).toEqual({ unreadCount: 0 });
  });

  test('a draft payslip is hidden from its employee', async () => {
    const { id } = await createDraftPayslip(spa);
    expect((await spa.therapist.send('getPayslip', { id })).status).toBe(404);
  });

  test('a published payslip is listed with its net pay', async () => {
    await createPublishedPayslip(spa);
    expect((await spa.therapist.call('listMyPayslips')).items).toMatchObject([{ netVnd: 9_160_000 }]);
  });
});

describeContract('owner routes', (spa) => {
  const recordRent = (caller) =>
    caller.send('createFinanceEntry', {
      branchId: spa.branchId,
      kind: 'expense',
      category: 'rent',
      amountVnd: 300_000,
      date: TODAY,
    });

  test.each(['investor', 'receptionist', 'customer'])(
    'a finance entry from the %s gets 403',
    async (role) => {
      expect((await recordRent(spa[role])).body).toMatchObject({ status: 403, code: 'forbidden' });
    },
  );

  test("a finance entry from another branch's partner gets 403", async () => {
    const otherSpa = await createStaffedBranch(spa.server);
    expect((await recordRent(otherSpa.partner)).status).toBe(403);
  });

  test("an investor reads the month's profit", async () => {
    await spa.completeVisit();
    await recordRent(spa.partner);
    const { items } = await spa.investor.call('getFinanceSummary', { from: '2027-02', to: '2027-03' });
    expect(items).toEqual([
      { month: '2027-02', incomeVnd: 0, expenseVnd: 0, profitVnd: 0 },
      { month: '2027-03', incomeVnd: 450_000, expenseVnd: 300_000, profitVnd: 150_000 },
    ]);
  });

  test('a cursor continues a list', async () => {
    for (let count = 0; count < 3; count += 1) await recordRent(spa.partner);
    const { nextCursor } = await spa.partner.call('listFinanceEntries', { limit: 2 });
    const lastPage = await spa.partner.call('listFinanceEntries', { limit: 2, cursor: nextCursor });
    expect(lastPage).toMatchObject({ items: [{ category: 'rent' }], nextCursor: null });
  });

  test('a stocktake records its variance', async () => {
    const shop = await createStockedShop(spa);
    expect(await shop.moveStock('stocktake', 7)).toMatchObject({ qty: 7, delta: -3, quantityAfter: 7 });
  });

  test('stock is low at its default threshold', async () => {
    const shop = await createStockedShop(spa);
    await shop.moveStock('out', 5);
    expect(await shop.getStock()).toMatchObject({ quantity: 5, lowThreshold: 5, isLow: true });
  });

  test('a transfer arrives at the other branch', async () => {
    const { id: productId } = (await createStockedShop(spa)).product;
    const { branchId: toBranchId, partner: receiver } = await createStaffedBranch(spa.server);
    await spa.partner.call('createStockMove', {
      branchId: spa.branchId,
      productId,
      type: 'transfer',
      qty: 4,
      toBranchId,
    });
    const { items } = await receiver.call('listStockMoves', { branchId: toBranchId, productId });
    expect(items).toMatchObject([{ type: 'transfer_in', delta: 4, quantityAfter: 4 }]);
  });

  test("the dashboard counts today's visits, revenue and pending leave", async () => {
    await spa.completeVisit();
    await requestLeave(spa.therapist);
    expect(await spa.partner.call('getDashboard')).toMatchObject({
      bookingsToday: 1,
      completedToday: 1,
      revenueTodayVnd: 450_000,
      pendingLeaveCount: 1,
    });
  });
});
