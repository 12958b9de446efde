import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';

export const promotionsErrors = {} as const satisfies ErrorTable;

export const promotionsRoutes = {} satisfies RouteTable;
