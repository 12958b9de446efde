import { foldText, matchesSearch } from '@/contract/rules/text';
import type { Handlers } from '../handler';
import { filterRecords, getRecord, insertRecord, toPage, toSinglePage } from '../records';

function listActive<Item extends { active: boolean; searchName: string }>(items: Item[]): Item[] {
  return items
    .filter((item) => item.active)
    .sort((first, second) => first.searchName.localeCompare(second.searchName));
}

export const catalogHandlers: Handlers = {
  createBranch: ({ store, input }) =>
    insertRecord(store.branches, { phone: '', active: true, ...input, searchName: foldText(input.name) }),
  getBranch: ({ store, input }) => getRecord(store.branches, input.id),
  listBranches: ({ store, input }) => toPage(listActive(store.branches), input),

  createService: ({ store, input }) =>
    insertRecord(store.services, { ...input, searchName: foldText(input.name), discountPct: 0 }),
  getService: ({ store, input }) => getRecord(store.services, input.id),
  listServices: ({ store, input }) => toPage(listActive(store.services), input),

  createProduct: ({ store, input }) =>
    insertRecord(store.products, { ...input, searchName: foldText(input.name), discountPct: 0 }),
  getProduct: ({ store, input }) => getRecord(store.products, input.id),

  listProducts({ store, input }) {
    const products = filterRecords(listActive(store.products), { category: input.category });
    const matches = products.filter(({ name }) => matchesSearch(name, input.q ?? ''));
    return toPage(matches, input);
  },

  listProductCategories({ store }) {
    const products = listActive(store.products);
    const names = [...new Set(products.map((product) => product.category))];
    return toSinglePage(
      names.map((name) => ({ name, productCount: filterRecords(products, { category: name }).length })),
    );
  },
};
