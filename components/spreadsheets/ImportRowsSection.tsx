import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/card';
import { DataTable } from '@/components/ui/data-table';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { type ImportKind, listImportFields } from '@/contract/import-columns';
import type { ImportResult, ImportRow } from '@/contract/routes/imports';
import { useIsWide } from '@/hooks/useIsWide';
import { formatFieldName, formatFieldValue } from './import-format';

const SHOWN_ROW_COUNT = 10;

type PreviewRow = ImportRow & { id: string };

export function ImportRowsSection({
  kind,
  result,
}: {
  kind: ImportKind;
  result: ImportResult;
}): ReactElement | null {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const rows: PreviewRow[] = result.rows
    .slice(0, SHOWN_ROW_COUNT)
    .map((row, index) => ({ ...row, id: String(index) }));
  const fields = listImportFields(kind).filter((field) =>
    result.columns.some((column) => column.field === field),
  );
  const [titleField, ...detailFields] = fields;
  if (!titleField) return null;

  return (
    <Section title={t('spreadsheets.firstRows')}>
      {isWide ? (
        <DataTable<PreviewRow>
          rows={rows}
          columns={fields.map((field) => ({
            title: formatFieldName(field),
            renderCell: (row) => formatFieldValue(row, field),
          }))}
        />
      ) : (
        <RowGroup>
          {rows.map((row) => (
            <ListRow
              key={row.id}
              title={formatFieldValue(row, titleField)}
              subtitle={detailFields
                .map((field) => `${formatFieldName(field)}: ${formatFieldValue(row, field)}`)
                .join('\n')}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
