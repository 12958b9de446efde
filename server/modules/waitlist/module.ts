import type { ServerModule } from '@/server/module';
import { waitlistHandlers } from './handlers';
import { deletePastEntries, offerFreedSlots } from './sweeps';

export const waitlistModule = {
  handlers: waitlistHandlers,
  sweeps: [deletePastEntries, offerFreedSlots],
} satisfies ServerModule;
