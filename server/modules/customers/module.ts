import type { ServerModule } from '@/server/module';

export const customersModule = { handlers: {} } satisfies ServerModule;
