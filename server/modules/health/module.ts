import type { healthRoutes } from '@/contract/routes/health';
import { sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import type { ServerModule } from '@/server/module';

const handlers: Handlers<typeof healthRoutes> = {
  getHealth: ({ db }) => db.queryRow(sql`select 'ok' as status`),
};

export const healthModule = { handlers } satisfies ServerModule;
