import { fillDay } from '@/test/support/full-day';
import { TOMORROW } from '@/test/support/test-server';
import type { RouteSamples } from './route-sample';

async function buildFullDay(spa) {
  await fillDay(spa);
  return { branchId: spa.branchId, serviceId: spa.service.id, date: TOMORROW };
}

async function joinWaitlist(spa) {
  return { id: (await spa.customer.call('joinWaitlist', await buildFullDay(spa))).id };
}

export default {
  getSlotAlternatives: { caller: 'customer', outsiders: 'shared', buildInput: buildFullDay },
  joinWaitlist: { caller: 'customer', outsiders: 'shared', buildInput: buildFullDay },
  listMyWaitlist: { caller: 'customer', outsiders: 'own_data', buildInput: joinWaitlist },
  leaveWaitlist: { caller: 'customer', outsiders: 'refused', buildInput: joinWaitlist },
} satisfies RouteSamples;
