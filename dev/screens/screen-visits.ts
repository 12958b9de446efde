import type { ParseKeys } from 'i18next';
import type { TEST_LOGINS } from '@/dev/sample/people';
import type { SampleIds } from './sample-ids';

export type Login = keyof typeof TEST_LOGINS | 'anonymous';

export interface ScreenVisit {
  /** A deep link. The sections of its segmented tabs are opened without being listed. */
  path: string;
  /** The labels of the buttons that open the screen's main sheets and dialogs. */
  sheetButtons?: ParseKeys[];
}

function listCustomerVisits(ids: SampleIds): ScreenVisit[] {
  return [
    { path: 'home', sheetButtons: ['booking.bookAgain'] },
    { path: 'book' },
    { path: 'shop', sheetButtons: ['shop.category'] },
    { path: 'points' },
    { path: 'profile', sheetButtons: ['account.language', 'account.signOut'] },
    { path: 'inbox' },
    { path: 'appointments' },
    { path: `appointments/${ids.upcomingVisit}`, sheetButtons: ['booking.actions.reschedule'] },
    { path: `waitlist/${ids.waitlistEntry}` },
    { path: 'courses' },
    { path: `courses/${ids.course}`, sheetButtons: ['courses.bookNextVisit'] },
    { path: `products/${ids.product}` },
    { path: 'cart' },
    { path: 'checkout' },
    { path: 'orders' },
    { path: `orders/${ids.order}` },
    { path: 'receipts' },
    { path: `receipts/${ids.bill}` },
    { path: 'account/edit' },
    { path: 'account/addresses', sheetButtons: ['shop.addresses.add'] },
    { path: 'account/notifications' },
    { path: 'account/email' },
    { path: 'account/privacy' },
    { path: 'account/delete' },
  ];
}

function listTherapistVisits(ids: SampleIds): ScreenVisit[] {
  return [
    { path: 'work/news' },
    { path: `news/${ids.newsPost}` },
    { path: 'work/schedule' },
    { path: `appointments/${ids.upcomingVisit}` },
    { path: 'work/leave' },
    { path: 'leave-requests/new' },
    { path: `leave-requests/${ids.leaveRequest}` },
    { path: 'work/pay' },
    { path: `payslips/${ids.payslip}` },
    { path: `payslips/${ids.payslip}/commissions` },
    { path: 'work/profile', sheetButtons: ['account.switchRole'] },
    { path: 'inbox' },
  ];
}

function listReceptionistVisits(ids: SampleIds): ScreenVisit[] {
  return [
    { path: 'work/schedule' },
    { path: 'desk', sheetButtons: ['desk.findCustomer', 'desk.scan.action'] },
    {
      path: `desk/${ids.branch}/till/${ids.unpaidCustomer}`,
      sheetButtons: ['till.addItem', 'till.discount.title', 'desk.walkIn'],
    },
    { path: `desk/${ids.branch}/receipts` },
    { path: `receipts/${ids.bill}` },
    { path: `desk/${ids.branch}/unpaid` },
    { path: `desk/${ids.branch}/cash-close`, sheetButtons: ['till.close.count'] },
    { path: `customers/${ids.customer}` },
    { path: 'order-queue' },
    { path: `orders/${ids.order}` },
    { path: 'rota', sheetButtons: ['rota.absences.add'] },
    { path: `rota/${ids.therapist}` },
    { path: 'handovers' },
  ];
}

function listPartnerVisits(ids: SampleIds): ScreenVisit[] {
  const branchMonth = `${ids.branch}/${ids.lastMonth}`;
  return [
    { path: 'manage/dashboard', sheetButtons: ['common.branch.label'] },
    { path: 'inbox' },
    { path: 'account' },
    { path: 'bookings' },
    { path: `appointments/${ids.courseVisit}` },
    { path: 'manage/customers', sheetButtons: ['customers.addWalkIn'] },
    { path: `customers/${ids.customer}`, sheetButtons: ['customers.adjustPoints'] },
    { path: 'branch-courses' },
    { path: `courses/${ids.course}`, sheetButtons: ['courses.extend', 'till.refund.course'] },
    { path: 'manage/staff' },
    { path: 'employees/new' },
    { path: `employees/${ids.therapist}`, sheetButtons: ['staff.end.action'] },
    { path: `employees/${ids.therapist}/edit` },
    { path: `employees/${ids.therapist}/rehire` },
    { path: `leave-requests/${ids.leaveRequest}`, sheetButtons: ['leave.decision.reject'] },
    { path: `payroll/${branchMonth}` },
    { path: `payslips/${ids.payslip}`, sheetButtons: ['payroll.correct'] },
    { path: 'closures' },
    { path: `closures/new/${ids.branch}` },
    { path: 'manage/inventory' },
    {
      path: `stock/${ids.branch}/${ids.product}`,
      sheetButtons: ['inventory.actions.in', 'inventory.actions.transfer'],
    },
    { path: `stocktake/${ids.branch}` },
    { path: 'manage/finance' },
    { path: `finance-entries?month=${ids.lastMonth}&kind=expense` },
    { path: 'finance-entries/new' },
    { path: `month-close/${branchMonth}` },
    { path: `statements/${ids.statement}` },
    { path: `inter-branch-visits/${branchMonth}` },
    { path: 'manage/news' },
    { path: 'manage/news/new' },
    { path: 'audit-log' },
    { path: 'import' },
  ];
}

function listAdminVisits(ids: SampleIds): ScreenVisit[] {
  return [
    { path: 'manage/dashboard' },
    { path: 'manage/finance' },
    { path: 'franchise-terms', sheetButtons: ['statements.terms.setRate'] },
    { path: 'catalog' },
    { path: `catalog/service?id=${ids.service}` },
    { path: `catalog/product?id=${ids.product}` },
    { path: 'course-plans' },
    { path: `course-plans/edit?id=${ids.coursePlan}` },
    { path: 'branches' },
    { path: `branches/edit?id=${ids.branch}` },
    { path: 'roles' },
    { path: 'roles/grant' },
    { path: 'promotions' },
    { path: `promotions/edit?id=${ids.promotion}` },
    { path: 'holidays', sheetButtons: ['leave.holidays.add'] },
    { path: `news/${ids.newsPost}/edit` },
    { path: `news/${ids.newsPost}/readers` },
  ];
}

export function listScreenVisits(ids: SampleIds): Record<Login, ScreenVisit[]> {
  return {
    partner: listPartnerVisits(ids),
    customer: listCustomerVisits(ids),
    receptionist: listReceptionistVisits(ids),
    admin: listAdminVisits(ids),
    therapist: listTherapistVisits(ids),
    investor: [{ path: 'investor' }, { path: 'statements' }, { path: `statements/${ids.statement}` }],
    anonymous: [{ path: 'sign-in' }],
  };
}
