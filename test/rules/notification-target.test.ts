import { expect, test } from 'vitest';
import { findNotificationTarget } from '@/lib/notification-target';

const RECORD = { refId: 'record', branchId: 'branch' };

test.each([
  ['appointment', 'Appointment', { id: 'record' }],
  ['reminder', 'Appointment', { id: 'record' }],
  ['handover', 'Appointment', { id: 'record' }],
  ['waitlist', 'WaitlistOffer', { id: 'record' }],
  ['leave_approval', 'LeaveRequest', { id: 'record' }],
  ['stock', 'StockItem', { branchId: 'branch', productId: 'record' }],
  ['points', 'CustomerTabs', { screen: 'Points' }],
  ['promotion', 'CustomerTabs', { screen: 'Home' }],
])('%s opens %s', (kind, name, params) => {
  expect(findNotificationTarget({ kind, ...RECORD }, [name, 'Handovers'])).toEqual({ name, params });
});

test('a notification without a record opens its list', () => {
  const target = findNotificationTarget({ kind: 'payslip', refId: null, branchId: null }, ['EmployeeTabs']);
  expect(target).toEqual({ name: 'EmployeeTabs', params: { screen: 'Pay' } });
});

test.each(['payslip', 'handover', 'stock'])('%s has no target for someone who is only a customer', (kind) => {
  expect(findNotificationTarget({ kind, ...RECORD }, ['CustomerTabs', 'Appointment'])).toBeNull();
});
