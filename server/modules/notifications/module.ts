import type { ServerModule } from '@/server/module';
import { deviceTokenHandlers } from './device-token-handlers';
import { inboxHandlers } from './inbox-handlers';
import { deleteExpiredMessages, deliverMessageJob, queueDeferredMessages } from './outgoing-messages';
import { settingsHandlers } from './settings-handlers';

export const notificationsModule = {
  handlers: { ...inboxHandlers, ...settingsHandlers, ...deviceTokenHandlers },
  jobs: [deliverMessageJob],
  sweeps: [deleteExpiredMessages, queueDeferredMessages],
} satisfies ServerModule;
