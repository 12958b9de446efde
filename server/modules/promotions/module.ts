import type { Promotion, promotionsRoutes } from '@/contract/routes/promotions';
import { queryPage } from '@/server/db/pagination';
import { sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import type { ServerModule } from '@/server/module';
import { announcePromotions } from './announcements';
import {
  createPromotion,
  getPromotion,
  matchOnOffer,
  SELECT_PROMOTIONS,
  updatePromotion,
} from './promotions';

const handlers: Handlers<typeof promotionsRoutes> = {
  listPromotions({ db, scope, input }) {
    const condition = input.includeInactive && scope.isAdmin ? sql`true` : matchOnOffer(db.now);
    const query = sql`${SELECT_PROMOTIONS} where ${condition}`;
    return queryPage<Promotion>(db, query, { ...input, sortBy: 'startDate', order: 'desc' });
  },
  getPromotion: ({ db, input }) => getPromotion(db, input.id),
  createPromotion: ({ tx, scope, input }) => createPromotion(tx, input, scope.userId),
  updatePromotion: ({ tx, scope, input }) => updatePromotion(tx, input, scope.userId),
};

export const promotionsModule = { handlers, sweeps: [announcePromotions] } satisfies ServerModule;
