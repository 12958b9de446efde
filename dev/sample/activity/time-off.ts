import { addDays, toInstant } from '@/contract/rules/time';
import type { SampleChain } from '../chain';
import { getCyclicItem } from '../collections';
import { HOLIDAYS, listPlannedLeave } from '../staff-calendar';
import type { Timeline } from '../timeline';
import { bookVisit } from './visits';

const LEAVE_NOTICE_DAYS = 6;

async function createHolidays({ logins, openingDate }: SampleChain): Promise<void> {
  const openingYear = Number(openingDate.slice(0, 4));
  for (const year of [openingYear, openingYear + 1]) {
    for (const [monthDay, name] of Object.entries(HOLIDAYS)) {
      const date = `${year}-${monthDay}`;
      await logins.admin.call('createHolidays', { name, startDate: date, endDate: date });
    }
  }
}

/** A therapist whom a customer asked for by name is off sick tomorrow, which leaves the desk a handover. */
async function reportSickDay({ mainBranch, services, today }: SampleChain): Promise<void> {
  const date = addDays(today, 1);
  const therapistId = getCyclicItem(mainBranch.therapists, 3).id;
  await bookVisit(getCyclicItem(mainBranch.appCustomers, 2), mainBranch, {
    serviceId: services.facial.id,
    therapistId,
    date,
  });
  await mainBranch.partner.call('createAbsence', {
    employeeId: therapistId,
    reason: 'sick',
    startDate: date,
    endDate: date,
  });
}

export function scheduleTimeOffActivity(timeline: Timeline, chain: SampleChain): void {
  const { today, openingDate } = chain;
  const { id: branchId, partner, therapists } = chain.mainBranch;
  timeline.scheduleAt(toInstant(openingDate), () => createHolidays(chain));

  for (const { therapistIndex, dayOffset, date, type, status, reason } of listPlannedLeave(today)) {
    timeline.scheduleDaysAgo(Math.max(1, LEAVE_NOTICE_DAYS - dayOffset), '12:20', async () => {
      const employee = getCyclicItem(therapists, therapistIndex);
      const { id } = await employee.call('createLeaveRequest', {
        type,
        reason,
        startDate: date,
        endDate: date,
      });
      if (status === 'pending') return;
      const note = status === 'rejected' ? 'Hôm đó kín lịch, em chọn ngày khác giúp chị nhé.' : undefined;
      await partner.call('setLeaveRequestStatus', { id, status, note });
    });
  }
  timeline.scheduleDaysAgo(5, '15:00', () =>
    partner.call('createClosure', {
      branchId,
      name: 'Bảo trì hệ thống điện',
      startDate: addDays(today, 24),
      endDate: addDays(today, 25),
    }),
  );
  timeline.scheduleMinutesAgo(25, () => reportSickDay(chain));
}
