import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchSwitcher } from '@/components/branches/BranchSwitcher';
import { BranchCourseRow } from '@/components/courses/BranchCourseRow';
import { CourseFigures } from '@/components/courses/CourseTotalsCard';
import { MonthStepper } from '@/components/ui/month-stepper';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { toLocalMonth } from '@/contract/rules/time';
import { useBranchCourses } from '@/hooks/queries/courses';
import { useIsWide } from '@/hooks/useIsWide';
import { useNow } from '@/hooks/useNow';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';
import type { ScreenProps } from '@/lib/navigation';
import { selectBranch } from '@/stores/useBranchStore';

const FILTERS = ['owed', 'sold'] as const;

export function BranchCoursesScreen({ navigation, route }: ScreenProps<'BranchCourses'>): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const currentMonth = toLocalMonth(useNow());
  const { branchId: linkedBranchId, month = currentMonth } = route.params ?? {};
  const branchId = useSelectedBranch().branchFilter;
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('owed');

  useEffect(() => {
    if (linkedBranchId) selectBranch(linkedBranchId);
  }, [linkedBranchId]);

  return (
    <Screen
      title={t('courses.title')}
      subtitle={<BranchSwitcher allowsAll />}
      isScrollable={false}
      isFullWidth
    >
      <PagedList
        query={useBranchCourses({ branchId, month: filter === 'sold' ? month : undefined })}
        header={
          <>
            <MonthStepper
              month={month}
              maxMonth={currentMonth}
              onChange={(value) => navigation.setParams({ month: value })}
            />
            <CourseFigures
              heldAs="manager"
              branchId={branchId}
              month={month}
              layout={isWide ? 'cards' : 'rows'}
            />
            <SegmentedTabs
              options={FILTERS.map((value) => ({ value, label: t(`courses.filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        renderItem={(course, index) => <BranchCourseRow course={course} isFirst={index === 0} />}
        empty={{
          icon: Layers,
          title: t(`courses.emptyFilters.${filter}`),
          description: t('courses.sellAtTill'),
        }}
      />
    </Screen>
  );
}
