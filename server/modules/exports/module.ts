import type { ServerModule } from '@/server/module';
import { exportHandlers } from './handlers';

export const exportsModule = { handlers: exportHandlers } satisfies ServerModule;
