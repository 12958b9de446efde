import type { Notification, NotificationKind } from '@/contract/routes/notifications';
import type { StackParams } from './navigation';

type ScreenTarget = {
  [Name in keyof StackParams]: { name: Name; params?: StackParams[Name] };
}[keyof StackParams];
type NotificationLink = Pick<Notification, 'kind' | 'refId' | 'branchId'>;

const RECORD_SCREENS = {
  appointment: 'Appointment',
  reminder: 'Appointment',
  handover: 'Appointment',
  waitlist: 'WaitlistOffer',
  course: 'Course',
  order: 'Order',
  bill: 'Bill',
  news: 'NewsPost',
  leave: 'LeaveRequest',
  leave_approval: 'LeaveRequest',
  payslip: 'Payslip',
  statement: 'Statement',
} as const;

/** Where a notification without a record of its own leads. */
const LIST_TARGETS: Record<NotificationKind, ScreenTarget> = {
  // Only a therapist who lost an appointment is told about it without a `refId`.
  appointment: { name: 'EmployeeTabs', params: { screen: 'Schedule' } },
  reminder: { name: 'Appointments' },
  handover: { name: 'Handovers' },
  waitlist: { name: 'CustomerTabs', params: { screen: 'Book' } },
  course: { name: 'Courses' },
  points: { name: 'CustomerTabs', params: { screen: 'Points' } },
  promotion: { name: 'CustomerTabs', params: { screen: 'Home' } },
  order: { name: 'Orders' },
  bill: { name: 'Receipts' },
  news: { name: 'EmployeeTabs', params: { screen: 'News' } },
  leave: { name: 'EmployeeTabs', params: { screen: 'Leave' } },
  leave_approval: { name: 'ManageTabs', params: { screen: 'Staff', params: { section: 'leave' } } },
  payslip: { name: 'EmployeeTabs', params: { screen: 'Pay' } },
  stock: { name: 'ManageTabs', params: { screen: 'Inventory', params: { filter: 'low' } } },
  statement: { name: 'ManageTabs', params: { screen: 'Finance', params: { section: 'statements' } } },
};

function getTarget({ kind, refId, branchId }: NotificationLink): ScreenTarget {
  if (!refId || kind === 'points' || kind === 'promotion') return LIST_TARGETS[kind];
  if (kind !== 'stock') return { name: RECORD_SCREENS[kind], params: { id: refId } };
  return branchId ? { name: 'StockItem', params: { branchId, productId: refId } } : LIST_TARGETS.stock;
}

/** The screen that a notification opens, or null when it is not among the user's `screenNames` any more. */
export function findNotificationTarget(
  notification: NotificationLink,
  screenNames: readonly string[],
): ScreenTarget | null {
  const target = getTarget(notification);
  // Everyone has the Appointment screen, but only the desk may open the appointment of a handover.
  const requiredScreen = notification.kind === 'handover' ? 'Handovers' : target.name;
  if (screenNames.includes(requiredScreen)) return target;
  return notification.kind === 'statement' && screenNames.includes('InvestorHome')
    ? { name: 'InvestorHome' }
    : null;
}
