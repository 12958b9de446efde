import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';

export const accountDeletionErrors = {} as const satisfies ErrorTable;

export const accountDeletionRoutes = {} satisfies RouteTable;
