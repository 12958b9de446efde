import { startPaymentGateway } from '@/test/support/payment-gateway';
import { createStockedShop, DELIVERY } from '@/test/support/shop';
import {
  chooseOption,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
  saveScreenshot,
} from './support/actions';
import { expect, TABLET_VIEWPORT, test } from './support/fixtures';

const adapters = {};
test.use({ serverOptions: { adapters } });

let gateway;
test.beforeAll(async () => {
  gateway = await startPaymentGateway();
  adapters.payments = gateway.provider;
});
test.afterAll(() => gateway.stop());

async function openCheckout(page, qty = 1) {
  await openTab(page, 'Shop');
  await pressButton(page, /Gel rửa mặt/);
  await pressButton(page, 'Add to cart');
  for (let count = 1; count < qty; count += 1) await pressButton(page, /^One more/);
  await pressButton(page, 'View cart');
  await pressButton(page, 'Checkout');
}

/** Presses `appButton`, then `gatewayButton` on the payment page that it opens. */
async function answerPaymentPage(page, appButton, gatewayButton) {
  const [paymentPage] = await Promise.all([
    page.context().waitForEvent('page'),
    pressButton(page, appButton),
  ]);
  await expect(findText(page, 'Unpaid')).toBeVisible();
  await pressButton(paymentPage, gatewayButton);
  await paymentPage.waitForURL(/\/app\/orders\//, { waitUntil: 'commit' });
  await paymentPage.close();
}

test('Points cap', async ({ openApp, spa }) => {
  const shop = await createStockedShop(spa);
  await shop.addPoints(5000);
  const page = await openApp(spa.customer);
  await openCheckout(page);
  await page.getByRole('switch', { name: 'Use points' }).click();

  await expect(findText(page, '1.000 points used')).toBeVisible();
  await expect(findText(page, /^100\.000\s₫$/)).toBeVisible();
  await saveScreenshot(page, 'checkout-points');
  await pressButton(page, 'Place order');
  await expect(findText(page, 'SL-10001')).toBeVisible();
  expect((await spa.customer.call('listMyOrders')).items).toMatchObject([
    { pointsUsed: 1000, totalVnd: 100_000 },
  ]);
});

test('Stock shortage', async ({ openApp, spa }) => {
  await createStockedShop(spa, { quantity: 2 });
  const page = await openApp(spa.customer);
  await openCheckout(page, 3);

  await expect(findText(page, /only 2 left/)).toBeVisible();
  await expect(findButton(page, 'Place order')).toBeDisabled();
  await saveScreenshot(page, 'checkout-shortage');
  expect((await spa.customer.call('listMyOrders')).items).toEqual([]);
});

test('a card order goes from cart to done after a declined attempt', async ({ openApp, spa }) => {
  const shop = await createStockedShop(spa);
  const page = await openApp(spa.customer);
  await openCheckout(page, 2);
  await openTab(page, 'Delivery');
  await pressButton(page, 'Add address');
  await fillField(page, 'Address', DELIVERY.addressText);
  await pressButton(page, 'Save');
  await chooseOption(page, /^Card/);
  await answerPaymentPage(page, 'Place order and pay', 'Decline');
  await answerPaymentPage(page, 'Pay again', 'Pay');
  await expect(findText(page, /^Paid$/)).toBeVisible();

  const deskPage = await openApp(spa.receptionist, { path: 'order-queue', viewport: TABLET_VIEWPORT });
  await pressButton(deskPage, 'Mark packed');
  await pressButton(deskPage, 'Mark shipped');
  await pressButton(deskPage, 'Mark done');
  await pressButton(deskPage, 'Confirm');

  await expect(findButton(page, 'Buy again')).toBeVisible();
  await saveScreenshot(page, 'order-done');
  expect(await shop.getStock()).toMatchObject({ quantity: 8, reserved: 0 });
  expect((await shop.getPoints()).balance).toBe(40);
});

test('a cart filled by "Buy again" survives a restart', async ({ openApp, spa }) => {
  const shop = await createStockedShop(spa);
  const { id } = await shop.advanceOrder(await shop.placeOrder({ qty: 3 }));
  const page = await openApp(spa.customer, { path: `orders/${id}` });
  await pressButton(page, 'Buy again');
  await page.waitForURL(/\/cart$/);
  await page.reload();

  await expect(findText(page, /^600\.000\s₫$/)).toBeVisible();
});

test('a retry after a lost reply opens the first order, although it took the last unit', async ({
  openApp,
  server,
  spa,
}) => {
  await createStockedShop(spa, { quantity: 1 });
  const page = await openApp(spa.customer);
  await openCheckout(page);
  await page.route(`${server.url}/orders`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await pressButton(page, 'Place order');
  await expect(findText(page, 'Cannot reach the server')).toBeVisible();
  await pressButton(page, 'Place order');

  await expect(findText(page, 'SL-10001')).toBeVisible();
});
