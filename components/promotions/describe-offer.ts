import { t } from 'i18next';
import type { Promotion } from '@/contract/routes/promotions';

const NAMED_ITEM_COUNT = 2;

/** "20% off A, B and 3 more", or null for a promotion without a discount. */
export function describeOffer({ discountPct, itemNames }: Promotion): string | null {
  if (discountPct === 0 || itemNames.length === 0) return null;
  const namedItems = itemNames.slice(0, NAMED_ITEM_COUNT).join(', ');
  const otherCount = itemNames.length - NAMED_ITEM_COUNT;
  const items =
    otherCount > 0
      ? t('headOffice.promotions.moreItems', { items: namedItems, count: otherCount })
      : namedItems;
  return t('headOffice.promotions.offer', { percent: discountPct, items });
}
