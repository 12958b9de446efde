import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentStatusPill } from '@/components/appointments/AppointmentStatusPill';
import { CustomerLinkRow } from '@/components/appointments/CustomerLinkRow';
import { BookCourseVisitButton } from '@/components/courses/BookCourseVisitButton';
import { CourseCard } from '@/components/courses/CourseCard';
import { ExtendCourseButton } from '@/components/courses/ExtendCourseButton';
import { TreatmentConsentSection } from '@/components/courses/TreatmentConsentSection';
import { RefundCourseButton } from '@/components/till/RefundCourseButton';
import { RowGroup } from '@/components/ui/card';
import { ListRow, ValueRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { ACCESS } from '@/contract/access';
import type { RouteOutput } from '@/contract/routes';
import type { CourseAppointment } from '@/contract/routes/courses';
import { formatVnd } from '@/contract/rules/money';
import { formatDate, formatDateTime, toLocalDate } from '@/contract/rules/time';
import { useCourse } from '@/hooks/queries/courses';
import { useAccess } from '@/hooks/useAccess';
import { useSelectedBranch } from '@/hooks/useSelectedBranch';
import type { ScreenProps } from '@/lib/navigation';

function VisitsSection({ appointments }: { appointments: CourseAppointment[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('courses.visits')}>
      <RowGroup>
        {appointments.map(({ id, startAt, branchName, status }) => (
          <ListRow
            key={id}
            title={formatDateTime(startAt)}
            subtitle={branchName}
            trailing={<AppointmentStatusPill status={status} />}
            onPress={() => navigation.navigate('Appointment', { id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function CourseDetail({ course }: { course: RouteOutput<'getCourse'> }): ReactElement {
  const { t } = useTranslation();
  const { appointments, minGapDays } = course;
  const isCustomer = useAccess().userId === course.customerId;
  const deskBranchId = useSelectedBranch(ACCESS.desk).branch?.id;
  const bookingBranchId = isCustomer ? (appointments.at(-1) ?? course).branchId : deskBranchId;

  return (
    <>
      <CourseCard course={course}>
        {bookingBranchId ? <BookCourseVisitButton course={course} branchId={bookingBranchId} /> : null}
      </CourseCard>
      <RowGroup>
        {!isCustomer && <CustomerLinkRow customer={course} canOpenProfile />}
        <ValueRow label={t('booking.service')} value={course.serviceName} />
        {minGapDays > 0 && (
          <ValueRow label={t('courses.minGap')} value={t('courses.dayCount', { count: minGapDays })} />
        )}
        <ValueRow label={t('courses.boughtAt')} value={course.branchName} />
        <ValueRow label={t('courses.boughtOn')} value={formatDate(toLocalDate(course.createdAt))} />
        <ValueRow label={t('booking.price')} value={formatVnd(course.priceVnd)} />
        <ValueRow label={t('courses.balance')} value={formatVnd(course.balanceVnd)} />
      </RowGroup>
      <ExtendCourseButton course={course} />
      <RefundCourseButton course={course} />
      {appointments.length > 0 && <VisitsSection appointments={appointments} />}
      {isCustomer && <TreatmentConsentSection />}
    </>
  );
}

export function CourseScreen({ route }: ScreenProps<'Course'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('courses.course')}>
      <QueryView query={useCourse({ id: route.params.id })}>
        {(course) => <CourseDetail course={course} />}
      </QueryView>
    </Screen>
  );
}
