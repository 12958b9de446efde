import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import type { ImportField, ImportKind } from '@/contract/import-columns';
import type { ImportResult } from '@/contract/routes/imports';
import { useIsWide } from '@/hooks/useIsWide';
import { cn } from '@/lib/cn';
import { joinDetails } from '@/lib/format';
import { ImportColumnsSection } from './ImportColumnsSection';
import { ImportProblemsSection } from './ImportProblemsSection';
import { ImportRowsSection } from './ImportRowsSection';

function SummaryNotice({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const { rowCount, newRowCount, problemCount } = result;
  if (problemCount > 0)
    return <Notice tone="negative" message={t('spreadsheets.hasProblems', { count: problemCount })} />;
  if (newRowCount === 0) return <Notice tone="link" message={t('spreadsheets.nothingNew')} />;

  const knownRowCount = rowCount - newRowCount;
  const message = joinDetails(
    t('spreadsheets.ready', { count: newRowCount }),
    knownRowCount > 0 && t('spreadsheets.alreadyKnown', { knownRowCount }),
  );
  return <Notice tone="positive" icon={CircleCheck} message={message} />;
}

interface ImportPreviewSectionProps {
  kind: ImportKind;
  fileName: string;
  result: ImportResult;
  onAssignColumn(columnIndex: number, field: ImportField | null): void;
  onClearFile(): void;
}

export function ImportPreviewSection({
  kind,
  fileName,
  result,
  onAssignColumn,
  onClearFile,
}: ImportPreviewSectionProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { sheetName, rowCount, problemCount, columns } = result;
  return (
    <>
      <RowGroup>
        <ListRow
          icon={FileSpreadsheet}
          title={fileName}
          subtitle={joinDetails(
            t('spreadsheets.rowCount', { count: rowCount }),
            sheetName && t('spreadsheets.onlySheet', { sheetName }),
          )}
          trailing={
            <IconButton
              icon={X}
              label={t('spreadsheets.clearFile')}
              onPress={onClearFile}
              className="-mr-2"
            />
          }
        />
      </RowGroup>
      <SummaryNotice result={result} />
      <View className={cn('gap-3', isWide && 'flex-row items-start gap-4')}>
        {problemCount > 0 && (
          <View className={cn(isWide && 'flex-1')}>
            <ImportProblemsSection result={result} />
          </View>
        )}
        <View className={cn(isWide && 'w-1/3')}>
          <ImportColumnsSection kind={kind} columns={columns} onAssign={onAssignColumn} />
        </View>
        {problemCount === 0 && (
          <View className={cn(isWide && 'flex-1')}>
            <ImportRowsSection kind={kind} result={result} />
          </View>
        )}
      </View>
    </>
  );
}
