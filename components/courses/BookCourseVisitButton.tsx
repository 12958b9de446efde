import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingSheet } from '@/components/booking/BookingSheet';
import { Button } from '@/components/ui/button';
import type { Course } from '@/contract/routes/courses';
import { useAccess } from '@/hooks/useAccess';
import { useDisclosure } from '@/hooks/useDisclosure';

/** For the customer or the desk. The sheet outlives the button, which goes when the last session is booked. */
export function BookCourseVisitButton({
  course,
  branchId,
}: {
  course: Course;
  branchId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccess();
  const sheet = useDisclosure();
  return (
    <>
      {course.sessionsLeft > 0 && (
        <Button icon={CalendarPlus} label={t('courses.bookNextVisit')} onPress={sheet.open} />
      )}
      {sheet.isOpen && (
        <BookingSheet
          branchId={branchId}
          serviceId={course.serviceId}
          courseId={course.id}
          customerId={course.customerId === userId ? undefined : course.customerId}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
