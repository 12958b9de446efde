import type { ServerModule } from '@/server/module';

export const remindersModule = { handlers: {} } satisfies ServerModule;
