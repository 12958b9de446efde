import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { accountStorage, addSignOutListener } from '@/lib/account-storage';

interface BranchState {
  /** The branch that staff screens show; null for all of the user's branches. */
  selectedBranchId: string | null;
  /** The branch whose slots or stock a customer has on screen, for live updates. */
  watchedBranchId: string | null;
}

export const useBranchStore = create<BranchState>()(
  persist((): BranchState => ({ selectedBranchId: null, watchedBranchId: null }), {
    name: 'branch',
    storage: createJSONStorage(() => accountStorage),
    partialize: ({ selectedBranchId }) => ({ selectedBranchId }),
  }),
);

export function selectBranch(selectedBranchId: string | null): void {
  useBranchStore.setState({ selectedBranchId });
}

addSignOutListener(() => useBranchStore.setState(useBranchStore.getInitialState()));
