import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { OptionSheet } from '@/components/ui/select';
import { Text } from '@/components/ui/text';
import { type ImportField, type ImportKind, listImportFields } from '@/contract/import-columns';
import type { ImportColumn } from '@/contract/routes/imports';
import { formatFieldName } from './import-format';

interface ImportColumnsSectionProps {
  kind: ImportKind;
  columns: ImportColumn[];
  onAssign(columnIndex: number, field: ImportField | null): void;
}

export function ImportColumnsSection({ kind, columns, onAssign }: ImportColumnsSectionProps): ReactElement {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const getFieldLabel = (field: ImportField | null): string =>
    field ? formatFieldName(field) : t('spreadsheets.ignored');
  const filledColumns = columns.flatMap((column, index) =>
    column.heading || column.sample
      ? [
          {
            ...column,
            index,
            title: column.heading || t('spreadsheets.unnamedColumn', { number: index + 1 }),
          },
        ]
      : [],
  );
  const editedColumn = filledColumns.find((column) => column.index === editedIndex);

  return (
    <Section title={t('spreadsheets.columns')}>
      <RowGroup>
        {filledColumns.map(({ index, title, sample, field }) => (
          <ListRow
            key={index}
            title={title}
            subtitle={sample}
            trailing={
              <View className="max-w-[50%] flex-row items-center gap-1">
                <Text variant="label" tone={field ? 'link' : 'muted'} className="shrink text-right">
                  {getFieldLabel(field)}
                </Text>
                <Icon icon={ChevronDown} color="muted" size={16} />
              </View>
            }
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </RowGroup>
      {editedColumn && (
        <OptionSheet
          label={t('spreadsheets.readColumnAs', { heading: editedColumn.title })}
          options={[...listImportFields(kind), null].map((field) => ({
            value: field,
            label: getFieldLabel(field),
          }))}
          value={editedColumn.field}
          onChange={(field) => onAssign(editedColumn.index, field)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
