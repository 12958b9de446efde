import { addDays, addMinutes } from '@/contract/rules/time';
import type { ServiceKey } from '../catalog';
import type { SampleChain } from '../chain';
import { getCyclicItem } from '../collections';
import { SAMPLE_ADDRESSES } from '../people';
import type { Timeline } from '../timeline';
import { bookVisit, payBill, scheduleService } from './visits';

const VISIT_DAYS_AGO = [345, 310, 280, 245, 215, 180, 150, 120, 92, 58, 30, 12];
const VISIT_SERVICES: ServiceKey[] = ['whitening', 'peel', 'whitening', 'acne'];

async function completeProfile({ logins: { customer }, mainBranch }: SampleChain): Promise<void> {
  await customer.call('updateProfile', { birthday: '1996-08-19' });
  for (const addressText of SAMPLE_ADDRESSES) {
    await customer.call('createAddress', {
      recipientName: customer.name,
      recipientPhone: customer.phone,
      addressText,
    });
  }
  await mainBranch.receptionist.call('createCustomerNote', {
    id: customer.id,
    branchId: mainBranch.id,
    text: 'Da nhạy cảm, tránh hương liệu',
  });
}

/** Other customers first take the therapist's remaining slots, since only a full day has a waitlist. */
async function joinWaitlist({ logins, mainBranch, services }: SampleChain, date: string): Promise<void> {
  const request = {
    branchId: mainBranch.id,
    serviceId: services.whitening.id,
    therapistId: logins.therapist.id,
    date,
  };
  for (const customer of mainBranch.appCustomers) {
    const slots = await customer.call('listSlots', request);
    if (slots.items.length > 0) await bookVisit(customer, mainBranch, request);
  }
  await logins.customer.call('joinWaitlist', request);
}

/** A year of visits that reaches the Silver tier, an upcoming booking and a waitlist entry. */
export function scheduleTestCustomerActivity(timeline: Timeline, chain: SampleChain): void {
  const { today, mainBranch, services } = chain;
  const { customer, therapist } = chain.logins;

  for (const [index, daysAgo] of VISIT_DAYS_AGO.entries()) {
    timeline.scheduleDaysAgo(daysAgo + 3, '20:15', async () => {
      const serviceId = services[getCyclicItem(VISIT_SERVICES, index)].id;
      const visit = await bookVisit(customer, mainBranch, { serviceId, date: addDays(today, -daysAgo) });
      scheduleService(timeline, mainBranch, visit);
      timeline.scheduleAt(addMinutes(visit.endAt, 5), () =>
        payBill(mainBranch, 'transfer', { customerId: customer.id, appointmentIds: [visit.id] }),
      );
    });
  }
  timeline.scheduleDaysAgo(300, '12:30', () => completeProfile(chain));
  timeline.scheduleDaysAgo(1, '12:10', async () => {
    await bookVisit(customer, mainBranch, {
      serviceId: services.acne.id,
      therapistId: therapist.id,
      date: addDays(today, 1),
      note: 'Vùng cằm đang có mụn viêm',
    });
  });
  timeline.scheduleDaysAgo(1, '12:15', () => joinWaitlist(chain, addDays(today, 3)));
}
