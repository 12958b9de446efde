import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnCourseCard } from '@/components/courses/OwnCourseCard';
import { Section } from '@/components/ui/section';
import { useMyCourses } from '@/hooks/queries/courses';

export function CoursesSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const courses = useMyCourses({}).data?.filter((course) => course.status === 'active') ?? [];
  if (courses.length === 0) return null;

  return (
    <Section
      title={t('account.links.Courses')}
      action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Courses') }}
    >
      {courses.map((course) => (
        <OwnCourseCard key={course.id} course={course} />
      ))}
    </Section>
  );
}
