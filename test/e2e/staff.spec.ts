import { TODAY } from '@/test/support/test-server';
import { chooseOption, fillField, findButton, findText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a partner adds an employee by phone, raises their salary and ends the employment', async ({
  openApp,
  spa,
}) => {
  const page = await openApp(spa.partner, { path: 'manage/staff' });
  await pressButton(page, 'Add employee');
  await fillField(page, 'Phone number', '0905550123');
  await fillField(page, 'Full name', 'Đỗ Tường Vy');
  await fillField(page, 'Title', 'Kỹ thuật viên');
  await fillField(page, 'Base salary', '7500000');
  await pressButton(page, 'Save');

  await pressButton(page, /Đỗ Tường Vy/);
  await pressButton(page, 'Edit');
  await fillField(page, 'Base salary', '8200000');
  await pressButton(page, 'Save');
  await expect(findText(page, '8.200.000 ₫')).toBeVisible();

  await pressButton(page, 'End employment');
  await pressButton(page.getByRole('alertdialog'), 'End employment');
  await expect(findText(page, 'Employment ended on 01/03/2027.')).toBeVisible();
});

test('the desk sets weekly hours with a break and a day off', async ({ openApp, spa }) => {
  const page = await openApp(spa.receptionist, { path: 'rota' });
  await pressButton(page, /Lê Bảo Trâm/);
  await page.getByRole('switch', { name: 'Sunday' }).click();
  await pressButton(page, 'Edit the hours of Monday');
  await pressButton(page, /^Starts/);
  await chooseOption(page, '10:00');
  await page.getByRole('switch', { name: 'Takes a break' }).click();
  await pressButton(page, 'Apply to every working day');
  await pressButton(page, 'Save');
  await expect(findText(page, 'Saved')).toBeVisible();

  const hours = { startTime: '10:00', endTime: '21:00', break: { startTime: '12:00', endTime: '13:00' } };
  const { workingDays } = await spa.receptionist.call('getRota', { id: spa.therapist.id });
  expect(workingDays).toEqual([1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, ...hours })));
});

test('undoing "Off sick today" clears the appointment that it listed', async ({ openApp, spa }) => {
  await spa.customer.call(
    'createAppointment',
    spa.buildBooking({ date: TODAY, therapistId: spa.therapist.id }),
  );
  const page = await openApp(spa.receptionist, { path: 'rota' });
  const therapistCard = page.getByRole('group', { name: 'Lê Bảo Trâm' });
  const banner = findButton(page, '1 appointment needs rearranging');

  await pressButton(therapistCard, 'Off sick today');
  await pressButton(page, 'Mark off sick');
  await expect(banner).toBeVisible();

  await pressButton(therapistCard, 'Back at work');
  await pressButton(page.getByRole('alertdialog'), 'Back at work');
  await expect(page.getByRole('alertdialog')).toHaveCount(0);
  await expect(banner).toBeHidden();
});
