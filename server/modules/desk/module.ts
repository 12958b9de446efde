import type { ServerModule } from '@/server/module';

export const deskModule = { handlers: {} } satisfies ServerModule;
