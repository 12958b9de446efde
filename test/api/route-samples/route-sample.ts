import type { RouteName } from '@/contract/routes';
import type { SendOptions } from '@/test/support/api-client';
import type { StaffedBranch } from '@/test/support/branch';

/** One valid request to a route, and what the same request gives people from another branch. */
export interface RouteSample {
  caller: 'anonymous' | 'customer' | 'therapist' | 'receptionist' | 'partner' | 'investor' | 'admin';
  /**
   * - `refused`: the request names the branch or one of its records, so outsiders get 403 or 404.
   * - `own_data`: outsiders get their own data, with nothing of this branch or its people in it.
   * - `shared`: the route serves or changes chain-wide data.
   */
  outsiders: 'refused' | 'own_data' | 'shared';
  /** Creates the records that the request needs and returns its input. */
  buildInput?(spa: StaffedBranch): object | Promise<object>;
  buildOptions?(input: object): SendOptions | Promise<SendOptions>;
}

export type RouteSamples = Partial<Record<RouteName, RouteSample>>;
