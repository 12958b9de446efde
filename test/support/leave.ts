import { TOMORROW } from './test-data';

/** The input of `createLeaveRequest`: annual leave for tomorrow, unless overridden. */
export function buildLeaveRequest({ startDate = TOMORROW, endDate = startDate, ...fields } = {}) {
  return { type: 'annual', startDate, endDate, halfDay: false, reason: 'Về quê', ...fields };
}

export function requestLeave(employee, fields = {}) {
  return employee.call('createLeaveRequest', buildLeaveRequest(fields));
}

export async function createApprovedLeave(spa, employee, fields = {}) {
  const { id } = await requestLeave(employee, fields);
  return spa.partner.call('setLeaveRequestStatus', { id, status: 'approved' });
}
