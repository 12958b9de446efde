import type { Role } from '@/contract/access';

export interface CrashReporter {
  setRole(role: Role | null): void;
  recordError(error: Error): void;
}
