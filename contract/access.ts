export const ROLES = ['customer', 'employee', 'partner', 'investor', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const JOBS = ['therapist', 'receptionist'] as const;
export type Job = (typeof JOBS)[number];

/** A role, or `receptionist`: an employee who has that job. */
export type Actor = Role | 'receptionist';

/** One role of a user. A null `branchId` means all branches. */
export interface Grant {
  role: Role;
  branchId: string | null;
  job: Job | null;
}

export type AccessRule = 'public' | readonly Actor[];

export const ACCESS = {
  signedIn: ['customer'],
  customerOrDesk: ['customer', 'receptionist', 'partner', 'admin'],
  employee: ['employee'],
  staff: ['employee', 'partner', 'admin'],
  desk: ['receptionist', 'partner', 'admin'],
  manager: ['partner', 'admin'],
  owner: ['partner', 'investor', 'admin'],
  admin: ['admin'],
  everyRole: ROLES,
} as const satisfies Record<string, readonly Actor[]>;

function matchesActors(grant: Grant, actors: readonly Actor[]): boolean {
  return actors.includes(grant.role) || (grant.job === 'receptionist' && actors.includes('receptionist'));
}

export function isAdmitted(grants: readonly Grant[], actors: readonly Actor[]): boolean {
  return actors.includes('customer') || grants.some((grant) => matchesActors(grant, actors));
}

/** Only the grants that match `actors` count, so a partner at A who invests in B cannot write to B. */
export function getGrantedBranchIds(grants: readonly Grant[], actors: readonly Actor[]): string[] | 'all' {
  const branchIds = new Set<string>();
  for (const grant of grants) {
    if (grant.role === 'customer' || !matchesActors(grant, actors)) continue;
    if (grant.branchId === null) return 'all';
    branchIds.add(grant.branchId);
  }
  return [...branchIds];
}

export function isBranchGranted(
  grants: readonly Grant[],
  actors: readonly Actor[],
  branchId: string,
): boolean {
  const branchIds = getGrantedBranchIds(grants, actors);
  return branchIds === 'all' || branchIds.includes(branchId);
}
