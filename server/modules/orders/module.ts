import type { ServerModule } from '@/server/module';

export const ordersModule = { handlers: {} } satisfies ServerModule;
