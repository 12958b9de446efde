import type { ServerModule } from '@/server/module';
import { catalogHandlers } from './handlers';

export const catalogModule = { handlers: catalogHandlers } satisfies ServerModule;
