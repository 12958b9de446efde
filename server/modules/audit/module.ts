import type { ServerModule } from '@/server/module';

export const auditModule = { handlers: {} } satisfies ServerModule;
