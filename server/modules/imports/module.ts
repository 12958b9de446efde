import type { ServerModule } from '@/server/module';

export const importsModule = { handlers: {} } satisfies ServerModule;
