import { type Actor, getGrantedBranchIds, type Grant, isAdmitted } from '@/contract/access';
import { ApiError } from '@/contract/api-error';
import { type Sql, sql } from '../db/sql';

export interface Caller {
  userId: string;
  sessionId: string;
  grants: Grant[];
}

/** What the caller may reach on one route. Only `authorizeCaller` makes one. */
class Scope {
  readonly userId: string;
  readonly sessionId: string;
  /** The branches from the roles that the route admits. The customer role grants none. */
  readonly branchIds: string[] | 'all';

  constructor(
    private readonly caller: Caller,
    actors: readonly Actor[],
  ) {
    this.userId = caller.userId;
    this.sessionId = caller.sessionId;
    this.branchIds = getGrantedBranchIds(caller.grants, actors);
  }

  /** The same caller with only the branches that `actors` grant. */
  narrowTo(actors: readonly Actor[]): Scope {
    return new Scope(this.caller, actors);
  }

  get isAdmin(): boolean {
    return isAdmitted(this.caller.grants, ['admin']);
  }

  hasBranch(branchId: string): boolean {
    return this.branchIds === 'all' || this.branchIds.includes(branchId);
  }

  /** For a branch that the request names: refuses with 403 unless it is the caller's. */
  requireBranch(branchId: string): void {
    if (!this.hasBranch(branchId)) throw new ApiError('forbidden');
  }

  /** A condition that limits `column` to the named branch, or to all of the caller's when none is named. */
  matchBranch(column: Sql, namedBranchId?: string): Sql {
    if (namedBranchId) {
      this.requireBranch(namedBranchId);
      return sql`${column} = ${namedBranchId}`;
    }
    if (this.branchIds === 'all') return sql`true`;
    // Equality lets an index return the rows in order; `any` does not.
    if (this.branchIds.length === 1) return sql`${column} = ${this.branchIds[0]}`;
    return sql`${column} = any(${this.branchIds})`;
  }
}

export type { Scope };

export function authorizeCaller(caller: Caller, actors: readonly Actor[]): Scope {
  if (!isAdmitted(caller.grants, actors)) throw new ApiError('forbidden');
  return new Scope(caller, actors);
}
