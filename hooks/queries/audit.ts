import { createPagedHook } from '@/lib/query/query-hooks';

export const useAuditEntries = createPagedHook('listAuditEntries', { topics: ['audit'] });
