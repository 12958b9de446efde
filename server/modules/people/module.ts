import type { ServerModule } from '@/server/module';
import { authHandlers } from './auth-handlers';
import { employeeHandlers } from './employee-handlers';
import { profileHandlers } from './profile-handlers';
import { roleHandlers } from './role-handlers';
import { deleteIdleSessions } from './sessions';
import { deleteOldCodes } from './sign-in-codes';

export const peopleModule = {
  handlers: { ...authHandlers, ...profileHandlers, ...roleHandlers, ...employeeHandlers },
  sweeps: [deleteOldCodes, deleteIdleSessions],
} satisfies ServerModule;
