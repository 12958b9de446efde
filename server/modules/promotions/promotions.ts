import { createFieldError } from '@/contract/api-error';
import type { ParsedInput } from '@/contract/routes';
import type { Promotion } from '@/contract/routes/promotions';
import { findPromotionIssue } from '@/contract/rules/promotions';
import type { Db, Transaction } from '@/server/db/database';
import { type Sql, sql, toAssignments, toInsertValues } from '@/server/db/sql';
import { recordAudit } from '../audit/audit-log';
import { getBranch } from '../catalog/branches';
import { matchRunningPromotion } from '../catalog/pricing';

type PromotionFields = ParsedInput<'createPromotion'>;

/** Selects from the alias `promotion`. */
export const SELECT_PROMOTIONS = sql`
  select id, title, image_url, start_date, end_date, branch_id, discount_pct, service_ids, product_ids, active,
    (select name from branches where id = promotion.branch_id) as branch_name,
    array(select name from services where active and id = any(promotion.service_ids) order by search_name)
      || array(select name from products where active and id = any(promotion.product_ids) order by search_name) as item_names
  from promotions promotion`;

/** True when the alias `promotion` runs today, chain-wide or at an active branch. */
export function matchOnOffer(now: Date): Sql {
  return sql`${matchRunningPromotion(now)}
    and not exists (select 1 from branches where id = promotion.branch_id and not active)`;
}

export function getPromotion(db: Db, id: string): Promise<Promotion> {
  return db.queryRow(sql`${SELECT_PROMOTIONS} where id = ${id}`);
}

async function validatePromotion(db: Db, fields: PromotionFields): Promise<void> {
  const issue = findPromotionIssue(fields);
  if (issue) throw createFieldError(issue.field, issue.code);
  if (fields.branchId) await getBranch(db, fields.branchId);

  const { serviceIds, productIds } = fields;
  const { hasServices, hasProducts } = await db.queryRow<{ hasServices: boolean; hasProducts: boolean }>(sql`
    select array(select id from services where id = any(${serviceIds})) @> ${serviceIds} as has_services,
      array(select id from products where id = any(${productIds})) @> ${productIds} as has_products`);
  if (!hasServices) throw createFieldError('serviceIds', 'invalid');
  if (!hasProducts) throw createFieldError('productIds', 'invalid');
}

function getEffectiveDiscountPct({ active, discountPct }: Promotion): number {
  return active ? discountPct : 0;
}

async function recordPromotionChange(
  tx: Transaction,
  id: string,
  previous: Promotion | null,
  byUserId: string,
): Promise<Promotion> {
  const promotion = await getPromotion(tx, id);
  recordAudit(tx, {
    action: 'promotion_changed',
    byUserId,
    branchId: promotion.branchId,
    subjectName: promotion.title,
    refId: id,
    before: previous && getEffectiveDiscountPct(previous),
    after: getEffectiveDiscountPct(promotion),
  });
  tx.markStale(['catalog'], { everyone: true });
  return promotion;
}

export async function createPromotion(
  tx: Transaction,
  fields: PromotionFields,
  byUserId: string,
): Promise<Promotion> {
  await validatePromotion(tx, fields);
  const { id } = await tx.queryRow<{ id: string }>(
    sql`insert into promotions ${toInsertValues(fields)} returning id`,
  );
  return recordPromotionChange(tx, id, null, byUserId);
}

export async function updatePromotion(
  tx: Transaction,
  changes: ParsedInput<'updatePromotion'>,
  byUserId: string,
): Promise<Promotion> {
  const { id } = changes;
  const previous = await tx.queryRow<Promotion>(sql`${SELECT_PROMOTIONS} where id = ${id} for no key update`);
  await validatePromotion(tx, { ...previous, ...changes });
  tx.send(sql`update promotions set ${toAssignments(changes)} where id = ${id}`);
  return recordPromotionChange(tx, id, previous, byUserId);
}
