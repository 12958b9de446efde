import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';

export const stockErrors = {} as const satisfies ErrorTable;

export const stockRoutes = {} satisfies RouteTable;
