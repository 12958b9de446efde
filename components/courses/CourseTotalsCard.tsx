import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import FileUp from 'lucide-react-native/icons/file-up';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/card';
import { KpiCard, KpiGrid } from '@/components/ui/kpi-card';
import { ValueRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import { ACCESS } from '@/contract/access';
import type { RouteInput } from '@/contract/routes';
import type { CourseTotals } from '@/contract/routes/courses';
import { formatVnd } from '@/contract/rules/money';
import { useCourseTotals } from '@/hooks/queries/courses';
import { useAccess } from '@/hooks/useAccess';

/** Shown only in a month that has any. */
const OCCASIONAL_TOTALS = [
  { field: 'importedVnd', icon: FileUp },
  { field: 'refundedVnd', icon: Undo2 },
  { field: 'expiredVnd', icon: CalendarX },
] as const;

interface Figure {
  label: string;
  amountVnd: number;
  icon: LucideIcon;
  tone?: Tone;
}

type CourseTotalsProps = RouteInput<'getCourseTotals'>;

function listFigures(t: TFunction, totals: CourseTotals): Figure[] {
  return [
    { label: t('courses.totals.sold', { count: totals.soldCount }), amountVnd: totals.soldVnd, icon: Layers },
    {
      label: t('courses.totals.used', { count: totals.usedCount }),
      amountVnd: totals.usedVnd,
      icon: CalendarCheck,
    },
    ...OCCASIONAL_TOTALS.filter(({ field }) => totals[field] !== 0).map(({ field, icon }) => ({
      label: t(`courses.totals.${field}`),
      amountVnd: totals[field],
      icon,
    })),
    { label: t('courses.totals.owed'), amountVnd: totals.owedVnd, icon: Hourglass, tone: 'warning' },
  ];
}

/** The month's figures as rows of one card, or as a row of KPI cards where there is the width. */
export function CourseFigures({
  layout,
  ...input
}: CourseTotalsProps & { layout: 'rows' | 'cards' }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useCourseTotals(input)}>
      {(totals) =>
        layout === 'cards' ? (
          <KpiGrid>
            {listFigures(t, totals).map(({ amountVnd, ...figure }) => (
              <KpiCard key={figure.label} value={formatVnd(amountVnd)} {...figure} />
            ))}
          </KpiGrid>
        ) : (
          <RowGroup>
            {listFigures(t, totals).map(({ label, amountVnd, tone }) => (
              <ValueRow key={label} label={label} value={formatVnd(amountVnd)} tone={tone} />
            ))}
          </RowGroup>
        )
      }
    </QueryView>
  );
}

/** Courses sold, used and still owed, to stand beside a month's profit. */
export function CourseTotalsCard({ branchId, month, heldAs }: CourseTotalsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasAccess } = useAccess();
  const listAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('BranchCourses', { branchId, month }),
  };
  return (
    <Section title={t('courses.title')} action={hasAccess(ACCESS.manager, branchId) ? listAction : undefined}>
      <CourseFigures branchId={branchId} month={month} heldAs={heldAs} layout="rows" />
      <Text variant="small">{t('courses.totals.hint')}</Text>
    </Section>
  );
}
