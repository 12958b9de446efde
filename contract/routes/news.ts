import { z } from 'zod';
import { ACCESS } from '../access';
import { LIMITS } from '../limits';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import {
  createPageSchema,
  createTextSchema,
  idInputSchema,
  idSchema,
  imageUrlSchema,
  instantSchema,
  nameSchema,
  pageInputSchema,
  queryBooleanSchema,
} from '../schemas';

const contentSchema = z.object({
  title: nameSchema,
  body: createTextSchema(LIMITS.newsBodyLength).min(1),
  imageUrl: imageUrlSchema.nullish(),
});

const newsPostSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  imageUrl: z.string().nullable(),
  /** Null for the whole chain. */
  branchId: idSchema.nullable(),
  branchName: z.string().nullable(),
  authorId: idSchema,
  authorName: z.string(),
  publishedAt: instantSchema,
  editedAt: instantSchema.nullable(),
  withdrawnAt: instantSchema.nullable(),
  /** When the caller read the post. */
  readAt: instantSchema.nullable(),
});
export type NewsPost = z.output<typeof newsPostSchema>;

const readershipSchema = z.object({ readCount: z.int(), audienceCount: z.int() });
export type Readership = z.output<typeof readershipSchema>;

/** `readership` is null unless the caller manages the post, as its author or an admin. */
const newsPostDetailSchema = newsPostSchema.extend({ readership: readershipSchema.nullable() });
export type NewsPostDetail = z.output<typeof newsPostDetailSchema>;

const newsReaderSchema = z.object({
  id: idSchema,
  name: z.string(),
  avatarUrl: z.string().nullable(),
  branchName: z.string().nullable(),
  readAt: instantSchema.nullable(),
});
export type NewsReader = z.output<typeof newsReaderSchema>;

export const newsErrors = { news_withdrawn: 409 } as const satisfies ErrorTable;

export const newsRoutes = {
  listNews: {
    method: 'GET',
    path: '/news',
    summary: "List the posts for the caller's branches and for the whole chain, latest first",
    access: ACCESS.staff,
    input: pageInputSchema,
    output: createPageSchema(newsPostSchema),
  },
  listManagedNews: {
    method: 'GET',
    path: '/me/news',
    summary: 'List the posts that the caller manages, withdrawn ones included, latest first',
    access: ACCESS.manager,
    input: pageInputSchema,
    output: createPageSchema(newsPostDetailSchema),
  },
  getNewsPost: {
    method: 'GET',
    path: '/news/:id',
    summary: 'Read one post',
    access: ACCESS.staff,
    input: idInputSchema,
    output: newsPostDetailSchema,
  },
  createNewsPost: {
    method: 'POST',
    path: '/news',
    summary: 'Publish a post to one branch or, as an admin and without `branchId`, to the whole chain',
    access: ACCESS.manager,
    status: 201,
    input: contentSchema.extend({ branchId: idSchema.nullish() }),
    output: newsPostDetailSchema,
  },
  updateNewsPost: {
    method: 'PATCH',
    path: '/news/:id',
    summary: 'Edit a post. Its audience and read marks stay',
    access: ACCESS.manager,
    input: contentSchema.partial().extend(idInputSchema.shape),
    output: newsPostDetailSchema,
  },
  withdrawNewsPost: {
    method: 'POST',
    path: '/news/:id/withdraw',
    summary: 'Remove a post from every feed and inbox',
    access: ACCESS.manager,
    input: idInputSchema,
    output: newsPostDetailSchema,
  },
  markNewsRead: {
    method: 'POST',
    path: '/news/:id/read',
    summary: 'Mark a post and its notification as read by the caller',
    access: ACCESS.staff,
    input: idInputSchema,
    output: newsPostDetailSchema,
  },
  listNewsReaders: {
    method: 'GET',
    path: '/news/:id/readers',
    summary: "List a post's audience by name, with when each person read it",
    access: ACCESS.manager,
    input: pageInputSchema.extend({ id: idSchema, hasRead: queryBooleanSchema.optional() }),
    output: createPageSchema(newsReaderSchema),
  },
} satisfies RouteTable;
