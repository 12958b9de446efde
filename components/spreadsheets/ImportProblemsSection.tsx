import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { ImportProblem, ImportResult } from '@/contract/routes/imports';
import { joinDetails } from '@/lib/format';
import { formatFieldName } from './import-format';

function ProblemRow({ problem }: { problem: ImportProblem }): ReactElement {
  const { t } = useTranslation();
  const { row, column, code, value, limit, firstRow } = problem;
  const cause = t(`spreadsheets.problemCauses.${code}`, { limit, firstRow });
  return (
    <ListRow
      title={joinDetails(t('spreadsheets.rowNumber', { row }), column && formatFieldName(column))}
      subtitle={value ? `“${value}”: ${cause}` : cause}
    />
  );
}

export function ImportProblemsSection({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const hiddenCount = result.problemCount - result.problems.length;
  return (
    <Section title={t('spreadsheets.problems')}>
      <RowGroup>
        {result.problems.map((problem, index) => (
          <ProblemRow key={index} problem={problem} />
        ))}
      </RowGroup>
      {hiddenCount > 0 && <Text variant="caption">{t('spreadsheets.moreProblems', { hiddenCount })}</Text>}
    </Section>
  );
}
