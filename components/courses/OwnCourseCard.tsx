import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { OwnCourse } from '@/contract/routes/courses';
import { BookCourseVisitButton } from './BookCourseVisitButton';
import { CourseCard } from './CourseCard';

/** One of the user's courses in a list. It proposes the next visit at the branch of the last. */
export function OwnCourseCard({ course }: { course: OwnCourse }): ReactElement {
  const navigation = useNavigation();
  return (
    <CourseCard course={course} onPress={() => navigation.navigate('Course', { id: course.id })}>
      <BookCourseVisitButton course={course} branchId={course.lastBranchId} />
    </CourseCard>
  );
}
