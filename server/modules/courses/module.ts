import type { ServerModule } from '@/server/module';

export const coursesModule = { handlers: {} } satisfies ServerModule;
