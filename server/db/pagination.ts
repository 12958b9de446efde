import { raw } from 'sql-template-tag';
import { z } from 'zod';
import { createFieldError } from '@/contract/api-error';
import { LIMITS } from '@/contract/limits';
import { idSchema, type Page, type PageInput } from '@/contract/schemas';
import type { Db } from './queries';
import { type Sql, sql, toColumn } from './sql';

const COMMON_PAGE_SIZES = [5, 20, 50, LIMITS.pageSize];
const ID_LENGTH = 36;
const cursorSchema = z.object({ id: idSchema, sortValue: z.string() });

function decodeCursor(cursor: string): z.output<typeof cursorSchema> {
  const text = Buffer.from(cursor, 'base64url').toString();
  const result = cursorSchema.safeParse({ id: text.slice(0, ID_LENGTH), sortValue: text.slice(ID_LENGTH) });
  if (!result.success) throw createFieldError('cursor', 'invalid');
  return result.data;
}

/** One row more than a page, as one of a few literals: with a parameter PostgreSQL plans for a tenth of all rows. */
function toRowLimit(pageSize: number): Sql {
  return raw(String((COMMON_PAGE_SIZES.find((size) => size >= pageSize) ?? pageSize) + 1));
}

/**
 * Pages `query` by keyset on (`sortBy`, id). `query` has no ORDER BY or LIMIT and `sortBy` is never null.
 * PostgreSQL flattens the subquery, so an index on the filter, the sort column and id serves every page.
 */
export async function queryPage<Row extends { id: string }>(
  db: Db,
  query: Sql,
  page: PageInput & { sortBy: NoInfer<keyof Row & string>; order: 'asc' | 'desc' },
): Promise<Page<Row>> {
  const column = toColumn(page.sortBy);
  const [direction, comparison] = page.order === 'asc' ? [sql`asc`, sql`>`] : [sql`desc`, sql`<`];
  const after = page.cursor ? decodeCursor(page.cursor) : undefined;
  const rows = await db.queryRows<Row>(sql`
    select * from (${query}) page
    where ${after ? sql`(${column}, id) ${comparison} (${after.sortValue}, ${after.id})` : sql`true`}
    order by ${column} ${direction}, id ${direction}
    limit ${toRowLimit(page.limit)}`);

  const items = rows.slice(0, page.limit);
  const lastItem = rows.length > page.limit ? items.at(-1) : undefined;
  const nextCursor =
    lastItem && Buffer.from(lastItem.id + String(lastItem[page.sortBy])).toString('base64url');
  return { items, nextCursor: nextCursor ?? null };
}

/** For a list that a business rule keeps short, such as one day's slots. */
export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
