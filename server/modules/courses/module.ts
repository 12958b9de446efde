import type { ServerModule } from '@/server/module';
import { courseQueryHandlers } from './handlers';
import { courseLedgerChecks } from './ledger-checks';
import { coursePlanHandlers } from './plans';
import { treatmentNoteHandlers } from './treatment-notes';

export const coursesModule = {
  handlers: { ...coursePlanHandlers, ...courseQueryHandlers, ...treatmentNoteHandlers },
  ledgerChecks: courseLedgerChecks,
} satisfies ServerModule;
