import type { ServerModule } from '@/server/module';

export const leaveModule = { handlers: {} } satisfies ServerModule;
