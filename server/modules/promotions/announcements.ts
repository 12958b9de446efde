import type { Promotion } from '@/contract/routes/promotions';
import { isInQuietHours } from '@/contract/rules/quiet-hours';
import { formatDate } from '@/contract/rules/time';
import type { Transaction } from '@/server/db/database';
import { empty, sql } from '@/server/db/sql';
import type { Sweep } from '@/server/jobs/sweep';
import { type NotificationTexts, sendNotification } from '../notifications/send-notification';
import { getPromotion, matchOnOffer } from './promotions';

const BATCH_SIZE = 2000;

function describePromotion({ title, endDate, branchName }: Promotion): NotificationTexts {
  return {
    vi: { title, body: `Ưu đãi đến ${formatDate(endDate)} tại ${branchName ?? 'mọi chi nhánh'}.` },
    en: { title, body: `On offer until ${formatDate(endDate)} at ${branchName ?? 'every branch'}.` },
  };
}

/** Notifies the next batch of opted-in customers of one due promotion. Returns false when none is due. */
async function announceNextBatch(tx: Transaction): Promise<boolean> {
  const due = await tx.findRow<{ id: string; lastNotifiedUserId: string | null }>(sql`
    select id, last_notified_user_id from promotions promotion
    where announced_at is null and ${matchOnOffer(tx.now)}
    limit 1 for no key update skip locked`);
  if (!due) return false;

  const promotion = await getPromotion(tx, due.id);
  const { id, branchId } = promotion;
  const recipients = await tx.queryRows<{ userId: string }>(sql`
    select user_id from notification_settings
    where marketing_opted_in_at is not null
      ${due.lastNotifiedUserId ? sql`and user_id > ${due.lastNotifiedUserId}` : empty}
      ${branchId ? sql`and user_id in (select customer_id from branch_customers where branch_id = ${branchId})` : empty}
    order by user_id limit ${BATCH_SIZE}`);
  const userIds = recipients.map(({ userId }) => userId);
  sendNotification(tx, { userIds, kind: 'promotion', refId: id, texts: describePromotion(promotion) });

  const announcedAt = userIds.length < BATCH_SIZE ? tx.now : null;
  await tx.execute(sql`
    update promotions set last_notified_user_id = ${userIds.at(-1)}, announced_at = ${announcedAt} where id = ${id}`);
  return true;
}

/** Announces each promotion once, after it starts. A branch's promotion reaches only that branch's customers. */
export const announcePromotions: Sweep = async (database) => {
  // A promotion starts at midnight, when a notification would wake its reader.
  let isDue = !isInQuietHours(database.getReader().now);
  while (isDue) isDue = await database.runTransaction(announceNextBatch);
};
