import type { ServerModule } from '@/server/module';
import { customersHandlers } from './handlers';

export const customersModule = { handlers: customersHandlers } satisfies ServerModule;
