import { ACCESS } from '@/contract/access';
import type { NewsPostDetail } from '@/contract/routes/news';
import type { Db } from '@/server/db/database';
import { type Sql, sql } from '@/server/db/sql';
import type { Scope } from '@/server/http/scope';

/** The current employees and partners whom the post `p` addresses, without its author. The union lets a branch's post use an index. */
export const SELECT_AUDIENCE = sql`
  select distinct on (a.user_id) a.user_id, a.branch_id
  from (
    select * from role_assignments where p.branch_id is null
    union all select * from role_assignments where branch_id = p.branch_id or branch_id is null) a
  where a.role in ('employee', 'partner') and a.user_id <> p.author_id
  order by a.user_id, a.role, a.id`;

function matchFeed(scope: Scope): Sql {
  return sql`(p.withdrawn_at is null and (p.branch_id is null or ${scope.matchBranch(sql`p.branch_id`)}))`;
}

/** An admin manages every post; a partner their own, while they hold its branch. */
export function matchManaged(scope: Scope): Sql {
  if (scope.isAdmin) return sql`true`;
  return sql`(
    p.author_id = ${scope.userId} and p.branch_id is not null
    and ${scope.narrowTo(ACCESS.manager).matchBranch(sql`p.branch_id`)})`;
}

function selectPosts(scope: Scope): Sql {
  return sql`
    select p.*,
      (select name from branches where id = p.branch_id) as branch_name,
      (select name from users where id = p.author_id) as author_name,
      (select read_at from news_reads where post_id = p.id and user_id = ${scope.userId}) as read_at
    from news_posts p`;
}

export function selectFeed(scope: Scope): Sql {
  return sql`${selectPosts(scope)} where ${matchFeed(scope)}`;
}

export function selectPostDetails(scope: Scope, condition: Sql): Sql {
  return sql`
    select p.*,
      case when ${matchManaged(scope)} then (
        select json_build_object('readCount', count(r.read_at), 'audienceCount', count(*))
        from (${SELECT_AUDIENCE}) audience
        left join news_reads r on r.post_id = p.id and r.user_id = audience.user_id
      ) end as readership
    from (${selectPosts(scope)}) p
    where ${condition}`;
}

export function getPost(db: Db, scope: Scope, id: string): Promise<NewsPostDetail> {
  return db.queryRow(
    selectPostDetails(scope, sql`p.id = ${id} and (${matchFeed(scope)} or ${matchManaged(scope)})`),
  );
}

export function selectReaders(scope: Scope, postId: string): Sql {
  return sql`
    select u.id, u.name, u.avatar_url, b.name as branch_name, r.read_at
    from news_posts p
    cross join lateral (${SELECT_AUDIENCE}) audience
    join users u on u.id = audience.user_id
    left join branches b on b.id = audience.branch_id
    left join news_reads r on r.post_id = p.id and r.user_id = u.id
    where p.id = ${postId} and ${matchManaged(scope)}`;
}
