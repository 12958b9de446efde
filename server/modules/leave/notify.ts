import { ACCESS } from '@/contract/access';
import type { LeaveRequest } from '@/contract/routes/leave';
import type { LeaveStatus, LeaveType } from '@/contract/rules/leave';
import { formatDate } from '@/contract/rules/time';
import type { Language } from '@/contract/schemas';
import type { Db, Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { type NotificationTexts, sendNotification } from '../notifications/send-notification';
import { listBranchUserIds } from '../people/roles';

const TITLES: Record<LeaveStatus, Record<Language, string>> = {
  pending: { vi: 'Đơn xin nghỉ cần duyệt', en: 'Leave request to review' },
  approved: { vi: 'Đơn xin nghỉ đã được duyệt', en: 'Leave approved' },
  rejected: { vi: 'Đơn xin nghỉ bị từ chối', en: 'Leave rejected' },
  withdrawn: { vi: 'Kỳ nghỉ đã duyệt bị thu hồi', en: 'Approved leave withdrawn' },
};

const TYPE_NAMES: Record<LeaveType, Record<Language, string>> = {
  annual: { vi: 'Phép năm', en: 'Annual leave' },
  sick: { vi: 'Nghỉ ốm', en: 'Sick leave' },
  unpaid: { vi: 'Nghỉ không lương', en: 'Unpaid leave' },
};

function describeLeave(request: LeaveRequest, detail: string | null): NotificationTexts {
  const dates = [...new Set([request.startDate, request.endDate])].map(formatDate).join(' – ');
  const describeIn = (language: Language): NotificationTexts[Language] => ({
    title: TITLES[request.status][language],
    body: [TYPE_NAMES[request.type][language], dates, detail].filter(Boolean).join(' · '),
  });
  return { vi: describeIn('vi'), en: describeIn('en') };
}

/** The branch's managers other than the employee, or the admins when there is none. */
async function listApproverIds(db: Db, { branchId, employeeId }: LeaveRequest): Promise<string[]> {
  const managerIds = await listBranchUserIds(db, branchId, ACCESS.manager);
  const approverIds = managerIds.filter((userId) => userId !== employeeId);
  if (approverIds.length > 0) return approverIds;

  const admins = await db.queryRows<{ userId: string }>(
    sql`select user_id from role_assignments where role = 'admin' and user_id <> ${employeeId}`,
  );
  return admins.map((admin) => admin.userId);
}

export async function notifyApprovers(tx: Transaction, request: LeaveRequest): Promise<void> {
  sendNotification(tx, {
    userIds: await listApproverIds(tx, request),
    kind: 'leave_approval',
    refId: request.id,
    subjectUserId: request.employeeId,
    texts: describeLeave(request, request.employeeName),
  });
}

export function notifyRequester(tx: Transaction, request: LeaveRequest): void {
  sendNotification(tx, {
    userIds: [request.employeeId],
    kind: 'leave',
    refId: request.id,
    texts: describeLeave(request, request.decisionNote),
  });
}
