import type { ServerModule } from '@/server/module';

export const mediaModule = { handlers: {} } satisfies ServerModule;
