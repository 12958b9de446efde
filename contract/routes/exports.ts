import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';

export const exportsErrors = {} as const satisfies ErrorTable;

export const exportsRoutes = {} satisfies RouteTable;
