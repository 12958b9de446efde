import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type TableColumn, TableHeader, TableRow } from '@/components/ui/data-table';
import { Text } from '@/components/ui/text';
import type { AuditEntry } from '@/contract/routes/audit';
import { formatDateTime } from '@/contract/rules/time';
import { useIsWide } from '@/hooks/useIsWide';
import { formatPersonName, joinDetails } from '@/lib/format';
import { formatAuditChange } from './format-audit-change';

/** On a tablet the row with `isFirst` carries the table's header. */
export function AuditEntryRow({ entry, isFirst }: { entry: AuditEntry; isFirst: boolean }): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { action, subjectUserName, subjectName, byUserName, note, at } = entry;
  const title = joinDetails(
    t(`headOffice.audit.actions.${action}`),
    subjectUserName !== null && formatPersonName(subjectUserName),
    subjectName,
  );
  const change = joinDetails(formatAuditChange(entry), note);
  const author = byUserName === null ? t('headOffice.audit.system') : formatPersonName(byUserName);
  const branchName = entry.branchName ?? t('headOffice.allBranches');

  if (!isWide) {
    return (
      <View className="gap-0.5 py-3">
        <Text variant="strong">{title}</Text>
        {change ? <Text tone="secondary">{change}</Text> : null}
        <Text variant="caption">{joinDetails(author, formatDateTime(at))}</Text>
        <Text variant="caption">{branchName}</Text>
      </View>
    );
  }

  const columns: TableColumn<AuditEntry>[] = [
    { title: t('headOffice.audit.columns.at'), renderCell: () => formatDateTime(at) },
    {
      title: t('headOffice.audit.columns.action'),
      flex: 2,
      renderCell: () => <Text variant="label">{title}</Text>,
    },
    { title: t('headOffice.audit.columns.change'), flex: 2, renderCell: () => change },
    { title: t('headOffice.audit.columns.byUser'), renderCell: () => author },
    { title: t('common.branch.label'), renderCell: () => branchName },
  ];
  return (
    <>
      {isFirst && <TableHeader columns={columns} />}
      <TableRow columns={columns} row={entry} />
    </>
  );
}
