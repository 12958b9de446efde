import type { Branch, catalogRoutes, Product, Service } from '@/contract/routes/catalog';
import type { Page, PageInput } from '@/contract/schemas';
import type { Db } from '@/server/db/database';
import { queryPage } from '@/server/db/pagination';
import { matchOptional, matchSearch, type Sql, sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import { createBranch, getBranch } from './branches';
import { createItem, getItem, selectItems, updateItem } from './items';

function queryPageByName<Row extends { id: string }>(
  db: Db,
  page: PageInput,
  query: Sql,
): Promise<Page<Row>> {
  return queryPage<Row & { searchName: string }>(db, query, { ...page, sortBy: 'searchName', order: 'asc' });
}

export const catalogHandlers: Handlers<typeof catalogRoutes> = {
  listBranches: ({ db, scope, input }) =>
    queryPageByName<Branch>(
      db,
      input,
      sql`
      select * from branches where active or (${input.includeInactive} and ${scope.matchBranch(sql`id`)})`,
    ),
  getBranch: ({ db, input }) => getBranch(db, input.id),
  createBranch: ({ tx, input }) => createBranch(tx, input),

  listServices: ({ db, scope, input }) =>
    queryPageByName<Service>(
      db,
      input,
      sql`
      ${selectItems('service', input.branchId, db.now)}
      where item.active or ${input.includeInactive && scope.isAdmin}`,
    ),
  getService: ({ db, input }) => getItem(db, 'service', input.id),
  createService: ({ tx, scope, input }) => createItem(tx, 'service', input, scope.userId),
  updateService: ({ tx, scope, input }) => updateItem(tx, 'service', input, scope.userId),

  listProducts: ({ db, scope, input }) =>
    queryPageByName<Product>(
      db,
      input,
      sql`
      ${selectItems('product', input.branchId, db.now)}
      where (item.active or ${input.includeInactive && scope.isAdmin})
        and ${matchOptional(sql`item.category`, input.category)}
        and ${matchSearch(sql`item.search_name`, input.q)}`,
    ),
  getProduct: ({ db, input }) => getItem(db, 'product', input.id, input.branchId),
  createProduct: ({ tx, scope, input }) => createItem(tx, 'product', input, scope.userId),
  updateProduct: ({ tx, scope, input }) => updateItem(tx, 'product', input, scope.userId),
};
