import type { ReactElement } from 'react';
import type { Bill } from '@/contract/routes/bills';
import { useAppointment } from '@/hooks/queries/appointments';
import { useCourse } from '@/hooks/queries/courses';
import { useOrder } from '@/hooks/queries/orders';
import { RefundCourseButton } from './RefundCourseButton';
import { RefundOrderButton } from './RefundOrderButton';
import { RefundVisitButton } from './RefundVisitButton';

function VisitLineButton({ id }: { id: string }): ReactElement | null {
  const appointment = useAppointment({ id }).data;
  return appointment ? <RefundVisitButton appointment={appointment} /> : null;
}

function CourseLineButton({ id }: { id: string }): ReactElement | null {
  const course = useCourse({ id }).data;
  return course ? <RefundCourseButton course={course} /> : null;
}

/** One button for each visit and course of the bill, and one for its products. */
export function BillRefundButtons({ bill }: { bill: Bill }): ReactElement {
  const order = useOrder(bill.orderId ? { id: bill.orderId } : null).data;
  return (
    <>
      {bill.lines.map(
        ({ kind, refId }) => kind === 'appointment' && <VisitLineButton key={refId} id={refId} />,
      )}
      {order && <RefundOrderButton order={order} />}
      {bill.lines.map(({ kind, refId }) => kind === 'course' && <CourseLineButton key={refId} id={refId} />)}
    </>
  );
}
