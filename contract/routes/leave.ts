import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';

export const leaveErrors = {} as const satisfies ErrorTable;

export const leaveRoutes = {} satisfies RouteTable;
