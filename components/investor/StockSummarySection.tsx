import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, type TableColumn } from '@/components/ui/data-table';
import { Pill } from '@/components/ui/pill';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { BranchStock } from '@/contract/routes/dashboard';
import type { ReportScope } from '@/contract/routes/finance';
import { groupDigits } from '@/contract/rules/money';
import { useBranchStockSummaries } from '@/hooks/queries/dashboard';
import { useAmountFormatter } from '@/hooks/useAmountFormatter';

export function StockSummarySection({ scope }: { scope: ReportScope }): ReactElement {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  const query = useBranchStockSummaries(scope);

  const columns: TableColumn<BranchStock>[] = [
    {
      title: t('common.branch.label'),
      flex: 1.4,
      renderCell: ({ name }) => <Text variant="label">{name}</Text>,
    },
    {
      title: t('finance.investor.unitCount'),
      isNumeric: true,
      renderCell: ({ unitCount }) => groupDigits(unitCount),
    },
    {
      title: t('finance.investor.stockValue'),
      isNumeric: true,
      renderCell: ({ retailValueVnd }) => formatAmount(retailValueVnd),
    },
    {
      title: t('finance.investor.lowStock'),
      isNumeric: true,
      renderCell: ({ lowStockCount }) => (
        <Pill tone={lowStockCount > 0 ? 'negative' : 'positive'} label={groupDigits(lowStockCount)} />
      ),
    },
  ];
  return (
    <Section title={t('common.tabs.Inventory')}>
      <QueryView query={query}>{({ items }) => <DataTable columns={columns} rows={items} />}</QueryView>
    </Section>
  );
}
