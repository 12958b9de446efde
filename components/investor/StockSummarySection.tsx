import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchTableSection } from '@/components/finance/BranchTableSection';
import type { TableColumn } from '@/components/ui/data-table';
import { Pill } from '@/components/ui/pill';
import type { BranchStock } from '@/contract/routes/dashboard';
import type { ReportScope } from '@/contract/routes/finance';
import { groupDigits } from '@/contract/rules/money';
import { useBranchStockSummaries } from '@/hooks/queries/dashboard';
import { formatCompactVnd } from '@/lib/format-compact-vnd';

export function StockSummarySection({ scope }: { scope: ReportScope }): ReactElement {
  const { t } = useTranslation();
  const query = useBranchStockSummaries(scope);

  const columns: TableColumn<BranchStock>[] = [
    {
      title: t('finance.investor.unitCount'),
      isNumeric: true,
      renderCell: ({ unitCount }) => groupDigits(unitCount),
    },
    {
      title: t('finance.investor.stockValue'),
      isNumeric: true,
      renderCell: ({ retailValueVnd }) => formatCompactVnd(retailValueVnd),
    },
    {
      title: t('finance.investor.lowStock'),
      isNumeric: true,
      renderCell: ({ lowStockCount }) => (
        <Pill tone={lowStockCount > 0 ? 'negative' : 'positive'} label={groupDigits(lowStockCount)} />
      ),
    },
  ];
  return <BranchTableSection title={t('common.tabs.Inventory')} query={query} columns={columns} />;
}
