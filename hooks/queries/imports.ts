import { useMutation, type UseMutationResult, useQuery, useQueryClient } from '@tanstack/react-query';
import { ApiError } from '@/contract/api-error';
import type { ImportField, ImportKind } from '@/contract/import-columns';
import { LIMITS } from '@/contract/limits';
import type { ImportResult } from '@/contract/routes/imports';
import { callApi } from '@/lib/api/client';
import { type LocalFile, uploadFile } from '@/lib/api/upload-file';
import { invalidateTopics } from '@/lib/query/query-client';

const PREVIEW_LIMIT = 100;
const PROGRESS_INTERVAL_MS = 700;
const IMPORTED_TOPICS = ['customers', 'points', 'catalog', 'stock', 'employees', 'courses', 'audit'] as const;

export const IMPORT_ROUTES = {
  customers: 'importCustomers',
  products: 'importProducts',
  stock: 'importStock',
  employees: 'importEmployees',
  courses: 'importCourses',
} as const;

export interface ImportUpload {
  file: LocalFile & { size?: number };
  /** Each column's field, once the user has reassigned one. */
  fields?: (ImportField | null)[];
  commit?: boolean;
}

/** Previews a file, or imports it with `commit`. It needs no idempotency key, since a row never applies twice. */
export function useUploadImport(
  kind: ImportKind,
  branchId: string | undefined,
): UseMutationResult<ImportResult, Error, ImportUpload> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: [IMPORT_ROUTES[kind]],
    async mutationFn({ file, fields, commit }) {
      if ((file.size ?? 0) > LIMITS.importBytes)
        throw new ApiError('too_large', { limitBytes: LIMITS.importBytes });
      return uploadFile(
        IMPORT_ROUTES[kind],
        { branchId, commit, columns: fields?.join(','), limit: PREVIEW_LIMIT },
        file,
      );
    },
    onSuccess({ isCommitted }) {
      if (isCommitted) void invalidateTopics(queryClient, IMPORTED_TOPICS);
    },
  });
}

/** Polls the user's running import for as long as the component is mounted. */
export function useWrittenRowCount(): number {
  const queryClient = useQueryClient();
  const { data = 0 } = useQuery({
    queryKey: ['getMyImportProgress'],
    async queryFn({ queryKey, signal }) {
      const { writtenRowCount } = await callApi('getMyImportProgress', {}, { signal });
      // The server reports 0 again between the commit and its reply.
      return Math.max(writtenRowCount, queryClient.getQueryData<number>(queryKey) ?? 0);
    },
    refetchInterval: PROGRESS_INTERVAL_MS,
    gcTime: 0,
  });
  return data;
}
