import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { ApiError } from '@/contract/api-error';
import type { RouteInput, RouteName, RouteOutput } from '@/contract/routes';
import type { Topic } from '@/contract/topics';
import { callApi } from '@/lib/api/client';
import { invalidateTopics } from './query-client';

/** A hook for a write. `staleTopics` refetch after a success, and after a refusal, which often means stale data. */
export function createMutationHook<Name extends RouteName>(
  name: Name,
  staleTopics: readonly Topic[],
): () => UseMutationResult<RouteOutput<Name>, Error, RouteInput<Name>> {
  return function useRouteMutation() {
    const queryClient = useQueryClient();
    // The same input keeps its key until it succeeds, so a retry after a lost reply cannot duplicate.
    const idempotencyKeys = useRef(new Map<string, string>());

    return useMutation({
      mutationKey: [name],
      async mutationFn(input) {
        const serializedInput = JSON.stringify(input);
        const key = idempotencyKeys.current.get(serializedInput) ?? randomUUID();
        idempotencyKeys.current.set(serializedInput, key);
        const output = await callApi(name, input, { headers: { 'Idempotency-Key': key } });
        idempotencyKeys.current.clear();
        return output;
      },
      onSettled(_output, error) {
        if (!error || error instanceof ApiError) void invalidateTopics(queryClient, staleTopics);
      },
    });
  };
}
