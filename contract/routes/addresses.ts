import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';

export const addressesErrors = {} as const satisfies ErrorTable;

export const addressesRoutes = {} satisfies RouteTable;
