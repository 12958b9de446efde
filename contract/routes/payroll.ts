import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';

export const payrollErrors = {} as const satisfies ErrorTable;

export const payrollRoutes = {} satisfies RouteTable;
