import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SERVICE_ICONS } from '@/components/booking/ServiceRow';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { Course } from '@/contract/routes/courses';
import { formatDate } from '@/contract/rules/time';
import { joinDetails } from '@/lib/format';
import { CourseStatusPill } from './CourseStatusPill';

interface CourseCardProps {
  course: Course;
  onPress?(): void;
  /** Buttons under the progress. */
  children?: ReactNode;
}

export function CourseCard({ course, onPress, children }: CourseCardProps): ReactElement {
  const { t } = useTranslation();
  const { sessions, sessionsUsed, sessionsBooked } = course;
  const progressText = joinDetails(
    t('courses.progress', { used: sessionsUsed, total: sessions }),
    sessionsBooked > 0 && t('courses.visitsBooked', { count: sessionsBooked }),
  );
  return (
    <Card>
      <View className="-my-3">
        <ListRow
          icon={SERVICE_ICONS[course.serviceCategory]}
          title={course.name}
          subtitle={t('courses.validUntil', { date: formatDate(course.expiresOn) })}
          onPress={onPress}
        />
      </View>
      <ProgressBar
        label={progressText}
        total={sessions}
        segments={[
          { value: sessionsUsed, color: 'feature' },
          { value: sessionsBooked, color: 'highlight' },
        ]}
      />
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="caption" tone="secondary" className="flex-1">
          {progressText}
        </Text>
        <CourseStatusPill course={course} />
      </View>
      {children}
    </Card>
  );
}
