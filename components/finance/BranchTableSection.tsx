import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, type TableColumn } from '@/components/ui/data-table';
import { type QueryState, QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { Page } from '@/contract/schemas';

const COLLAPSED_ROW_COUNT = 8;

interface BranchTableSectionProps<Row> {
  title: string;
  query: QueryState<Page<Row>>;
  /** The columns after the branch's name. */
  columns: TableColumn<Row>[];
  onRowPress?(row: Row): void;
}

/** A table with one row per branch. A long one is collapsed behind "See all". */
export function BranchTableSection<Row extends { id: string; name: string }>({
  title,
  query,
  columns,
  onRowPress,
}: BranchTableSectionProps<Row>): ReactElement {
  const { t } = useTranslation();
  const [maxRowCount, setMaxRowCount] = useState(COLLAPSED_ROW_COUNT);
  const hasHiddenRows = (query.data?.items.length ?? 0) > maxRowCount;
  const expandAction = { label: t('common.seeAll'), onPress: () => setMaxRowCount(Infinity) };
  const nameColumn: TableColumn<Row> = {
    title: t('common.branch.label'),
    flex: 1.4,
    renderCell: ({ name }) => <Text variant="label">{name}</Text>,
  };
  return (
    <Section title={title} action={hasHiddenRows ? expandAction : undefined}>
      <QueryView query={query}>
        {({ items }) => (
          <DataTable
            columns={[nameColumn, ...columns]}
            rows={items.slice(0, maxRowCount)}
            onRowPress={onRowPress}
          />
        )}
      </QueryView>
    </Section>
  );
}
