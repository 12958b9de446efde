import { addMinutes, DAY_MINUTES } from '@/contract/rules/time';
import type { Database, Transaction } from '@/server/db/database';
import { sql, toInsertValues } from '@/server/db/sql';
import type { EncodedImage } from './encode-image';

const USAGE_CHECK_INTERVAL_MINUTES = 7 * DAY_MINUTES;

interface NewImage extends EncodedImage {
  ownerId: string;
  /** An image that can only be its owner's avatar is deleted once it is not. */
  isAvatarOnly?: boolean;
}

/** Stores the result of `encodeImage` and returns its URL under `publicUrl`. */
export async function storeImage(tx: Transaction, image: NewImage, publicUrl: string): Promise<string> {
  const { ownerId, contentType, bytes, isAvatarOnly } = image;
  const usageCheckAt = isAvatarOnly ? addMinutes(tx.now, DAY_MINUTES) : null;
  const { id } = await tx.queryRow<{ id: string }>(sql`
    insert into media ${toInsertValues({ ownerId, contentType, bytes, usageCheckAt, createdAt: tx.now })}
    returning id`);
  return `${publicUrl}/media/${id}`;
}

export async function deleteUnusedAvatars(database: Database): Promise<void> {
  await database.runTransaction(async (tx) => {
    await tx.execute(sql`
      delete from media m
      where m.usage_check_at <= ${tx.now}
        and not exists (select 1 from users u where u.id = m.owner_id and u.avatar_url like '%/' || m.id)`);
    await tx.execute(sql`
      update media set usage_check_at = ${addMinutes(tx.now, USAGE_CHECK_INTERVAL_MINUTES)}
      where usage_check_at <= ${tx.now}`);
  });
}

/** For account deletion. Uploads that the catalog or a news post shows belong to the chain and are kept. */
export async function eraseUserImages(tx: Transaction, userId: string): Promise<void> {
  await tx.execute(sql`
    delete from media m
    where m.owner_id = ${userId} and not exists (
      select 1
      from (
        select image_url from products
        union all select image_url from services
        union all select image_url from promotions
        union all select image_url from news_posts
      ) shown
      where shown.image_url like '%/' || m.id)`);
}
