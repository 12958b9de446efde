import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSessionStore } from '@/stores/useSessionStore';

const KEY_PREFIX = 'senlam.account.';

/** Storage for what belongs to the signed-in person. Sign-out wipes it, and it takes no write until the next sign-in. */
export const accountStorage = {
  getItem: (key: string): Promise<string | null> => AsyncStorage.getItem(KEY_PREFIX + key),
  removeItem: (key: string): Promise<void> => AsyncStorage.removeItem(KEY_PREFIX + key),
  async setItem(key: string, value: string): Promise<void> {
    if (useSessionStore.getState().session) await AsyncStorage.setItem(KEY_PREFIX + key, value);
  },
};

/** A store that holds one person's state registers its reset here. */
export function addSignOutListener(listener: () => void): void {
  useSessionStore.subscribe((state, previousState) => {
    if (previousState.session && !state.session) listener();
  });
}

async function clearAccountStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}

addSignOutListener(() => void clearAccountStorage());
