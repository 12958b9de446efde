import type { ServerModule } from '@/server/module';

export const stockModule = { handlers: {} } satisfies ServerModule;
