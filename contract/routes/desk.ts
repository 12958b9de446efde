import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';

export const deskErrors = {} as const satisfies ErrorTable;

export const deskRoutes = {} satisfies RouteTable;
