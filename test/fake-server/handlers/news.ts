import { ApiError } from '@/contract/api-error';
import type { NewsPostDetail } from '@/contract/routes/news';
import type { Scope } from '@/server/http/scope';
import type { Handlers } from '../handler';
import { getRecord, insertRecord, toPage } from '../records';
import type { Store } from '../store';

type StoredPost = Store['newsPosts'][number];

function listVisiblePosts(store: Store, scope: Scope): StoredPost[] {
  return store.newsPosts.filter(({ branchId }) => branchId === null || scope.hasBranch(branchId));
}

function toReaderView(post: StoredPost, userId: string): NewsPostDetail {
  return { ...post, readAt: post.readAtByUserId[userId] ?? null, readership: null };
}

export const newsHandlers: Handlers = {
  createNewsPost({ store, scope, input: { title, body, imageUrl = null, branchId = null } }) {
    const isAudienceAllowed = branchId ? scope.hasBranch(branchId) : scope.isAdmin;
    if (!isAudienceAllowed) throw new ApiError('forbidden');
    const post = insertRecord(store.newsPosts, {
      title,
      body,
      imageUrl,
      branchId,
      branchName: branchId && getRecord(store.branches, branchId).name,
      authorId: scope.userId,
      authorName: getRecord(store.users, scope.userId).name,
      publishedAt: store.timestamp,
      editedAt: null,
      withdrawnAt: null,
      readAtByUserId: {},
    });
    return toReaderView(post, scope.userId);
  },

  getNewsPost: ({ store, scope, input }) =>
    toReaderView(getRecord(listVisiblePosts(store, scope), input.id), scope.userId),

  listNews({ store, scope, input }) {
    const posts = listVisiblePosts(store, scope).map((post) => toReaderView(post, scope.userId));
    return toPage(posts.toReversed(), input);
  },

  markNewsRead({ store, scope, input }) {
    const post = getRecord(listVisiblePosts(store, scope), input.id);
    post.readAtByUserId[scope.userId] ??= store.timestamp;
    return toReaderView(post, scope.userId);
  },
};
