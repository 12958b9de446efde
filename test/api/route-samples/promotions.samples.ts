import type { RouteSamples } from './route-sample';

const PROMOTION = { title: 'Rạng rỡ đón hè', startDate: '2027-05-01', endDate: '2027-05-31' };

const buildIdInput = async ({ admin }) => ({ id: (await admin.call('createPromotion', PROMOTION)).id });

export default {
  listPromotions: { caller: 'customer', outsiders: 'shared' },
  getPromotion: { caller: 'admin', outsiders: 'shared', buildInput: buildIdInput },
  createPromotion: { caller: 'admin', outsiders: 'shared', buildInput: () => PROMOTION },
  updatePromotion: { caller: 'admin', outsiders: 'shared', buildInput: buildIdInput },
} satisfies RouteSamples;
