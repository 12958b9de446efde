import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/pill';
import type { Tone } from '@/constants/theme';
import type { Course } from '@/contract/routes/courses';

const COURSE_TONES: Record<Course['status'], Tone> = {
  active: 'link',
  completed: 'positive',
  expired: 'negative',
  refunded: 'muted',
};

export function CourseStatusPill({ course: { status, sessionsLeft } }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  const label =
    sessionsLeft > 0 ? t('courses.visitsLeft', { count: sessionsLeft }) : t(`courses.statuses.${status}`);
  return <Pill label={label} tone={COURSE_TONES[status]} />;
}
