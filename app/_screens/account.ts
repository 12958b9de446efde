import { ACCESS } from '@/contract/access';
import type { ScreenTable } from '@/lib/navigation';
import { EditProfileScreen } from '../account/edit-profile';
import { ProfileScreen } from '../account/profile';

export interface AccountParams {
  Account: undefined;
  EditProfile: undefined;
}

export const accountScreens: ScreenTable<AccountParams> = {
  Account: { getComponent: () => ProfileScreen, path: 'account', access: ACCESS.signedIn },
  EditProfile: { getComponent: () => EditProfileScreen, path: 'account/edit', access: ACCESS.signedIn },
};
