import { expect, test } from 'vitest';
import { countOutcomes } from '@/test/support/api-client';
import { buildImageUpload } from '@/test/support/images';
import { createStockedShop } from '@/test/support/shop';
import { createPhone, TODAY, TOMORROW } from '@/test/support/test-data';
import { describeContract } from './describe-contract';

describeContract('sign-in', (spa) => {
  async function requestCode(phone = createPhone()) {
    await spa.server.anonymous.call('requestCode', { phone });
    return { phone, code: spa.server.getLastCode(phone) };
  }
  const verifyCode = (input) => spa.server.anonymous.send('verifyCode', input);

  test('a new phone number with a name becomes a customer', async () => {
    const { body } = await verifyCode({ ...(await requestCode()), name: 'Đỗ Tường Vy' });
    expect(body).toMatchObject({ user: { name: 'Đỗ Tường Vy' }, roles: [{ role: 'customer' }] });
  });

  test('a new phone number needs a name', async () => {
    const { body } = await verifyCode(await requestCode());
    expect(body).toMatchObject({ status: 409, code: 'name_required' });
  });

  test('a wrong code reports the attempts left', async () => {
    const { phone, code } = await requestCode();
    const { body } = await verifyCode({ phone, code: code === '000000' ? '111111' : '000000' });
    expect(body).toMatchObject({ status: 401, code: 'wrong_code', attemptsLeft: 4 });
  });

  test('a code expires after 5 minutes', async () => {
    const input = await requestCode(spa.customer.phone);
    await spa.server.advanceMinutes(5);
    expect((await verifyCode(input)).body.code).toBe('code_expired');
  });

  test('sign-out ends the token', async () => {
    await spa.customer.call('signOut');
    expect((await spa.customer.send('getProfile')).status).toBe(401);
  });

  test('invalid input names its field', async () => {
    const { body } = await spa.server.anonymous.send('requestCode', { phone: '12' });
    expect(body).toMatchObject({ status: 400, issues: [{ field: 'phone', code: 'invalid_phone' }] });
  });
});

describeContract('booking', (spa) => {
  const book = (fields = {}, customer = spa.customer) =>
    customer.send('createAppointment', spa.buildBooking({ therapistId: spa.therapist.id, ...fields }));

  async function countFreeSlots() {
    const { branchId, service, therapist } = spa;
    const query = { branchId, serviceId: service.id, therapistId: therapist.id, date: TOMORROW };
    return (await spa.customer.call('listSlots', query)).items.length;
  }

  test.each([
    ['listBranches', 'branch'],
    ['listServices', 'service'],
  ])('%s holds the created %s', async (routeName, fixtureName) => {
    expect((await spa.customer.call(routeName)).items).toContainEqual(spa[fixtureName]);
  });

  test('a booking is pending and listed as upcoming', async () => {
    const { body } = await book();
    const { items } = await spa.customer.call('listMyAppointments', { period: 'upcoming' });
    expect(items).toEqual([
      { ...body, status: 'pending', endAt: '2027-03-02T04:00:00.000Z', priceVnd: 450_000 },
    ]);
  });

  test('of two customers who pick one slot, one gets slot_taken', async () => {
    const otherCustomer = await spa.server.createUser();
    expect(countOutcomes(await Promise.all([book(), book({}, otherCustomer)]))).toEqual({
      201: 1,
      slot_taken: 1,
    });
  });

  test('a 60-minute booking removes 3 of the 23 slots of a day', async () => {
    await book();
    expect(await countFreeSlots()).toBe(20);
  });

  test('a cancellation frees the slots', async () => {
    const { body } = await book();
    await spa.customer.call('setAppointmentStatus', { id: body.id, status: 'cancelled' });
    expect(await countFreeSlots()).toBe(23);
  });

  test('an appointment can move to a time that overlaps its own', async () => {
    const { body } = await book();
    const { startAt } = spa.buildBooking({ time: '10:30' });
    const input = { id: body.id, startAt, therapistId: spa.therapist.id };
    expect(await spa.customer.call('rescheduleAppointment', input)).toMatchObject(input);
  });

  test('a cancellation 90 minutes before the start is refused', async () => {
    const { id } = (await book({ date: TODAY, time: '09:30' })).body;
    const { body } = await spa.customer.send('setAppointmentStatus', { id, status: 'cancelled' });
    expect(body.code).toBe('too_late_to_change');
  });

  test('a fourth future appointment is refused', async () => {
    for (const time of ['10:00', '11:00', '12:00']) await book({ time });
    expect((await book({ time: '13:00' })).body).toMatchObject({ code: 'too_many_appointments', limit: 3 });
  });

  test("another customer's appointment is not found", async () => {
    const { id } = (await book()).body;
    const otherCustomer = await spa.server.createUser();
    expect((await otherCustomer.send('getAppointment', { id })).status).toBe(404);
  });

  test('a check-in records its time and keeps the status', async () => {
    const { id } = (await book({ date: TODAY })).body;
    expect(await spa.receptionist.call('checkInAppointment', { id })).toMatchObject({
      status: 'pending',
      checkedInAt: '2027-03-01T01:00:00.000Z',
    });
  });

  test('a completed visit at 450,000 ₫ earns 45 points', async () => {
    await spa.completeVisit();
    expect(await spa.customer.call('getMyPoints')).toMatchObject({
      balance: 45,
      lifetime: 45,
      tier: 'member',
    });
  });
});

describeContract('orders', (spa) => {
  test('points pay at most half of the subtotal', async () => {
    const shop = await createStockedShop(spa);
    await shop.addPoints(5_000);
    expect(await shop.placeOrder({ usePoints: true })).toMatchObject({
      pointsUsed: 1_000,
      totalVnd: 100_000,
    });
  });

  test('an order beyond the stock reports what is left', async () => {
    const shop = await createStockedShop(spa, { quantity: 2 });
    const { body } = await spa.customer.send('createOrder', shop.buildOrder({ qty: 3 }));
    expect(body).toMatchObject({ status: 409, code: 'not_enough_stock', available: 2 });
  });

  test('an order reserves its stock', async () => {
    const shop = await createStockedShop(spa);
    await shop.placeOrder({ qty: 3 });
    expect(await shop.getStock()).toMatchObject({ quantity: 10, reserved: 3, available: 7 });
  });

  test('a cancellation returns the redeemed points', async () => {
    const shop = await createStockedShop(spa);
    await shop.addPoints(300);
    await shop.cancelOrder(await shop.placeOrder({ usePoints: true }));
    expect((await shop.getPoints()).balance).toBe(300);
  });

  test('a finished order leaves the shelf', async () => {
    const shop = await createStockedShop(spa);
    await shop.advanceOrder(await shop.placeOrder({ qty: 3 }));
    expect(await shop.getStock()).toMatchObject({ quantity: 7, reserved: 0 });
  });

  test('a finished order of 200,000 ₫ earns 20 points', async () => {
    const shop = await createStockedShop(spa);
    const { id } = await shop.advanceOrder(await shop.placeOrder());
    const { items } = await spa.customer.call('listMyPointEntries');
    expect(items).toMatchObject([{ reason: 'order', delta: 20, refId: id }]);
  });

  test('a card order is refused without a payment provider', async () => {
    const shop = await createStockedShop(spa);
    const { body } = await spa.customer.send('createOrder', shop.buildOrder({ payMethod: 'card' }));
    expect(body.code).toBe('card_not_offered');
  });
});

describeContract('media', (spa) => {
  test('an uploaded image is served at its URL without a token', async () => {
    const { url } = await spa.customer.call('uploadMedia', {}, await buildImageUpload());
    const id = url.split('/media/')[1];
    expect((await spa.server.anonymous.send('getMedia', { id })).status).toBe(200);
  });

  test('an upload needs a file', async () => {
    const { body } = await spa.customer.send('uploadMedia');
    expect(body.issues).toEqual([{ field: 'file', code: 'required' }]);
  });
});
