import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';

export const importsErrors = {} as const satisfies ErrorTable;

export const importsRoutes = {} satisfies RouteTable;
