import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { toInstant } from '@/contract/rules/time';
import { createStaffedBranch, type StaffedBranch } from '@/test/support/branch';
import { setUpServer } from '@/test/support/suite-server';
import { TODAY, TOMORROW } from '@/test/support/test-server';

const server = setUpServer();

let spa: StaffedBranch;
beforeEach(async () => void (spa = await createStaffedBranch(server)));

/** 20% off the 450,000 ₫ service, chain-wide and for today only, unless overridden. */
const buildPromotion = (fields = {}) => ({
  title: 'Rạng rỡ đón xuân',
  startDate: TODAY,
  endDate: TODAY,
  discountPct: 20,
  serviceIds: [spa.service.id],
  ...fields,
});
const createPromotion = (fields = {}) => spa.admin.call('createPromotion', buildPromotion(fields));

describe('the price of a booking', () => {
  const bookTomorrow = () => spa.customer.call('createAppointment', spa.buildBooking());

  test('is judged on the day of booking', async () => {
    await createPromotion();
    expect((await bookTomorrow()).priceVnd).toBe(360_000);
  });

  test('takes the best single promotion', async () => {
    await createPromotion({ discountPct: 10 });
    await createPromotion({ discountPct: 30, branchId: spa.branchId });
    expect((await bookTomorrow()).priceVnd).toBe(315_000);
  });

  test("ignores another branch's promotion", async () => {
    await createPromotion({ branchId: (await createStaffedBranch(server)).branchId });
    expect((await bookTomorrow()).priceVnd).toBe(450_000);
  });

  test('is kept when the promotion is paused', async () => {
    const promotion = await createPromotion();
    const { id } = await bookTomorrow();
    await spa.admin.call('updatePromotion', { id: promotion.id, active: false });
    expect((await spa.customer.call('getAppointment', { id })).priceVnd).toBe(360_000);
  });
});

describe('validation', () => {
  test.each([
    [{ endDate: '2027-02-28' }, { field: 'endDate', code: 'end_before_start' }],
    [{ serviceIds: [] }, { field: 'discountPct', code: 'discount_without_items' }],
    [{ productIds: [randomUUID()] }, { field: 'productIds', code: 'invalid' }],
  ])('refuses a new promotion with %o', async (fields, expectedIssue) => {
    expect((await spa.admin.send('createPromotion', buildPromotion(fields))).body.issues).toEqual([
      expectedIssue,
    ]);
  });

  test('checks an edit against the stored fields', async () => {
    const { id } = await createPromotion();
    expect((await spa.admin.send('updatePromotion', { id, startDate: TOMORROW })).status).toBe(400);
  });
});

describe('a customer', () => {
  const listPromotionIds = async () =>
    (await spa.customer.call('listPromotions', { includeInactive: true })).items.map(({ id }) => id);

  test('sees a running promotion', async () => {
    const { id } = await createPromotion();
    expect(await listPromotionIds()).toContain(id);
  });

  test.each([
    { active: false },
    { startDate: TOMORROW, endDate: TOMORROW },
    { startDate: '2027-02-01', endDate: '2027-02-28' },
  ])('does not see a promotion with %o', async (fields) => {
    const { id } = await createPromotion(fields);
    expect(await listPromotionIds()).not.toContain(id);
  });

  test("does not see a deactivated branch's promotion", async () => {
    const { id } = await createPromotion({ branchId: spa.branchId });
    await spa.admin.call('updateBranch', { id: spa.branchId, active: false });
    expect(await listPromotionIds()).not.toContain(id);
  });
});

describe('the announcement', () => {
  beforeEach(
    async () => void (await spa.customer.call('updateNotificationSettings', { marketingOptIn: true })),
  );

  async function countAnnouncements(user, promotion) {
    const { items } = await user.call('listNotifications');
    return items.filter(({ kind, refId }) => kind === 'promotion' && refId === promotion.id).length;
  }

  test('is sent once when two sweeps run together', async () => {
    const promotion = await createPromotion();
    await Promise.all([server.runSweeps(), server.runSweeps()]);
    expect(await countAnnouncements(spa.customer, promotion)).toBe(1);
  });

  test('reaches each of more customers than one batch holds, once', async () => {
    const { pool } = server.database;
    await pool.query(
      `with customer as (
        insert into users (phone, name, search_name, member_code, created_at)
        select '+8493' || (1000000 + n), 'Khách', 'khach', 'BULK' || n, now() from generate_series(1, 2500) n
        returning id),
      link as (insert into branch_customers select id, $1, 'khach', now() from customer)
      insert into notification_settings (user_id, marketing_opted_in_at) select id, now() from customer`,
      [spa.branchId],
    );
    const { id } = await createPromotion({ branchId: spa.branchId });
    await server.runSweeps();
    const { rows } = await pool.query(
      'select count(*)::int as sent, count(distinct user_id)::int as readers from notifications where ref_id = $1',
      [id],
    );
    expect(rows).toEqual([{ sent: 2500, readers: 2500 }]);
  });

  test('is not repeated after an edit', async () => {
    const promotion = await createPromotion();
    await server.runSweeps();
    await spa.admin.call('updatePromotion', { id: promotion.id, discountPct: 25 });
    await server.runSweeps();
    expect(await countAnnouncements(spa.customer, promotion)).toBe(1);
  });

  test('skips a customer who did not opt in', async () => {
    const otherCustomer = await server.createUser();
    const promotion = await createPromotion();
    await server.runSweeps();
    expect(await countAnnouncements(otherCustomer, promotion)).toBe(0);
  });

  test("of a branch reaches that branch's customer", async () => {
    await spa.completeVisit();
    const promotion = await createPromotion({ branchId: spa.branchId });
    await server.runSweeps();
    expect(await countAnnouncements(spa.customer, promotion)).toBe(1);
  });

  test('of a branch skips someone who has never been there', async () => {
    const promotion = await createPromotion({ branchId: spa.branchId });
    await server.runSweeps();
    expect(await countAnnouncements(spa.customer, promotion)).toBe(0);
  });

  test.each([
    ['06:59', 0],
    ['07:00', 1],
  ])('at %s on the first day has been sent %d times', async (time, expectedCount) => {
    const promotion = await createPromotion({ startDate: TOMORROW, endDate: TOMORROW });
    await server.runSweeps();
    await server.setTime(toInstant(TOMORROW, time));
    await server.runSweeps();
    expect(await countAnnouncements(spa.customer, promotion)).toBe(expectedCount);
  });
});
