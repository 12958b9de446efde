import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CoursePlanRow } from '@/components/courses/CoursePlanRow';
import { OwnCourseCard } from '@/components/courses/OwnCourseCard';
import { RowGroup } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useCoursePlans, useMyCourses } from '@/hooks/queries/courses';

export function CoursesScreen(): ReactElement {
  const { t } = useTranslation();
  const plans = useCoursePlans({}).data ?? [];
  return (
    <Screen title={t('account.links.Courses')}>
      <QueryView
        query={useMyCourses({})}
        empty={{ icon: Layers, title: t('courses.empty'), description: t('courses.emptyHint') }}
      >
        {(courses) => courses.map((course) => <OwnCourseCard key={course.id} course={course} />)}
      </QueryView>
      {plans.length > 0 && (
        <Section title={t('courses.soldAtCounter')}>
          <RowGroup>
            {plans.map((plan) => (
              <CoursePlanRow key={plan.id} plan={plan} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
