import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';

export const statementsErrors = {} as const satisfies ErrorTable;

export const statementsRoutes = {} satisfies RouteTable;
