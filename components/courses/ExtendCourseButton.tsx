import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { DateField, TextField } from '@/components/ui/fields';
import { FormSheet } from '@/components/ui/form';
import { Notice } from '@/components/ui/notice';
import { ACCESS } from '@/contract/access';
import { routes } from '@/contract/routes';
import type { Course } from '@/contract/routes/courses';
import { addDays } from '@/contract/rules/time';
import { useExtendCourse } from '@/hooks/queries/courses';
import { useAccess } from '@/hooks/useAccess';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToday } from '@/hooks/useNow';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const DEFAULT_EXTENSION_DAYS = 30;

function ExtendCourseSheet({ course, onClose }: { course: Course; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isExpired = course.status === 'expired';
  const baseDate = isExpired ? today : course.expiresOn;
  const extendCourse = useExtendCourse();
  const form = useSchemaForm(routes.extendCourse.input, {
    id: course.id,
    expiresOn: addDays(baseDate, DEFAULT_EXTENSION_DAYS),
    reason: '',
  });

  return (
    <FormSheet
      title={t('courses.extend')}
      form={form}
      mutation={extendCourse}
      onSubmit={extendCourse.mutate}
      successMessage={t('courses.extended')}
      onClose={onClose}
    >
      {isExpired && <Notice tone="link" message={t('courses.extendReversesIncome')} />}
      <DateField
        control={form.control}
        name="expiresOn"
        label={t('courses.newExpiry')}
        minDate={isExpired ? today : addDays(baseDate, 1)}
      />
      <TextField control={form.control} name="reason" label={t('common.reason')} />
    </FormSheet>
  );
}

/** Renders nothing unless the user manages the selling branch and the course has visits to keep. */
export function ExtendCourseButton({ course }: { course: Course }): ReactElement | null {
  const { t } = useTranslation();
  const { hasAccess } = useAccess();
  const sheet = useDisclosure();
  const isExtendable = course.status === 'active' || course.status === 'expired';
  if (!isExtendable || !hasAccess(ACCESS.manager, course.branchId)) return null;

  return (
    <>
      <Button variant="outline" label={t('courses.extend')} onPress={sheet.open} />
      {sheet.isOpen && <ExtendCourseSheet course={course} onClose={sheet.close} />}
    </>
  );
}
