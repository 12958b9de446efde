import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';

export const coursesErrors = {} as const satisfies ErrorTable;

export const coursesRoutes = {} satisfies RouteTable;
