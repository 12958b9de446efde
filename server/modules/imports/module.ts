import type { ServerModule } from '@/server/module';
import { importHandlers } from './handlers';

export const importsModule = { handlers: importHandlers } satisfies ServerModule;
