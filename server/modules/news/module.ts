import type { ServerModule } from '@/server/module';

export const newsModule = { handlers: {} } satisfies ServerModule;
