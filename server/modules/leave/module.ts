import type { ServerModule } from '@/server/module';
import { leaveHandlers } from './handlers';

export const leaveModule = { handlers: leaveHandlers } satisfies ServerModule;
