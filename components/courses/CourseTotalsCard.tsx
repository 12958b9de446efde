import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/card';
import { ValueRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { ACCESS } from '@/contract/access';
import { formatVnd } from '@/contract/rules/money';
import { useCourseTotals } from '@/hooks/queries/courses';
import { useAccess } from '@/hooks/useAccess';

/** Shown only in a month that has any. */
const OCCASIONAL_TOTALS = ['importedVnd', 'refundedVnd', 'expiredVnd'] as const;

interface CourseTotalsProps {
  /** All of the user's branches when omitted. */
  branchId?: string;
  month: string;
}

export function CourseTotalRows({ branchId, month }: CourseTotalsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useCourseTotals({ branchId, month })}>
      {(totals) => (
        <RowGroup>
          <ValueRow
            label={t('courses.totals.sold', { count: totals.soldCount })}
            value={formatVnd(totals.soldVnd)}
          />
          <ValueRow
            label={t('courses.totals.used', { count: totals.usedCount })}
            value={formatVnd(totals.usedVnd)}
          />
          {OCCASIONAL_TOTALS.filter((field) => totals[field] !== 0).map((field) => (
            <ValueRow key={field} label={t(`courses.totals.${field}`)} value={formatVnd(totals[field])} />
          ))}
          <ValueRow label={t('courses.totals.owed')} value={formatVnd(totals.owedVnd)} tone="warning" />
        </RowGroup>
      )}
    </QueryView>
  );
}

/** Courses sold, used and still owed, to stand beside a month's profit. */
export function CourseTotalsCard({ branchId, month }: CourseTotalsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasAccess } = useAccess();
  const listAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('BranchCourses', { branchId, month }),
  };
  return (
    <Section title={t('courses.title')} action={hasAccess(ACCESS.manager, branchId) ? listAction : undefined}>
      <CourseTotalRows branchId={branchId} month={month} />
      <Text variant="small">{t('courses.totals.hint')}</Text>
    </Section>
  );
}
