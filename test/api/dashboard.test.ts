import { beforeEach, describe, expect, test } from 'vitest';
import { toInstant } from '@/contract/rules/time';
import { createStaffedBranch, type StaffedBranch } from '@/test/support/branch';
import { buildEntry } from '@/test/support/finance';
import { setUpServer } from '@/test/support/suite-server';
import { TODAY, TOMORROW } from '@/test/support/test-server';

describe('in a staffed branch', () => {
  const server = setUpServer();

  let spa: StaffedBranch;
  beforeEach(async () => void (spa = await createStaffedBranch(server)));

  const getDashboard = () => spa.partner.call('getDashboard');
  const bookAppointment = (fields) => spa.customer.call('createAppointment', spa.buildBooking(fields));
  const addStock = (product, qty) =>
    spa.partner.call('createStockMove', { branchId: spa.branchId, productId: product.id, type: 'in', qty });

  test("today's bookings leave out cancelled ones and other days", async () => {
    await spa.completeVisit();
    await bookAppointment({ date: TODAY, time: '14:00' });
    await bookAppointment({ date: TOMORROW });
    const { id } = await bookAppointment({ date: TODAY, time: '16:00' });
    await spa.customer.call('setAppointmentStatus', { id, status: 'cancelled' });
    expect(await getDashboard()).toMatchObject({ bookingsToday: 2, completedToday: 1 });
  });

  test('revenue is income, without expense', async () => {
    await spa.completeVisit();
    await spa.partner.call('createFinanceEntry', buildEntry(spa));
    expect((await getDashboard()).revenueTodayVnd).toBe(450_000);
  });

  test('the day ends at midnight in Vietnam', async () => {
    await spa.completeVisit();
    await server.setTime(toInstant(TOMORROW));
    expect(await getDashboard()).toMatchObject({ bookingsToday: 0, revenueTodayVnd: 0 });
  });

  test.each([
    ['07:59', 0],
    ['08:00', 450_000],
  ])("last week's revenue up to %s is %d", async (time, expectedVnd) => {
    await spa.completeVisit();
    await server.setTime(toInstant('2027-03-08', time));
    expect((await getDashboard()).revenueLastWeekVnd).toBe(expectedVnd);
  });

  test("an admin's figures cover every branch", async () => {
    const previous = await spa.admin.call('getDashboard');
    await spa.completeVisit();
    await (await createStaffedBranch(server)).completeVisit();
    expect((await spa.admin.call('getDashboard')).revenueTodayVnd).toBe(previous.revenueTodayVnd + 900_000);
  });

  test("a partner's figures leave out other branches", async () => {
    await (await createStaffedBranch(server)).completeVisit();
    expect(await getDashboard()).toMatchObject({ bookingsToday: 0, revenueTodayVnd: 0 });
  });

  test('a product is low at its threshold and not above it', async () => {
    const previous = await getDashboard();
    await addStock(await spa.createProduct(), 5);
    await addStock(await spa.createProduct(), 6);
    expect((await getDashboard()).lowStockCount).toBe(previous.lowStockCount + 1);
  });

  test('a pending leave request is counted', async () => {
    await spa.therapist.call('createLeaveRequest', {
      type: 'annual',
      startDate: TOMORROW,
      endDate: TOMORROW,
      halfDay: false,
      reason: 'Việc nhà',
    });
    expect((await getDashboard()).pendingLeaveCount).toBe(1);
  });

  test('unfinished appointments come soonest first, without completed ones', async () => {
    await spa.completeVisit();
    const later = await bookAppointment({ date: TODAY, time: '16:00' });
    const sooner = await bookAppointment({ date: TODAY, time: '14:00' });
    const { items } = await spa.partner.call('listUnfinishedAppointments', { from: TODAY, to: TODAY });
    expect(items.map(({ id }) => id)).toEqual([sooner.id, later.id]);
  });

  test("an investor reads their branch's stock at retail prices", async () => {
    await addStock(await spa.createProduct({ priceVnd: 200_000 }), 10);
    await addStock(await spa.createProduct({ priceVnd: 50_000 }), 2);
    expect((await spa.investor.call('listBranchStock')).items).toMatchObject([
      { id: spa.branchId, unitCount: 12, retailValueVnd: 2_100_000 },
    ]);
  });
});

describe('in a chain without a therapist', () => {
  const server = setUpServer();

  test('a receptionist does not complete the setup', async () => {
    const { admin } = await createStaffedBranch(server, { therapistCount: 0 });
    expect(await admin.call('getSetupProgress')).toEqual({
      hasBranch: true,
      hasService: true,
      hasTherapist: false,
    });
  });
});
