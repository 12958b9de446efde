import { screen } from '@testing-library/react-native';
import { requestLeave } from '@/test/support/leave';
import { createStockedShop } from '@/test/support/shop';
import { createPhone, TODAY } from '@/test/support/test-data';
import {
  chooseOption,
  emitLayoutEvents,
  fillField,
  openTab,
  pressButton,
  pressByRole,
} from './support/actions';
import { setUpApp, signIn } from './support/app';
import { addProductToCart, openSlotSheet, openStockInSheet } from './support/flows';

const spa = setUpApp();

const bookToday = () =>
  spa.customer.call('createAppointment', spa.buildBooking({ date: TODAY, therapistId: spa.therapist.id }));

async function expectTabTexts(expectedTextsByTab: Record<string, string | RegExp>) {
  for (const [tab, expectedText] of Object.entries(expectedTextsByTab)) {
    await openTab(tab);
    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  }
}

describe('a customer', () => {
  test('signs up and lands on an empty Home', async () => {
    await signIn(spa, { phone: createPhone() });
    await fillField('Full name', 'Đỗ Tường Vy');
    await pressButton('Continue');
    expect(await screen.findByText('No bookings yet')).toBeOnTheScreen();
  });

  test('opens every tab', async () => {
    await createStockedShop(spa);
    await spa.completeVisit();
    await signIn(spa, spa.customer);
    await expectTabTexts({
      Home: 'Điều trị mụn',
      Book: 'Senlam Bến Thành',
      Shop: 'Gel rửa mặt',
      Points: '+45',
      Profile: 'Nguyễn Thu Hà',
    });
  });

  test('books a slot', async () => {
    await signIn(spa, spa.customer);
    await openSlotSheet();
    await chooseOption('10:00');
    await pressButton(/^Confirm/);
    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect((await spa.customer.call('listMyAppointments')).items).toMatchObject([
      { startAt: '2027-03-01T03:00:00.000Z' },
    ]);
  });

  test('orders a product for pickup', async () => {
    await createStockedShop(spa);
    await signIn(spa, spa.customer);
    await addProductToCart();
    await pressButton('View cart');
    await pressButton('Checkout');
    await pressButton(/^Place order/);
    expect((await spa.customer.call('listMyOrders')).items).toMatchObject([{ totalVnd: 200_000 }]);
  });
});

describe('a therapist', () => {
  test('opens every tab', async () => {
    await spa.admin.call('createNewsPost', { title: 'Lịch Tết', body: 'Nghỉ 5 ngày' });
    await bookToday();
    await requestLeave(spa.therapist);
    const payslip = { employeeId: spa.therapist.id, month: '2027-02', baseVnd: 8_000_000 };
    await spa.partner.call('publishPayslip', await spa.partner.call('createPayslip', payslip));
    await signIn(spa, spa.therapist);
    await expectTabTexts({
      News: 'Lịch Tết',
      Schedule: /Nguyễn Thu Hà/,
      Leave: 'Pending',
      Pay: /8\.000\.000/,
      Profile: 'Lê Bảo Trâm',
    });
  });

  test('completes an appointment', async () => {
    await bookToday();
    await signIn(spa, spa.therapist);
    await openTab('Schedule');
    for (const step of ['Confirm', 'Start', 'Complete']) await pressButton(step);
    expect(await screen.findByText('Completed')).toBeOnTheScreen();
  });

  test('requests leave', async () => {
    await signIn(spa, spa.therapist);
    await openTab('Leave');
    await pressButton('Request leave');
    await pressByRole('checkbox', /02\/03\/2027/);
    await pressButton('Send request');
    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });
});

test('a receptionist checks a customer in', async () => {
  const { id } = await bookToday();
  await signIn(spa, spa.receptionist);
  await openTab('Schedule');
  await pressButton('Check in');
  expect((await spa.customer.call('getAppointment', { id })).checkedInAt).not.toBeNull();
});

describe('a partner', () => {
  test('opens every tab', async () => {
    await createStockedShop(spa);
    await spa.completeVisit();
    await signIn(spa, spa.partner);
    await expectTabTexts({
      Dashboard: 'Bookings today',
      Customers: 'Nguyễn Thu Hà',
      Staff: 'Lê Bảo Trâm',
      Inventory: 'Gel rửa mặt',
      Finance: /450\.000/,
    });
  });

  test('records stock', async () => {
    await createStockedShop(spa, { quantity: 2 });
    await signIn(spa, spa.partner);
    await openStockInSheet();
    await fillField('Quantity', '12');
    await pressButton('Save');
    expect(await screen.findByText(/14 left/)).toBeOnTheScreen();
  });

  test('approves leave', async () => {
    await requestLeave(spa.therapist);
    await signIn(spa, spa.partner);
    await openTab('Staff');
    await openTab('Leave (1)');
    await pressButton(/Lê Bảo Trâm/);
    await pressButton('Approve');
    expect(await screen.findByText('Approved')).toBeOnTheScreen();
  });
});

test('an admin opens the catalog', async () => {
  await signIn(spa, spa.admin);
  await pressButton('Catalog');
  expect(await screen.findByText('Điều trị mụn')).toBeOnTheScreen();
});

test('an investor sees the figures and no control that writes', async () => {
  await spa.completeVisit();
  await signIn(spa, spa.investor);
  await screen.findAllByText(/450\.000/);
  await emitLayoutEvents();
  expect(screen.queryAllByRole('button', { name: /add|edit|save|reverse|remove|delete/i })).toHaveLength(0);
});
