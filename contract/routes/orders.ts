import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';

export const ordersErrors = {} as const satisfies ErrorTable;

export const ordersRoutes = {} satisfies RouteTable;
