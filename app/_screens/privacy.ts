import { ACCESS } from '@/contract/access';
import type { ScreenTable } from '@/lib/navigation';
import { DeleteAccountScreen } from '../account/delete-account';
import { PrivacyScreen } from '../account/privacy';

export interface PrivacyParams {
  Privacy: undefined;
  DeleteAccount: undefined;
}

export const privacyScreens: ScreenTable<PrivacyParams> = {
  Privacy: { getComponent: () => PrivacyScreen, path: 'account/privacy', access: ACCESS.signedIn },
  DeleteAccount: { getComponent: () => DeleteAccountScreen, path: 'account/delete', access: ACCESS.signedIn },
};
