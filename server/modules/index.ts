import type { routes } from '@/contract/routes';
import type { Handlers } from '../http/handler';
import { deleteExpiredIdempotencyKeys } from '../http/idempotency';
import type { ServerModule } from '../module';
import { absencesModule } from './absences/module';
import { accountDeletionModule } from './account-deletion/module';
import { auditModule } from './audit/module';
import { bookingModule } from './booking/module';
import { catalogModule } from './catalog/module';
import { coursesModule } from './courses/module';
import { customersModule } from './customers/module';
import { dashboardModule } from './dashboard/module';
import { deskModule } from './desk/module';
import { exportsModule } from './exports/module';
import { financeModule } from './finance/module';
import { healthModule } from './health/module';
import { importsModule } from './imports/module';
import { leaveModule } from './leave/module';
import { liveModule } from './live/module';
import { mediaModule } from './media/module';
import { newsModule } from './news/module';
import { notificationsModule } from './notifications/module';
import { ordersModule } from './orders/module';
import { payrollModule } from './payroll/module';
import { peopleModule } from './people/module';
import { pointsModule } from './points/module';
import { promotionsModule } from './promotions/module';
import { remindersModule } from './reminders/module';
import { reportTotalsModule } from './report-totals/module';
import { rotaModule } from './rota/module';
import { statementsModule } from './statements/module';
import { stockModule } from './stock/module';
import { tillModule } from './till/module';
import { waitlistModule } from './waitlist/module';

const moduleList = [
  healthModule,
  liveModule,
  auditModule,
  peopleModule,
  catalogModule,
  mediaModule,
  pointsModule,
  stockModule,
  coursesModule,
  financeModule,
  notificationsModule,
  bookingModule,
  ordersModule,
  leaveModule,
  rotaModule,
  newsModule,
  customersModule,
  promotionsModule,
  dashboardModule,
  deskModule,
  waitlistModule,
  remindersModule,
  tillModule,
  payrollModule,
  statementsModule,
  importsModule,
  exportsModule,
  absencesModule,
  accountDeletionModule,
  reportTotalsModule,
] as const;

type MergedHandlers<Modules> = Modules extends readonly [{ handlers: infer First }, ...infer Rest]
  ? First & MergedHandlers<Rest>
  : unknown;

const modules: readonly ServerModule[] = moduleList;
const mergedHandlers: MergedHandlers<typeof moduleList> = Object.assign(
  {},
  ...modules.map((module) => module.handlers),
);

/** Fails to compile when a route has no handler. */
export const handlers: Handlers<typeof routes> = mergedHandlers;
export const jobs = modules.flatMap((module) => module.jobs ?? []);
export const sweeps = [...modules.flatMap((module) => module.sweeps ?? []), deleteExpiredIdempotencyKeys];
export const ledgerChecks = modules.flatMap((module) => module.ledgerChecks ?? []);
