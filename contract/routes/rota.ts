import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';

export const rotaErrors = {} as const satisfies ErrorTable;

export const rotaRoutes = {} satisfies RouteTable;
