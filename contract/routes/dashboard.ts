import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';

export const dashboardErrors = {} as const satisfies ErrorTable;

export const dashboardRoutes = {} satisfies RouteTable;
