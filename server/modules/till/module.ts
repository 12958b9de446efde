import type { ServerModule } from '@/server/module';

export const tillModule = { handlers: {} } satisfies ServerModule;
