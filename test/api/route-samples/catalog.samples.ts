import type { RouteSamples } from './route-sample';

export default {
  listBranches: { caller: 'customer', outsiders: 'shared' },
  getBranch: { caller: 'customer', outsiders: 'shared', buildInput: ({ branchId }) => ({ id: branchId }) },
  createBranch: {
    caller: 'admin',
    outsiders: 'shared',
    buildInput: () => ({
      name: 'Senlam Huế',
      city: 'Huế',
      addressText: '5 Lê Lợi',
      openTime: '09:00',
      closeTime: '20:00',
    }),
  },
  updateBranch: {
    caller: 'admin',
    outsiders: 'shared',
    buildInput: ({ branchId }) => ({ id: branchId, closeTime: '22:00' }),
  },
  listServices: { caller: 'customer', outsiders: 'shared' },
  getService: { caller: 'customer', outsiders: 'shared', buildInput: ({ service }) => ({ id: service.id }) },
  createService: {
    caller: 'admin',
    outsiders: 'shared',
    buildInput: () => ({ name: 'Triệt lông', category: 'hair_removal', durationMin: 30, priceVnd: 350_000 }),
  },
  updateService: {
    caller: 'admin',
    outsiders: 'shared',
    buildInput: ({ service }) => ({ id: service.id, priceVnd: 500_000 }),
  },
  listProducts: { caller: 'customer', outsiders: 'shared', buildInput: () => ({ q: 'gel' }) },
  getProduct: {
    caller: 'customer',
    outsiders: 'shared',
    buildInput: async (spa) => ({ id: (await spa.createProduct()).id }),
  },
  createProduct: {
    caller: 'admin',
    outsiders: 'shared',
    buildInput: () => ({ name: 'Kem chống nắng', category: 'Chống nắng', priceVnd: 320_000 }),
  },
  updateProduct: {
    caller: 'admin',
    outsiders: 'shared',
    buildInput: async (spa) => ({ id: (await spa.createProduct()).id, active: false }),
  },
} satisfies RouteSamples;
