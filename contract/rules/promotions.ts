import type { FieldIssue } from '../problem';

interface PromotionPeriod {
  startDate: string;
  endDate: string;
}

export type PromotionStatus = 'scheduled' | 'running' | 'ended' | 'paused';

/** Both dates are included. */
export function getPromotionStatus(
  promotion: PromotionPeriod & { active: boolean },
  today: string,
): PromotionStatus {
  if (promotion.endDate < today) return 'ended';
  if (!promotion.active) return 'paused';
  return promotion.startDate > today ? 'scheduled' : 'running';
}

interface PromotionTerms extends PromotionPeriod {
  discountPct: number;
  serviceIds: string[];
  productIds: string[];
}

export function findPromotionIssue(terms: PromotionTerms): FieldIssue | null {
  if (terms.endDate < terms.startDate) return { field: 'endDate', code: 'end_before_start' };
  const hasItems = terms.serviceIds.length > 0 || terms.productIds.length > 0;
  if (terms.discountPct > 0 && !hasItems) return { field: 'discountPct', code: 'discount_without_items' };
  return null;
}
