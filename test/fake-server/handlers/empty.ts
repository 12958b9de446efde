import type { Handlers } from '../handler';
import { toSinglePage } from '../records';

const listNothing = () => toSinglePage<never>([]);

/** Routes that the tabs read, for features of which the fake keeps no records. */
export const emptyHandlers: Handlers = {
  getCourseTotals: () => ({
    soldCount: 0,
    soldVnd: 0,
    importedVnd: 0,
    usedCount: 0,
    usedVnd: 0,
    refundedVnd: 0,
    expiredVnd: 0,
    owedVnd: 0,
  }),
  getLeaveImpact: () => ({ absentColleagues: [], appointments: [] }),
  getTopSellers: () => ({ services: [], products: [], therapists: [] }),
  listHandovers: listNothing,
  listHolidays: listNothing,
  listMyAddresses: listNothing,
  listMyCourses: listNothing,
  listMyShares: listNothing,
  listMyWaitlist: listNothing,
  listPromotions: listNothing,
};
