import { ApiError } from '@/contract/api-error';
import type { ParsedInput } from '@/contract/routes';
import type { NewsPostDetail } from '@/contract/routes/news';
import type { Db, Transaction } from '@/server/db/database';
import { sql, toAssignments, toInsertValues } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';
import {
  deleteNewsNotifications,
  markNewsNotificationRead,
  updateNewsNotifications,
} from '../notifications/news-notifications';
import { type NotificationTexts, sendNotification } from '../notifications/send-notification';
import { getPost, SELECT_AUDIENCE } from './queries';

function describePost(title: string): NotificationTexts {
  return { vi: { title: 'Tin nội bộ mới', body: title }, en: { title: 'Staff news', body: title } };
}

function markAudienceStale(tx: Transaction, branchId: string | null | undefined): void {
  tx.markStale(['news', 'notifications'], branchId ? { branchId } : { allBranches: true });
}

/** Refuses with `forbidden` when the caller may read the post but does not manage it. */
export async function getManagedPost(db: Db, scope: Scope, id: string): Promise<NewsPostDetail> {
  const post = await getPost(db, scope, id);
  if (!post.readership) throw new ApiError('forbidden');
  return post;
}

function insertReadMark(tx: Transaction, postId: string, userId: string): void {
  tx.send(
    sql`insert into news_reads ${toInsertValues({ postId, userId, readAt: tx.now })} on conflict do nothing`,
  );
}

export async function publishPost(
  tx: Transaction,
  scope: Scope,
  input: ParsedInput<'createNewsPost'>,
): Promise<NewsPostDetail> {
  if (input.branchId) scope.requireBranch(input.branchId);
  else if (!scope.isAdmin) throw new ApiError('forbidden');

  const { id } = await tx.queryRow<{ id: string }>(sql`
    insert into news_posts ${toInsertValues({ ...input, authorId: scope.userId, publishedAt: tx.now })} returning id`);
  insertReadMark(tx, id, scope.userId);

  const audience = await tx.queryRows<{ userId: string }>(sql`
    select audience.user_id from news_posts p cross join lateral (${SELECT_AUDIENCE}) audience where p.id = ${id}`);
  const userIds = audience.map((reader) => reader.userId);
  sendNotification(tx, { userIds, kind: 'news', refId: id, texts: describePost(input.title) });
  markAudienceStale(tx, input.branchId);
  return getPost(tx, scope, id);
}

export async function editPost(
  tx: Transaction,
  scope: Scope,
  { id, ...changes }: ParsedInput<'updateNewsPost'>,
): Promise<NewsPostDetail> {
  const post = await getManagedPost(tx, scope, id);
  const updatedCount = await tx.execute(sql`
    update news_posts set ${toAssignments({ ...changes, editedAt: tx.now })} where id = ${id} and withdrawn_at is null`);
  if (updatedCount === 0) throw new ApiError('news_withdrawn');
  if (changes.title) await updateNewsNotifications(tx, id, describePost(changes.title));
  markAudienceStale(tx, post.branchId);
  return getPost(tx, scope, id);
}

export async function withdrawPost(tx: Transaction, scope: Scope, id: string): Promise<NewsPostDetail> {
  const post = await getManagedPost(tx, scope, id);
  tx.send(sql`update news_posts set withdrawn_at = ${tx.now} where id = ${id} and withdrawn_at is null`);
  await deleteNewsNotifications(tx, id);
  markAudienceStale(tx, post.branchId);
  return getPost(tx, scope, id);
}

export async function markPostRead(tx: Transaction, scope: Scope, id: string): Promise<NewsPostDetail> {
  const post = await getPost(tx, scope, id);
  if (post.readAt) return post;
  insertReadMark(tx, id, scope.userId);
  await markNewsNotificationRead(tx, id, scope.userId);
  tx.markStale(['news', 'notifications'], { userIds: [scope.userId] });
  tx.markStale(['news'], { userIds: [post.authorId] });
  return getPost(tx, scope, id);
}
