import type { RouteSamples } from './route-sample';

async function buildStockKey(spa) {
  return { branchId: spa.branchId, productId: (await spa.createProduct()).id };
}

export default {
  listStock: { caller: 'investor', outsiders: 'refused', buildInput: ({ branchId }) => ({ branchId }) },
  getStockTotals: { caller: 'partner', outsiders: 'refused', buildInput: ({ branchId }) => ({ branchId }) },
  getStockLevel: { caller: 'partner', outsiders: 'refused', buildInput: buildStockKey },
  updateStockLevel: {
    caller: 'partner',
    outsiders: 'refused',
    buildInput: async (spa) => ({ ...(await buildStockKey(spa)), lowThreshold: 2 }),
  },
  listStockMoves: { caller: 'partner', outsiders: 'refused', buildInput: buildStockKey },
  createStockMove: {
    caller: 'partner',
    outsiders: 'refused',
    buildInput: async (spa) => ({ ...(await buildStockKey(spa)), type: 'in', qty: 10 }),
  },
  createStocktake: {
    caller: 'partner',
    outsiders: 'refused',
    async buildInput(spa) {
      const { branchId, productId } = await buildStockKey(spa);
      return { branchId, lines: [{ productId, qty: 4 }] };
    },
  },
} satisfies RouteSamples;
