import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { ACCESS } from '@/contract/access';
import { FINANCE_KINDS } from '@/contract/routes/finance';
import type { BranchMonth } from '@/contract/routes/payroll';
import type { StatementFigures } from '@/contract/routes/statements';
import { formatVnd } from '@/contract/rules/money';
import { useAccess } from '@/hooks/useAccess';
import { cn } from '@/lib/cn';

const ROW_LAYOUT = 'min-h-12 flex-row items-center gap-2 py-3';

interface StatementLineRowProps {
  label: string;
  amountVnd: number;
  isTotal?: boolean;
  /** False for an investor, who sees totals only. */
  canOpen: boolean;
  onOpen(): void;
}

function StatementLineRow({
  label,
  amountVnd,
  isTotal,
  canOpen,
  onOpen,
}: StatementLineRowProps): ReactElement {
  const textProps = isTotal ? ({ variant: 'strong' } as const) : ({ tone: 'secondary' } as const);
  const content = (
    <>
      <Text {...textProps} className="flex-1">
        {label}
      </Text>
      <Text {...textProps}>{formatVnd(amountVnd)}</Text>
    </>
  );
  if (!canOpen) return <View className={ROW_LAYOUT}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onOpen()} className={cn(ROW_LAYOUT, '-mr-1 active:opacity-70')}>
      {content}
      <Icon icon={ChevronRight} color="muted" size={16} />
    </Pressable>
  );
}

export function StatementLinesSection({
  period,
  figures,
}: {
  period: BranchMonth;
  figures: StatementFigures;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canOpen = useAccess().hasAccess(ACCESS.manager, period.branchId);
  const { courseBalanceVnd } = figures;

  return (
    <>
      {FINANCE_KINDS.map((kind) => (
        <RowGroup key={kind}>
          <StatementLineRow
            label={t(`statements.totals.${kind}`)}
            amountVnd={figures[`${kind}Vnd`]}
            isTotal
            canOpen={canOpen}
            onOpen={() => navigation.navigate('FinanceEntries', { ...period, kind })}
          />
          {figures.lines
            .filter((line) => line.kind === kind)
            .map(({ category, amountVnd }) => (
              <StatementLineRow
                key={category}
                label={
                  category === 'royalty'
                    ? t('statements.royaltyAt', { percent: figures.royaltyPct })
                    : t(`finance.categories.${category}`)
                }
                amountVnd={amountVnd}
                canOpen={canOpen}
                onOpen={() => navigation.navigate('FinanceEntries', { ...period, kind, category })}
              />
            ))}
        </RowGroup>
      ))}
      {figures.payrollVnd === null && <Text variant="small">{t('statements.expensesCombined')}</Text>}
      <RowGroup>
        <StatementLineRow
          label={t('statements.coursesOwed')}
          amountVnd={figures.coursesOwedVnd}
          canOpen={canOpen}
          onOpen={() => navigation.navigate('BranchCourses', period)}
        />
        <StatementLineRow
          label={t(courseBalanceVnd < 0 ? 'statements.coursePayable' : 'statements.courseReceivable')}
          amountVnd={Math.abs(courseBalanceVnd)}
          canOpen={canOpen}
          onOpen={() => navigation.navigate('InterBranchVisits', period)}
        />
      </RowGroup>
      <Text variant="small">{t('statements.coursesHint')}</Text>
    </>
  );
}
