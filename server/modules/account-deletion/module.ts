import type { ServerModule } from '@/server/module';

export const accountDeletionModule = { handlers: {} } satisfies ServerModule;
