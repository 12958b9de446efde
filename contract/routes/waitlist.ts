import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';

export const waitlistErrors = {} as const satisfies ErrorTable;

export const waitlistRoutes = {} satisfies RouteTable;
