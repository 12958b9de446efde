import { useSessionStore } from '@/stores/useSessionStore';
import { addSignOutListener } from './account-storage';
import type { AppAdapters } from './adapters';
import { setApiUrl } from './api/client';
import { deleteCachedFiles } from './files/cached-files';
import { initializeI18n } from './i18n';
import { connectQueriesToDevice } from './query/query-client';

/** Sets up the singletons that live outside React. */
export function initializeApp(adapters: AppAdapters): void {
  setApiUrl(adapters.apiUrl);
  initializeI18n();
  connectQueriesToDevice();
  addSignOutListener(
    () => void deleteCachedFiles().catch((error) => adapters.crashReporter.recordError(error)),
  );

  function reportRole(): void {
    const { session, activeRole } = useSessionStore.getState();
    adapters.crashReporter.setRole(session && activeRole);
  }
  reportRole();
  useSessionStore.subscribe(reportRole);
}
