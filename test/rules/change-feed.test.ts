import { beforeEach, expect, test } from 'vitest';
import { TOPICS } from '@/contract/topics';
import { ChangeFeed } from '@/server/modules/live/change-feed';

let feed;
beforeEach(() => {
  feed = new ChangeFeed();
  feed.reset({ id: 'first', changes: [] });
  feed.append({
    id: 'second',
    changes: [{ topics: ['appointments', 'slots'], userIds: ['customer'], branchId: 'A' }],
  });
});

test.each([
  ['the named user', { userId: 'customer', branchIds: [] }, ['appointments', 'slots']],
  ["the branch's staff", { userId: 'other', branchIds: ['A'] }, ['appointments', 'slots']],
  ["another branch's staff", { userId: 'other', branchIds: ['B'] }, []],
  ['a customer who watches the branch', { userId: 'other', branchIds: [], watchedBranchId: 'A' }, ['slots']],
])('%s catches up on the topics that concern them', (_description, subscriber, topics) => {
  expect(feed.readSince('first', subscriber)).toEqual({ topics, cursor: 'second' });
});

test('every topic is stale after the listener reconnects', () => {
  feed.reset({ id: 'third', changes: [] });
  expect(feed.readSince('second', { userId: 'other', branchIds: [] }).topics).toEqual(TOPICS);
});
