import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/pill';
import type { StockLevel } from '@/contract/routes/stock';

export function StockStatusPill({ level }: { level: StockLevel }): ReactElement | null {
  const { t } = useTranslation();
  if (!level.active) return <Pill tone="muted" label={t('inventory.inactive')} />;
  if (!level.isLow) return null;
  return (
    <Pill tone="negative" label={t(level.quantity === 0 ? 'inventory.outOfStock' : 'inventory.lowStock')} />
  );
}
