import type { ParsedInput } from '@/contract/routes';
import type { Product, Service } from '@/contract/routes/catalog';
import { foldText } from '@/contract/rules/text';
import type { Db, Transaction } from '@/server/db/database';
import { type Sql, sql, toAssignments, toInsertValues } from '@/server/db/sql';
import { recordAudit } from '../audit/audit-log';
import { selectDiscountPct } from './pricing';

/** Services and products are kept alike. */
interface Items {
  service: Service;
  product: Product;
}
interface NewItems {
  service: ParsedInput<'createService'>;
  product: ParsedInput<'createProduct'>;
}
type ItemKind = keyof Items;

const TABLES: Record<ItemKind, Sql> = { service: sql`services`, product: sql`products` };

/** Selects from the alias `item`, with today's discount at the branch. */
export function selectItems(kind: ItemKind, branchId: string | undefined, now: Date): Sql {
  return sql`select item.*, ${selectDiscountPct(sql`item.id`, branchId, now)} as discount_pct from ${TABLES[kind]} item`;
}

export function getItem<Kind extends ItemKind>(
  db: Db,
  kind: Kind,
  id: string,
  branchId?: string,
): Promise<Items[Kind]> {
  return db.queryRow(sql`${selectItems(kind, branchId, db.now)} where item.id = ${id}`);
}

export async function createItem<Kind extends ItemKind>(
  tx: Transaction,
  kind: Kind,
  fields: NewItems[Kind],
  byUserId: string,
): Promise<Items[Kind]> {
  const { id } = await tx.queryRow<{ id: string }>(sql`
    insert into ${TABLES[kind]} ${toInsertValues({ ...fields, searchName: foldText(fields.name) })} returning id`);
  return recordItemChange(tx, await getItem(tx, kind, id), null, byUserId);
}

export async function updateItem<Kind extends ItemKind>(
  tx: Transaction,
  kind: Kind,
  { id, ...changes }: ParsedInput<'updateService' | 'updateProduct'>,
  byUserId: string,
): Promise<Items[Kind]> {
  const previous = await tx.queryRow<Items[Kind]>(
    sql`select * from ${TABLES[kind]} where id = ${id} for no key update`,
  );
  const searchName = foldText(changes.name ?? previous.name);
  tx.send(sql`update ${TABLES[kind]} set ${toAssignments({ ...changes, searchName })} where id = ${id}`);
  return recordItemChange(tx, await getItem(tx, kind, id), previous.priceVnd, byUserId);
}

function recordItemChange<Item extends Service | Product>(
  tx: Transaction,
  item: Item,
  previousPriceVnd: number | null,
  byUserId: string,
): Item {
  if (item.priceVnd !== previousPriceVnd) {
    recordAudit(tx, {
      action: 'price_changed',
      byUserId,
      branchId: null,
      subjectName: item.name,
      refId: item.id,
      before: previousPriceVnd,
      after: item.priceVnd,
    });
  }
  tx.markStale(['catalog'], { everyone: true });
  return item;
}
