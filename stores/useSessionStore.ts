import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import type { Role } from '@/contract/access';

interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  session: Session | null;
  /** The role whose tabs open at launch. */
  activeRole: Role;
  isRestored: boolean;
  startSession(session: Session, activeRole: Role): void;
  endSession(): void;
  setActiveRole(role: Role): void;
}

// A browser has no secure store.
const sessionStorage: StateStorage =
  Platform.OS === 'web'
    ? AsyncStorage
    : { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync };

export const useSessionStore = create<SessionState>()(
  persist(
    (set) => ({
      session: null,
      activeRole: 'customer',
      isRestored: false,
      startSession: (session, activeRole) => set({ session, activeRole }),
      endSession: () => set({ session: null, activeRole: 'customer' }),
      setActiveRole: (activeRole) => set({ activeRole }),
    }),
    {
      name: 'senlam.session',
      storage: createJSONStorage(() => sessionStorage),
      partialize: ({ session, activeRole }) => ({ session, activeRole }),
      onRehydrateStorage: () => (): void => void useSessionStore.setState({ isRestored: true }),
    },
  ),
);
