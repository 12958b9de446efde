import { z } from 'zod';
import { ACCESS } from '../access';
import type { RouteTable } from '../route';
import { idSchema } from '../schemas';
import { TOPICS } from '../topics';

export const liveRoutes = {
  waitForChanges: {
    method: 'GET',
    path: '/changes',
    summary:
      'Long poll for the topics that changed since `cursor`. Without a known cursor every topic is stale',
    access: ACCESS.everyRole,
    input: z.object({
      cursor: idSchema.optional(),
      /** A branch whose slots and stock the caller has on screen. */
      watchedBranchId: idSchema.optional(),
    }),
    output: z.object({ topics: z.array(z.enum(TOPICS)), cursor: idSchema }),
  },
} satisfies RouteTable;
