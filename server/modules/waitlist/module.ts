import type { ServerModule } from '@/server/module';

export const waitlistModule = { handlers: {} } satisfies ServerModule;
