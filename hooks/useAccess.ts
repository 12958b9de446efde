import { type Actor, isAdmitted, isBranchGranted } from '@/contract/access';
import { useSessionStore } from '@/stores/useSessionStore';
import { useProfile } from './queries/profile';

interface Access {
  userId: string;
  /** Whether one of `actors` is the user's role: anywhere, or at `branchId`. The server has the last word. */
  hasAccess(actors: readonly Actor[], branchId?: string): boolean;
}

export function useAccess(): Access {
  const userId = useSessionStore((state) => state.session?.userId) ?? '';
  const grants = useProfile({}).data?.roles ?? [];
  return {
    userId,
    hasAccess: (actors, branchId) =>
      branchId ? isBranchGranted(grants, actors, branchId) : isAdmitted(grants, actors),
  };
}
