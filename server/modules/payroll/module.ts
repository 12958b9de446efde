import type { ServerModule } from '@/server/module';

export const payrollModule = { handlers: {} } satisfies ServerModule;
