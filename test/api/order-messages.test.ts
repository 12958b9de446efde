import { beforeEach, expect, test } from 'vitest';
import { createStaffedBranch } from '@/test/support/branch';
import { createStockedShop } from '@/test/support/shop';
import { setUpServer } from '@/test/support/suite-server';

const mailMessages = [];
const server = setUpServer(() => ({
  adapters: { mail: { sendMail: async (message) => void mailMessages.push(message) } },
}));

let spa, shop;
beforeEach(async () => {
  spa = await createStaffedBranch(server, { therapistCount: 0 });
  shop = await createStockedShop(spa);
});

async function listInboxTitles(user) {
  return (await user.call('listNotifications')).items.map((notification) => notification.title);
}

test('the desk is notified of a new cash order', async () => {
  await shop.placeOrder();
  expect(await listInboxTitles(spa.receptionist)).toEqual(['New order to pack']);
});

test('the customer is notified of each step', async () => {
  await shop.advanceOrder(await shop.placeOrder());
  expect(await listInboxTitles(spa.customer)).toEqual([
    'Order completed',
    'Order ready for pickup',
    'Order packed',
  ]);
});

test('a done order sends one receipt to the confirmed e-mail address', async () => {
  const email = 'ha@example.com';
  await spa.customer.call('requestEmailCode', { email });
  await spa.customer.call('confirmEmail', { email, code: mailMessages.pop().text.match(/\d{6}/)[0] });
  const { code } = await shop.advanceOrder(await shop.placeOrder({ qty: 2 }));
  await server.runSweeps();
  await server.runJobs();

  expect(mailMessages).toEqual([
    {
      to: email,
      subject: `Senlam receipt for order ${code}`,
      text: expect.stringContaining('2 × Gel rửa mặt: 400.000\u00a0₫'),
    },
  ]);
});
