import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { routes } from '@/contract/routes';
import type { Course } from '@/contract/routes/courses';
import { useRefundCourse } from '@/hooks/queries/till';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { RefundButton } from './RefundButton';
import { REFUND_DEFAULTS, RefundSheet } from './RefundSheet';

function RefundCourseSheet({ course, onClose }: { course: Course; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(routes.refundCourse.input, { ...REFUND_DEFAULTS, id: course.id });
  const refund = useRefundCourse();
  return (
    <RefundSheet
      amountVnd={course.refundableVnd}
      form={form}
      mutation={refund}
      onSubmit={refund.mutate}
      onClose={onClose}
    >
      <ListRow
        title={course.name}
        subtitle={t('till.refund.unusedSessions', { count: course.sessionsLeft })}
      />
    </RefundSheet>
  );
}

/** Renders nothing unless the user manages the selling branch and a session is left. */
export function RefundCourseButton({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  return (
    <RefundButton
      label={t('till.refund.course')}
      branchId={course.branchId}
      isRefundable={course.sessionsLeft > 0}
      renderSheet={(onClose) => <RefundCourseSheet course={course} onClose={onClose} />}
    />
  );
}
