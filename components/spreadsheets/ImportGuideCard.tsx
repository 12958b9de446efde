import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import type { Tone } from '@/constants/theme';
import { IMPORT_LAYOUTS, type ImportField, type ImportKind } from '@/contract/import-columns';
import { LIMITS } from '@/contract/limits';
import { useFileDownload } from '@/hooks/queries/downloads';
import { formatFieldName } from './import-format';

function FieldList({
  title,
  fields,
  tone,
}: {
  title: string;
  fields: ImportField[];
  tone: Tone;
}): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="label">{title}</Text>
      <View className="flex-row flex-wrap gap-1.5">
        {fields.map((field) => (
          <Pill key={field} label={formatFieldName(field)} tone={tone} />
        ))}
      </View>
    </View>
  );
}

export function ImportGuideCard({ kind }: { kind: ImportKind }): ReactElement {
  const { t } = useTranslation();
  const { requiredFields, optionalFields } = IMPORT_LAYOUTS[kind];
  const fileName = t('spreadsheets.templateFileName', { name: t(`spreadsheets.fileNames.${kind}`) });
  const download = useFileDownload('getImportTemplate', fileName);
  return (
    <Card>
      <Text tone="secondary">{t(`spreadsheets.kindHints.${kind}`)}</Text>
      <FieldList title={t('spreadsheets.requiredColumns')} fields={requiredFields} tone="link" />
      <FieldList title={t('spreadsheets.optionalColumns')} fields={optionalFields} tone="muted" />
      <Text variant="caption">
        {t('spreadsheets.formatHint', { limitRows: LIMITS.importRows, limitBytes: LIMITS.importBytes })}
      </Text>
      <WriteButton
        variant="outline"
        icon={Download}
        label={t('spreadsheets.downloadTemplate')}
        mutation={download}
        onPress={() => download.mutate({ kind })}
      />
    </Card>
  );
}
