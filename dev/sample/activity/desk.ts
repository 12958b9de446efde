import { calculateExpectedAmounts, TENDER_METHODS } from '@/contract/rules/till';
import { addDays, addMinutes } from '@/contract/rules/time';
import { OPENING_CASH_VND } from '../bulk/finish-history';
import type { SampleBranch, SampleChain } from '../chain';
import { getCyclicItem } from '../collections';
import type { Timeline } from '../timeline';
import { bookVisit, payBill, scheduleService } from './visits';

const CASH_SHORTFALL_VND = 20_000;

async function scheduleTodaysVisits(timeline: Timeline, branch: SampleBranch, today: string): Promise<void> {
  const { items } = await branch.receptionist.call('listAppointments', {
    branchId: branch.id,
    from: today,
    to: today,
  });
  for (const [index, appointment] of items.entries()) {
    const { id, customerId, endAt } = appointment;
    scheduleService(timeline, branch, appointment);
    timeline.scheduleAt(addMinutes(endAt, 20), () =>
      payBill(branch, getCyclicItem(TENDER_METHODS, index), { customerId, appointmentIds: [id] }),
    );
  }
}

async function closeTill(
  { id: branchId, receptionist }: SampleBranch,
  date: string,
  isShort: boolean,
): Promise<void> {
  const { netVnd } = await receptionist.call('getTillDay', { branchId, date });
  const expectedVnd = calculateExpectedAmounts(netVnd, OPENING_CASH_VND);
  await receptionist.call('createCashClose', {
    branchId,
    date,
    openingCashVnd: OPENING_CASH_VND,
    countedVnd: { ...expectedVnd, cash: expectedVnd.cash - (isShort ? CASH_SHORTFALL_VND : 0) },
    note: isShort ? 'Thối nhầm tiền cho khách' : undefined,
  });
}

/** Today's visits as far as the clock has come, yesterday's cash closes, and one visit left unpaid. */
export function scheduleDeskActivity(timeline: Timeline, chain: SampleChain): void {
  const { today, branches, mainBranch, services } = chain;
  const yesterday = addDays(today, -1);
  for (const branch of branches) {
    timeline.scheduleDaysAgo(1, '21:10', () => closeTill(branch, yesterday, branch === mainBranch));
    timeline.scheduleDaysAgo(0, '08:30', () => scheduleTodaysVisits(timeline, branch, today));
  }
  timeline.scheduleDaysAgo(2, '11:00', async () => {
    const customer = getCyclicItem(mainBranch.appCustomers, 4);
    scheduleService(
      timeline,
      mainBranch,
      await bookVisit(customer, mainBranch, { date: yesterday, serviceId: services.peel.id }),
    );
  });
}
