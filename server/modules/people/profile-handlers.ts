import type { Profile, profileRoutes } from '@/contract/routes/profile';
import type { Db } from '@/server/db/database';
import type { Handlers } from '@/server/http/handler';
import { listUserRoles } from './roles';
import { getUser, updateUser } from './users';

async function getProfile(db: Db, userId: string): Promise<Profile> {
  const user = await getUser(db, userId);
  return { ...user, roles: await listUserRoles(db, user) };
}

export const profileHandlers: Handlers<typeof profileRoutes> = {
  getProfile: ({ db, scope }) => getProfile(db, scope.userId),

  async updateProfile({ tx, scope, input }) {
    await updateUser(tx, scope.userId, input);
    return getProfile(tx, scope.userId);
  },
};
