import type { ServerModule } from '@/server/module';

export const statementsModule = { handlers: {} } satisfies ServerModule;
