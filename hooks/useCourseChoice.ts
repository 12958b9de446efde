import { useState } from 'react';
import type { Course } from '@/contract/routes/courses';
import { useCustomerCourses, useMyCourses } from './queries/courses';

interface CourseChoiceOptions {
  serviceId: string;
  /** Set when the desk books for a customer; otherwise the user's own courses are offered. */
  customerId?: string;
  initialCourseId?: string;
}

export interface CourseChoice {
  /** The course on offer, if the customer has one for the service. */
  course: Course | undefined;
  /** The id to book with; undefined for a visit at the full price. */
  courseId: string | undefined;
  setUsesCourse(usesCourse: boolean): void;
  /** Call on submit. A retry then keeps the course even after its last session is taken, at no other price. */
  pinCourse(): void;
}

/** Decides which course pays for a new visit: by default, the first to expire that has a session left. */
export function useCourseChoice({
  serviceId,
  customerId,
  initialCourseId,
}: CourseChoiceOptions): CourseChoice {
  const ownCourses = useMyCourses(customerId ? null : {});
  const customerCourses = useCustomerCourses(customerId ? { id: customerId } : null);
  const [usesCourse, setUsesCourse] = useState(true);
  const [pinnedCourseId, setPinnedCourseId] = useState(initialCourseId);

  const course = (ownCourses.data ?? customerCourses.data ?? [])
    .filter((candidate) => candidate.serviceId === serviceId)
    .sort((first, second) => first.expiresOn.localeCompare(second.expiresOn))
    .find(({ id, sessionsLeft }) => (pinnedCourseId ? id === pinnedCourseId : sessionsLeft > 0));
  const offeredCourseId = pinnedCourseId ?? course?.id;
  return {
    course,
    courseId: usesCourse ? offeredCourseId : undefined,
    setUsesCourse,
    pinCourse: () => setPinnedCourseId(offeredCourseId),
  };
}
