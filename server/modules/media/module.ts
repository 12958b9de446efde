import { ACCESS } from '@/contract/access';
import { ApiError } from '@/contract/api-error';
import type { mediaRoutes } from '@/contract/routes/media';
import { DAY_MS, toEpochMs } from '@/contract/rules/time';
import type { Db } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import type { Scope } from '@/server/http/scope';
import type { ServerModule } from '@/server/module';
import { type EncodedImage, encodeImage } from './encode-image';
import { deleteUnusedAvatars, storeImage } from './images';

const AVATAR_UPLOADS_PER_DAY = 50;

function isManager(scope: Scope): boolean {
  const { branchIds } = scope.narrowTo(ACCESS.manager);
  return branchIds === 'all' || branchIds.length > 0;
}

async function checkAvatarUploadLimit(db: Db, userId: string): Promise<void> {
  const blockingUpload = await db.findRow<{ createdAt: string }>(sql`
    select created_at from media where owner_id = ${userId}
    order by created_at desc offset ${AVATAR_UPLOADS_PER_DAY - 1} limit 1`);
  if (!blockingUpload) return;
  const delayMs = toEpochMs(blockingUpload.createdAt) + DAY_MS - db.now.getTime();
  if (delayMs > 0) throw new ApiError('too_many_requests', { retryAfterSeconds: Math.ceil(delayMs / 1000) });
}

const handlers: Handlers<typeof mediaRoutes> = {
  uploadMedia: {
    async handleManually({ db, file, scope, runTransaction, services }) {
      const isAvatarOnly = !isManager(scope);
      if (isAvatarOnly) await checkAvatarUploadLimit(db, scope.userId);
      const image = { ...(await encodeImage(file.bytes)), ownerId: scope.userId, isAvatarOnly };
      return { url: await runTransaction((tx) => storeImage(tx, image, services.settings.PUBLIC_URL)) };
    },
  },

  async getMedia({ db, input }) {
    const image = await db.queryRow<EncodedImage>(
      sql`select bytes, content_type from media where id = ${input.id}`,
    );
    return { ...image, cacheControl: 'public, max-age=31536000, immutable' };
  },
};

export const mediaModule = { handlers, sweeps: [deleteUnusedAvatars] } satisfies ServerModule;
