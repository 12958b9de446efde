import type { ServerModule } from '@/server/module';
import { soldCourseHandlers } from './handlers';
import { courseLedgerChecks } from './ledger-checks';
import { coursePlanHandlers } from './plans';
import { treatmentNoteHandlers } from './treatment-notes';
import { expireDueCourses } from './validity';

export const coursesModule = {
  handlers: { ...coursePlanHandlers, ...soldCourseHandlers, ...treatmentNoteHandlers },
  sweeps: [expireDueCourses],
  ledgerChecks: courseLedgerChecks,
} satisfies ServerModule;
