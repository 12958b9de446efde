import type { ServerModule } from '@/server/module';

export const rotaModule = { handlers: {} } satisfies ServerModule;
