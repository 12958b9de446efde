import type { ServerModule } from '@/server/module';
import { absencesHandlers } from './handlers';

export const absencesModule = { handlers: absencesHandlers } satisfies ServerModule;
