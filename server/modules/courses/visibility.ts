import { ACCESS } from '@/contract/access';
import { ApiError } from '@/contract/api-error';
import type { Scope } from '@/server/http/scope';

/** A course is visible to its customer and, since any branch serves it, to every branch's desk. */
export function assertCourseVisible(scope: Scope, course: { customerId: string }): void {
  const { branchIds } = scope.narrowTo(ACCESS.desk);
  const isDesk = branchIds === 'all' || branchIds.length > 0;
  if (course.customerId !== scope.userId && !isDesk) throw new ApiError('not_found');
}
