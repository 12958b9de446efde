import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';

export const newsErrors = {} as const satisfies ErrorTable;

export const newsRoutes = {} satisfies RouteTable;
