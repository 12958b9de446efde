import { createMutationHook } from '@/lib/query/mutation-hook';
import { createPagedHook, createQueryHook } from '@/lib/query/query-hooks';

export const useNewsFeed = createPagedHook('listNews', { topics: ['news', 'profile'], isSavedOffline: true });
export const useManagedNews = createPagedHook('listManagedNews', { topics: ['news'] });
export const useNewsPost = createQueryHook('getNewsPost', { topics: ['news'] });
export const useNewsReaders = createPagedHook('listNewsReaders', { topics: ['news'] });
export const useCreateNewsPost = createMutationHook('createNewsPost', ['news']);
export const useUpdateNewsPost = createMutationHook('updateNewsPost', ['news']);
export const useWithdrawNewsPost = createMutationHook('withdrawNewsPost', ['news']);
export const useMarkNewsRead = createMutationHook('markNewsRead', ['news', 'notifications']);
