import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BranchSwitcher } from '@/components/branches/BranchSwitcher';
import { ImportGuideCard } from '@/components/spreadsheets/ImportGuideCard';
import { ImportPreviewSection } from '@/components/spreadsheets/ImportPreviewSection';
import { ImportProgressCard } from '@/components/spreadsheets/ImportProgressCard';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryScreen } from '@/components/ui/query-screen';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { IMPORT_KINDS, IMPORT_LAYOUTS, type ImportKind } from '@/contract/import-columns';
import { routes } from '@/contract/routes';
import type { Branch } from '@/contract/routes/catalog';
import { IMPORT_ROUTES } from '@/hooks/queries/imports';
import { useAccess } from '@/hooks/useAccess';
import { useImportFlow } from '@/hooks/useImportFlow';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';
import { joinDetails } from '@/lib/format';
import { getLanguage } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';

interface ImportStepsProps {
  kind: ImportKind;
  /** Undefined for the chain-wide catalog. */
  branch: Branch | undefined;
  kindPicker: ReactNode;
}

function ImportSteps({ kind, branch, kindPicker }: ImportStepsProps): ReactElement {
  const { t } = useTranslation();
  const flow = useImportFlow(kind, branch?.id);
  const { preview, previewMutation, commitMutation } = flow;
  const title = t('spreadsheets.importTitle');
  const pickFileButton = (
    <WriteButton
      icon={FileSpreadsheet}
      label={t(preview ? 'spreadsheets.pickAnotherFile' : 'spreadsheets.pickFile')}
      mutation={previewMutation}
      onPress={() => void flow.pickFile()}
    />
  );

  if (!preview) {
    return (
      <Screen title={title} subtitle={branch && <BranchSwitcher />} footer={pickFileButton}>
        {kindPicker}
        <ImportGuideCard kind={kind} />
      </Screen>
    );
  }

  const { isCommitted, newRowCount, problemCount } = preview.result;
  const subtitle = (
    <Text variant="label" tone="link">
      {joinDetails(IMPORT_LAYOUTS[kind].title[getLanguage()], branch?.name)}
    </Text>
  );

  if (commitMutation.isPending) {
    return (
      <Screen title={title} subtitle={subtitle}>
        <ImportProgressCard rowCount={newRowCount} />
      </Screen>
    );
  }

  if (isCommitted) {
    return (
      <Screen title={title} subtitle={subtitle}>
        <Card>
          <EmptyState
            icon={CircleCheck}
            tone="positive"
            title={t('spreadsheets.imported', { count: newRowCount })}
            action={{ label: t('spreadsheets.importMore'), onPress: flow.clearFile }}
          />
        </Card>
      </Screen>
    );
  }

  const canCommit = problemCount === 0 && newRowCount > 0 && previewMutation.isSuccess;
  const commitButton = (
    <WriteButton
      label={t('spreadsheets.commit', { count: newRowCount })}
      mutation={commitMutation}
      onPress={flow.commitFile}
    />
  );
  return (
    <Screen
      key="preview"
      title={title}
      subtitle={subtitle}
      footer={canCommit ? commitButton : pickFileButton}
      isFullWidth
    >
      <ImportPreviewSection
        kind={kind}
        fileName={preview.upload.file.name}
        result={preview.result}
        onAssignColumn={flow.assignColumn}
        onClearFile={flow.clearFile}
      />
    </Screen>
  );
}

export function ImportScreen({ route, navigation }: ScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const { hasAccess } = useAccess();
  const { query, branch } = useSelectedBranch();
  // Before the first branch opens, head office can import only the catalog.
  const kinds: ImportKind[] = branch
    ? IMPORT_KINDS.filter((kind) => hasAccess(routes[IMPORT_ROUTES[kind]].access))
    : ['products'];
  const selectedKind = kinds.find((kind) => kind === route.params?.kind) ?? kinds[0] ?? 'customers';

  const kindPicker = (
    <Section title={t('spreadsheets.kindQuestion')}>
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {kinds.map((kind) => (
          <Chip
            key={kind}
            label={IMPORT_LAYOUTS[kind].title[getLanguage()]}
            isSelected={kind === selectedKind}
            onPress={() => navigation.setParams({ kind })}
          />
        ))}
      </View>
    </Section>
  );
  return (
    <QueryScreen title={t('spreadsheets.importTitle')} query={query}>
      {() => (
        <ImportSteps
          key={`${selectedKind}:${branch?.id}`}
          kind={selectedKind}
          branch={selectedKind === 'products' ? undefined : branch}
          kindPicker={kindPicker}
        />
      )}
    </QueryScreen>
  );
}
