import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwitchRow } from '@/components/ui/switch-row';
import type { CourseChoice } from '@/hooks/useCourseChoice';
import { joinDetails } from '@/lib/format';

/** Renders nothing when the customer has no course for the service. */
export function CourseSwitchRow({ choice }: { choice: CourseChoice }): ReactElement | null {
  const { t } = useTranslation();
  const { course, courseId, setUsesCourse } = choice;
  if (!course) return null;
  return (
    <View className="-my-3">
      <SwitchRow
        label={t('courses.useCourse')}
        description={joinDetails(course.name, t('courses.visitsLeft', { count: course.sessionsLeft }))}
        value={courseId !== undefined}
        onChange={setUsesCourse}
      />
    </View>
  );
}
