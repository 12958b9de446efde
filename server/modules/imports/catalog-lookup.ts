import { foldText } from '@/contract/rules/text';
import type { Db } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { CellProblem } from './cell-parsers';

const TABLES = { product: sql`products`, service: sql`services` };

export interface CatalogItem {
  id: string;
  name: string;
  searchName: string;
  active: boolean;
}

/** The items that have one of `names`, ignoring case and accents. */
export function listItemsByName(db: Db, kind: keyof typeof TABLES, names: string[]): Promise<CatalogItem[]> {
  return db.queryRows(sql`
    select id, name, search_name, active from ${TABLES[kind]} where search_name = any(${names.map(foldText)})`);
}

export function hasName(item: CatalogItem, name: string): boolean {
  return item.name.toLowerCase() === name.toLowerCase();
}

function preferItems(items: CatalogItem[], isPreferred: (item: CatalogItem) => boolean): CatalogItem[] {
  return items.some(isPreferred) ? items.filter(isPreferred) : items;
}

/** The one item that `name` can mean. Matching accents win, and then an active item. */
export function resolveItem(items: CatalogItem[], name: string): CatalogItem | CellProblem {
  const searchName = foldText(name);
  const similarItems = items.filter((item) => item.searchName === searchName);
  const closestItems = preferItems(similarItems, (item) => hasName(item, name));
  const [match, otherMatch] = preferItems(closestItems, (item) => item.active);
  if (otherMatch) return new CellProblem('ambiguous_name');
  return match ?? new CellProblem('not_in_catalog');
}
