import { beforeEach, describe, expect, test } from 'vitest';
import { createStaffedBranch } from '@/test/support/branch';
import { listInbox } from '@/test/support/notifications';
import { setUpServer } from '@/test/support/suite-server';
import { START_TIME } from '@/test/support/test-server';

const CONTENT = { title: 'Họp đầu tuần', body: 'Thứ Hai lúc 8:30.' };

const server = setUpServer();
let spa, id;

beforeEach(async () => {
  spa = await createStaffedBranch(server);
  ({ id } = await spa.partner.call('createNewsPost', { ...CONTENT, branchId: spa.branchId }));
});

async function findInFeed(user, postId = id) {
  return (await user.call('listNews')).items.find((post) => post.id === postId);
}

describe('publishing', () => {
  test("a branch post is unread in its staff's feed", async () => {
    expect(await findInFeed(spa.therapist)).toMatchObject({
      ...CONTENT,
      authorName: 'Trần Minh Anh',
      readAt: null,
    });
  });

  test('the staff are notified', async () => {
    expect(await listInbox(spa.therapist)).toMatchObject([{ kind: 'news', refId: id, body: CONTENT.title }]);
  });

  test.each(['partner', 'investor', 'customer'])(
    "the %s is not notified of the partner's post",
    async (person) => {
      expect(await listInbox(spa[person])).toEqual([]);
    },
  );

  test("an admin's post without a branch reaches every branch", async () => {
    const otherSpa = await createStaffedBranch(server);
    const post = await spa.admin.call('createNewsPost', CONTENT);
    expect(await findInFeed(otherSpa.therapist, post.id)).toMatchObject({ branchId: null });
    expect(await listInbox(otherSpa.partner)).toMatchObject([{ refId: post.id }]);
  });

  test('a partner cannot address the whole chain', async () => {
    expect((await spa.partner.send('createNewsPost', { ...CONTENT, branchId: null })).status).toBe(403);
  });

  test('a body over 20,000 characters is refused with the limit', async () => {
    const reply = await spa.admin.send('createNewsPost', { ...CONTENT, body: 'a'.repeat(20_001) });
    expect(reply.body.issues).toEqual([{ field: 'body', code: 'too_long', limit: 20_000 }]);
  });
});

describe('read marks', () => {
  test('reading again keeps the first time', async () => {
    await spa.therapist.call('markNewsRead', { id });
    await server.advanceMinutes(5);
    expect((await spa.therapist.call('markNewsRead', { id })).readAt).toBe(START_TIME.toISOString());
  });

  test("a colleague's read mark leaves the post unread", async () => {
    await spa.receptionist.call('markNewsRead', { id });
    expect((await findInFeed(spa.therapist)).readAt).toBeNull();
  });

  test('reading a post marks its notification as read', async () => {
    await spa.therapist.call('markNewsRead', { id });
    expect(await spa.therapist.call('getUnreadCount')).toEqual({ unreadCount: 0 });
  });

  test('the author sees how many have read it', async () => {
    await spa.therapist.call('markNewsRead', { id });
    expect((await spa.partner.call('listManagedNews')).items).toMatchObject([
      { readership: { readCount: 1, audienceCount: 3 } },
    ]);
  });

  test.each([
    [true, ['Lê Bảo Trâm']],
    [false, ['Phan Hồng Ngọc', 'Vũ Thanh Lan']],
  ])('the author lists the audience with hasRead=%s', async (hasRead, expectedNames) => {
    await spa.therapist.call('markNewsRead', { id });
    const { items } = await spa.partner.call('listNewsReaders', { id, hasRead });
    expect(items.map((reader) => reader.name)).toEqual(expectedNames);
  });

  test('a reader with two roles counts once', async () => {
    await spa.admin.call('createRoleAssignment', {
      phone: spa.therapist.phone,
      role: 'partner',
      branchId: spa.branchId,
    });
    expect((await spa.partner.call('getNewsPost', { id })).readership.audienceCount).toBe(3);
  });

  test('an employee sees no readership', async () => {
    expect((await spa.therapist.call('getNewsPost', { id })).readership).toBeNull();
  });
});

describe('editing and withdrawing', () => {
  test('an edit changes only the given fields', async () => {
    await spa.partner.call('updateNewsPost', { id, body: 'Thứ Ba.' });
    expect(await findInFeed(spa.therapist)).toMatchObject({
      title: CONTENT.title,
      body: 'Thứ Ba.',
      editedAt: START_TIME.toISOString(),
    });
  });

  test('a new title updates the notification without sending another', async () => {
    await spa.partner.call('updateNewsPost', { id, title: 'Họp cuối tuần' });
    expect(await listInbox(spa.therapist)).toMatchObject([{ body: 'Họp cuối tuần' }]);
  });

  test.each(['updateNewsPost', 'withdrawNewsPost', 'listNewsReaders'])(
    '%s refuses a partner who is not the author',
    async (routeName) => {
      const post = await spa.admin.call('createNewsPost', { ...CONTENT, branchId: spa.branchId });
      expect((await spa.partner.send(routeName, { id: post.id })).status).toBe(403);
    },
  );

  test("an admin can withdraw a partner's post", async () => {
    expect((await spa.admin.call('withdrawNewsPost', { id })).withdrawnAt).toBe(START_TIME.toISOString());
  });

  describe('a withdrawn post', () => {
    beforeEach(async () => void (await spa.partner.call('withdrawNewsPost', { id })));

    test('is hidden from the staff', async () => {
      expect(await findInFeed(spa.therapist)).toBeUndefined();
      expect((await spa.therapist.send('getNewsPost', { id })).status).toBe(404);
    });

    test('leaves no notification', async () => {
      expect(await listInbox(spa.therapist)).toEqual([]);
    });

    test("stays in its author's list", async () => {
      expect((await spa.partner.call('listManagedNews')).items).toMatchObject([{ id }]);
    });

    test('cannot be edited', async () => {
      expect((await spa.partner.send('updateNewsPost', { id, title: 'Họp' })).body.code).toBe(
        'news_withdrawn',
      );
    });
  });
});
