import type { rotaRoutes } from '@/contract/routes/rota';
import type { Handlers } from '@/server/http/handler';
import type { ServerModule } from '@/server/module';
import { listClosures } from './closures';
import { getRota, listRotas } from './rotas';

const handlers: Handlers<typeof rotaRoutes> = {
  listRotas: ({ db, scope, input }) => listRotas(db, scope, input),
  getRota: ({ db, scope, input }) => getRota(db, scope, input.id),
  listClosures: ({ db, scope, input }) => listClosures(db, scope, input),
};

export const rotaModule = { handlers } satisfies ServerModule;
