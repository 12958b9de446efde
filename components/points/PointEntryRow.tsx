import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { PointEntry } from '@/contract/routes/points';
import { formatDate, toLocalDate } from '@/contract/rules/time';
import { formatSignedCount, joinDetails } from '@/lib/format';

function getEntryKind({
  reason,
  delta,
  note,
}: PointEntry): PointEntry['reason'] | 'restored' | 'takenBack' | 'opening' {
  if (reason === 'redeem' && delta > 0) return 'restored';
  if ((reason === 'service' || reason === 'order') && delta < 0) return 'takenBack';
  // An adjustment by hand always has a reason; an imported balance has none.
  return reason === 'adjust' && !note ? 'opening' : reason;
}

export function PointEntryRow({ entry }: { entry: PointEntry }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t(`points.entries.${getEntryKind(entry)}`, { note: entry.note ?? '' })}
      subtitle={joinDetails(formatDate(toLocalDate(entry.at)), entry.branchName)}
      trailing={
        <Text variant="strong" tone={entry.delta > 0 ? 'positive' : 'secondary'}>
          {formatSignedCount(entry.delta)}
        </Text>
      }
    />
  );
}
