import { LIMITS } from '@/contract/limits';
import type { liveRoutes } from '@/contract/routes/live';
import type { Handlers } from '@/server/http/handler';
import type { ServerModule } from '@/server/module';

const handlers: Handlers<typeof liveRoutes> = {
  waitForChanges: {
    async handleManually({ input, scope, request, services: { changeFeed } }) {
      const subscriber = {
        userId: scope.userId,
        branchIds: scope.branchIds,
        watchedBranchId: input.watchedBranchId,
      };
      const missed = changeFeed.readSince(input.cursor, subscriber);
      if (missed.topics.length > 0) return missed;
      await changeFeed.waitForChange(subscriber, LIMITS.longPollMs, request.onClose);
      return changeFeed.readSince(missed.cursor, subscriber);
    },
  },
};

export const liveModule = { handlers } satisfies ServerModule;
