import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createStaffedBranch } from '@/test/support/branch';
import { createCourse } from '@/test/support/courses';
import { uploadImage } from '@/test/support/images';
import { getPaymentReference } from '@/test/support/payment-gateway';
import { createStockedShop, DELIVERY } from '@/test/support/shop';
import { setUpServer } from '@/test/support/suite-server';
import { buildBill } from '@/test/support/till';
import { sampleAdapters } from './route-samples/sample-adapters';

const sentMail = [];
const mail = { sendMail: async (message) => void sentMail.push(message) };
const server = setUpServer(() => ({ adapters: { ...sampleAdapters, mail } }));

let spa, shop;
beforeEach(async () => {
  spa = await createStaffedBranch(server);
  shop = await createStockedShop(spa);
});

/** The tables, in every schema, with a row that contains one of `values`. */
async function findTablesContaining(values) {
  const { pool } = server.database;
  const { rows: tables } = await pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'graphile_worker')`,
  );
  const patterns = values.map((value) => `%${value}%`);
  const matches = [];
  for (const { name } of tables) {
    const { rowCount } = await pool.query(`select 1 from ${name} record where record::text ilike any($1)`, [
      patterns,
    ]);
    if (rowCount > 0) matches.push(name);
  }
  return matches;
}

/** Uses every feature that stores something about a customer, with idempotency keys as the app sends them. */
async function spreadPersonalData({ name, email, addressText, birthday }) {
  const { customer, partner, therapist, branchId } = spa;
  const call = (caller, route, input) =>
    caller.call(route, input, { headers: { 'Idempotency-Key': randomUUID() } });
  const note = `Chị ${name} dị ứng`;
  const recipient = { recipientName: name, recipientPhone: customer.phone, addressText };

  await server.anonymous.call('requestCode', { phone: customer.phone });
  await customer.call('updateProfile', { name, birthday });
  await call(customer, 'requestEmailCode', { email });
  await call(customer, 'confirmEmail', { email, code: sentMail.at(-1).text.match(/\d{6}/)[0] });
  await call(customer, 'createAddress', recipient);
  await shop.advanceOrder(
    await call(customer, 'createOrder', shop.buildOrder({ ...DELIVERY, ...recipient })),
  );
  await call(partner, 'createAppointment', spa.buildBooking({ customerId: customer.id, note }));
  await call(partner, 'createCustomerNote', { id: customer.id, branchId, text: note });
  await call(partner, 'adjustPoints', { id: customer.id, branchId, delta: 10, note });

  const courseId = await createCourse(spa);
  await call(partner, 'extendCourse', { id: courseId, expiresOn: '2028-12-31', reason: note });
  const courseVisit = await spa.completeVisit(customer, {
    courseId,
    therapistId: therapist.id,
    time: '15:00',
  });
  await call(therapist, 'saveTreatmentNote', { id: courseVisit.id, text: note, recordsConsent: true });

  const visit = await spa.completeVisit(customer, { therapistId: therapist.id, note });
  const { lines } = shop.buildOrder();
  const discount = { amountVnd: 50_000, reason: note };
  const bill = await call(
    partner,
    'createBill',
    buildBill(spa, { appointmentIds: [visit.id], lines, discount, cashVnd: 600_000 }),
  );
  await call(partner, 'refundAppointment', { id: visit.id, amountVnd: 10_000, method: 'cash', reason: note });
  await call(partner, 'refundOrder', {
    id: bill.orderId,
    lines,
    restock: true,
    method: 'cash',
    reason: note,
  });
}

test("leaves the person's name, phone, e-mail, address and birthday in no table", async () => {
  const person = {
    name: 'Tôn Nữ Diệu Huyền',
    email: 'huyen@example.com',
    addressText: '77 Ngõ Trúc Bạch',
    birthday: '1988-07-19',
  };
  const values = [...Object.values(person), 'dieu huyen', spa.customer.phone.slice(3)];
  await spreadPersonalData(person);
  expect(await findTablesContaining(values)).toEqual(
    expect.arrayContaining(['public.users', 'public.idempotency_keys']),
  );

  await spa.customer.call('deleteAccount');
  expect(await findTablesContaining(values)).toEqual([]);
});

test('deletes the avatar photo', async () => {
  const avatarUrl = await uploadImage(spa.customer);
  await spa.customer.call('updateProfile', { avatarUrl });
  await spa.customer.call('deleteAccount');
  expect((await fetch(avatarUrl)).status).toBe(404);
});

test('cancels a future appointment', async () => {
  const { id } = await spa.customer.call('createAppointment', spa.buildBooking());
  await spa.customer.call('deleteAccount');
  expect(await spa.partner.call('getAppointment', { id })).toMatchObject({
    status: 'cancelled',
    customerName: '',
  });
});

test('cancels and refunds a paid order that has not shipped', async () => {
  const order = await shop.placeOrder({ payMethod: 'card' });
  const confirmation = { reference: getPaymentReference(order), status: 'paid', amountVnd: 200_000 };
  await server.anonymous.call('confirmPayment', confirmation, { headers: { 'X-Signature': 'valid' } });
  await spa.customer.call('deleteAccount');
  await server.runJobs();

  expect(await spa.partner.call('getOrder', { id: order.id })).toMatchObject({
    status: 'cancelled',
    payStatus: 'refunded',
  });
  expect(await server.findLedgerMismatches()).toEqual([]);
});

test("keeps a shipped parcel's address until it is done", async () => {
  const order = await shop.advanceOrder(await shop.placeOrder(DELIVERY), 'shipped');
  await spa.customer.call('deleteAccount');
  expect((await spa.partner.call('getOrder', { id: order.id })).addressText).toBe(DELIVERY.addressText);
  expect((await shop.advanceOrder(order)).addressText).toBeNull();
});

test('lets the phone sign up afresh', async () => {
  await spa.completeVisit();
  await spa.customer.call('deleteAccount');
  const newCustomer = await server.createUser({ phone: spa.customer.phone });
  expect((await newCustomer.call('getMyPoints')).balance).toBe(0);
  expect((await spa.customer.send('getProfile')).status).toBe(401);
});

test('is refused while the person has a staff role', async () => {
  expect((await spa.therapist.send('deleteAccount')).body.code).toBe('has_staff_role');
});
