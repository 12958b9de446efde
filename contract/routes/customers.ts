import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';

export const customersErrors = {} as const satisfies ErrorTable;

export const customersRoutes = {} satisfies RouteTable;
