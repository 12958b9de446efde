import type { z } from 'zod';
import { commonErrors } from '../problem';
import { absencesErrors, absencesRoutes } from './absences';
import { accountDeletionErrors, accountDeletionRoutes } from './account-deletion';
import { addressesErrors, addressesRoutes } from './addresses';
import { appointmentsErrors, appointmentsRoutes } from './appointments';
import { auditRoutes } from './audit';
import { authErrors, authRoutes } from './auth';
import { catalogRoutes } from './catalog';
import { coursesErrors, coursesRoutes } from './courses';
import { customersErrors, customersRoutes } from './customers';
import { dashboardRoutes } from './dashboard';
import { deskErrors, deskRoutes } from './desk';
import { employeesErrors, employeesRoutes } from './employees';
import { exportsErrors, exportsRoutes } from './exports';
import { financeErrors, financeRoutes } from './finance';
import { healthRoutes } from './health';
import { importsErrors, importsRoutes } from './imports';
import { leaveErrors, leaveRoutes } from './leave';
import { liveRoutes } from './live';
import { mediaErrors, mediaRoutes } from './media';
import { newsErrors, newsRoutes } from './news';
import { notificationsErrors, notificationsRoutes } from './notifications';
import { ordersErrors, ordersRoutes } from './orders';
import { payrollErrors, payrollRoutes } from './payroll';
import { pointsErrors, pointsRoutes } from './points';
import { profileRoutes } from './profile';
import { promotionsRoutes } from './promotions';
import { rolesErrors, rolesRoutes } from './roles';
import { rotaErrors, rotaRoutes } from './rota';
import { slotsRoutes } from './slots';
import { statementsErrors, statementsRoutes } from './statements';
import { stockErrors, stockRoutes } from './stock';
import { tillErrors, tillRoutes } from './till';
import { waitlistErrors, waitlistRoutes } from './waitlist';

/** The one route table. The server, the app's client, the OpenAPI document and the access test come from it. */
export const routes = {
  ...slotsRoutes,
  ...appointmentsRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...profileRoutes,
  ...rolesRoutes,
  ...employeesRoutes,
  ...catalogRoutes,
  ...pointsRoutes,
  ...liveRoutes,
  ...absencesRoutes,
  ...notificationsRoutes,
  ...financeRoutes,
  ...auditRoutes,
  ...promotionsRoutes,
  ...mediaRoutes,
  ...newsRoutes,
  ...ordersRoutes,
  ...addressesRoutes,
  ...stockRoutes,
  ...leaveRoutes,
  ...rotaRoutes,
  ...payrollRoutes,
  ...customersRoutes,
  ...dashboardRoutes,
  ...deskRoutes,
  ...tillRoutes,
  ...coursesRoutes,
  ...waitlistRoutes,
  ...statementsRoutes,
  ...importsRoutes,
  ...exportsRoutes,
  ...accountDeletionRoutes,
};

export const ERROR_STATUSES = {
  ...commonErrors,
  ...appointmentsErrors,
  ...authErrors,
  ...rolesErrors,
  ...employeesErrors,
  ...pointsErrors,
  ...absencesErrors,
  ...notificationsErrors,
  ...financeErrors,
  ...mediaErrors,
  ...newsErrors,
  ...ordersErrors,
  ...addressesErrors,
  ...stockErrors,
  ...leaveErrors,
  ...rotaErrors,
  ...payrollErrors,
  ...customersErrors,
  ...deskErrors,
  ...tillErrors,
  ...coursesErrors,
  ...waitlistErrors,
  ...statementsErrors,
  ...importsErrors,
  ...exportsErrors,
  ...accountDeletionErrors,
};

export type ErrorCode = keyof typeof ERROR_STATUSES;

type Routes = typeof routes;
export type RouteName = keyof Routes;
/** What a client sends. */
export type RouteInput<Name extends RouteName> = z.input<Routes[Name]['input']>;
/** What a handler receives. */
export type ParsedInput<Name extends RouteName> = z.output<Routes[Name]['input']>;
export type RouteOutput<Name extends RouteName> = z.output<Routes[Name]['output']>;
