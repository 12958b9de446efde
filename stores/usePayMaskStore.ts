import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { accountStorage, addSignOutListener } from '@/lib/account-storage';

interface PayMaskState {
  /** Hides the amounts of payslips from people nearby. */
  isMasked: boolean;
}

export const usePayMaskStore = create<PayMaskState>()(
  persist((): PayMaskState => ({ isMasked: false }), {
    name: 'pay-mask',
    storage: createJSONStorage(() => accountStorage),
  }),
);

export function togglePayMask(): void {
  usePayMaskStore.setState(({ isMasked }) => ({ isMasked: !isMasked }));
}

addSignOutListener(() => usePayMaskStore.setState(usePayMaskStore.getInitialState()));
