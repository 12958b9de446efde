import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { ACCESS } from '@/contract/access';
import { useCustomerCourses } from '@/hooks/queries/courses';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';
import { BookCourseVisitButton } from './BookCourseVisitButton';
import { CourseCard } from './CourseCard';

/** A customer's courses as the desk sees them. Renders nothing for a customer who has none. */
export function CustomerCoursesSection({ customerId }: { customerId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { branch } = useSelectedBranch(ACCESS.desk);
  const query = useCustomerCourses({ id: customerId });
  if (query.isLoading || query.data?.length === 0) return null;

  return (
    <Section title={t('courses.title')}>
      <QueryView query={query}>
        {(courses) =>
          courses.map((course) => (
            <CourseCard
              key={course.id}
              course={course}
              onPress={() => navigation.navigate('Course', { id: course.id })}
            >
              {branch && <BookCourseVisitButton course={course} branchId={branch.id} />}
            </CourseCard>
          ))
        }
      </QueryView>
    </Section>
  );
}
