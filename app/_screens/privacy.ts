import type { ScreenTable } from '@/lib/navigation';

export interface PrivacyParams {
  Privacy: undefined;
  DeleteAccount: undefined;
}

export const privacyScreens: ScreenTable<PrivacyParams> = {};
