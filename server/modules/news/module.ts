import type { NewsPost, NewsPostDetail, NewsReader, newsRoutes } from '@/contract/routes/news';
import { queryPage } from '@/server/db/pagination';
import { matchOptional, sql } from '@/server/db/sql';
import type { Handlers } from '@/server/http/handler';
import type { ServerModule } from '@/server/module';
import { editPost, getManagedPost, markPostRead, publishPost, withdrawPost } from './posts';
import { getPost, matchManaged, selectFeed, selectPostDetails, selectReaders } from './queries';

const LATEST_FIRST = { sortBy: 'publishedAt', order: 'desc' } as const;

const handlers: Handlers<typeof newsRoutes> = {
  listNews: ({ db, scope, input }) =>
    queryPage<NewsPost>(db, selectFeed(scope), { ...input, ...LATEST_FIRST }),
  listManagedNews: ({ db, scope, input }) =>
    queryPage<NewsPostDetail>(db, selectPostDetails(scope, matchManaged(scope)), {
      ...input,
      ...LATEST_FIRST,
    }),
  getNewsPost: ({ db, scope, input }) => getPost(db, scope, input.id),
  createNewsPost: ({ tx, scope, input }) => publishPost(tx, scope, input),
  updateNewsPost: ({ tx, scope, input }) => editPost(tx, scope, input),
  withdrawNewsPost: ({ tx, scope, input }) => withdrawPost(tx, scope, input.id),
  markNewsRead: ({ tx, scope, input }) => markPostRead(tx, scope, input.id),

  async listNewsReaders({ db, scope, input }) {
    await getManagedPost(db, scope, input.id);
    const query = sql`${selectReaders(scope, input.id)} and ${matchOptional(sql`(r.read_at is not null)`, input.hasRead)}`;
    return queryPage<NewsReader>(db, query, { ...input, sortBy: 'name', order: 'asc' });
  },
};

export const newsModule = { handlers } satisfies ServerModule;
