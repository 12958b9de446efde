import { createMutationHook } from '@/lib/query/mutation-hook';
import { createFullListHook, createQueryHook } from '@/lib/query/query-hooks';

export const useSlotAlternatives = createQueryHook('getSlotAlternatives', {
  topics: ['slots'],
  staleTime: 0,
});
export const useMyWaitlist = createFullListHook('listMyWaitlist', {
  topics: ['waitlist', 'slots'],
  staleTime: 0,
});

export const useJoinWaitlist = createMutationHook('joinWaitlist', ['waitlist', 'slots']);
export const useLeaveWaitlist = createMutationHook('leaveWaitlist', ['waitlist']);
