import { callApi } from '@/lib/api/client';
import { createMutationHook } from '@/lib/query/mutation-hook';
import { useSessionStore } from '@/stores/useSessionStore';

export const useRequestCode = createMutationHook('requestCode', []);
export const useVerifyCode = createMutationHook('verifyCode', []);

/** Signs out on the device at once. If the server cannot be told, the discarded token ends when it goes idle. */
export function signOut(): void {
  const { session, endSession } = useSessionStore.getState();
  endSession();
  callApi('signOut', {}, { headers: { Authorization: `Bearer ${session?.token}` } }).catch(() => {});
}
