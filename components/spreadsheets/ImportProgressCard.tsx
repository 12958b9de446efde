import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Spinner } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { useWrittenRowCount } from '@/hooks/queries/imports';

export function ImportProgressCard({ rowCount }: { rowCount: number }): ReactElement {
  const { t } = useTranslation();
  const writtenRowCount = Math.min(useWrittenRowCount(), rowCount);
  const status =
    writtenRowCount === 0
      ? t('spreadsheets.checking')
      : t('spreadsheets.writing', { writtenRowCount, rowCount });
  return (
    <Card>
      <Spinner />
      <Text variant="strong" className="text-center">
        {status}
      </Text>
      <ProgressBar
        label={status}
        total={rowCount}
        segments={[{ value: writtenRowCount, color: 'feature' }]}
      />
      <Text variant="caption" className="text-center">
        {t('spreadsheets.allOrNothing')}
      </Text>
    </Card>
  );
}
