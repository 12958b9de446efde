import type { ServerModule } from '@/server/module';

export const dashboardModule = { handlers: {} } satisfies ServerModule;
