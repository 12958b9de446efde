import type { Job } from './jobs/job';
import type { Sweep } from './jobs/sweep';
import type { LedgerCheck } from './jobs/verify';

/** What one area contributes to the server. */
export interface ServerModule {
  handlers: object;
  jobs?: Job[];
  sweeps?: Sweep[];
  ledgerChecks?: LedgerCheck[];
}
