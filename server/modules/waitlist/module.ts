import type { ServerModule } from '@/server/module';
import { waitlistHandlers } from './handlers';
import { deleteEndedEntries, offerFreedSlots } from './sweeps';

export const waitlistModule = {
  handlers: waitlistHandlers,
  sweeps: [deleteEndedEntries, offerFreedSlots],
} satisfies ServerModule;
