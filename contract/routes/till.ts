import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';

export const tillErrors = {} as const satisfies ErrorTable;

export const tillRoutes = {} satisfies RouteTable;
