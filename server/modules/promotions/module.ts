import type { ServerModule } from '@/server/module';

export const promotionsModule = { handlers: {} } satisfies ServerModule;
