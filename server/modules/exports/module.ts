import type { ServerModule } from '@/server/module';

export const exportsModule = { handlers: {} } satisfies ServerModule;
