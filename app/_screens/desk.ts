import { ACCESS } from '@/contract/access';
import type { ScreenTable } from '@/lib/navigation';
import { FrontDeskScreen } from '../desk/front-desk';

export interface DeskParams {
  FrontDesk: undefined;
}

export const deskScreens: ScreenTable<DeskParams> = {
  FrontDesk: { getComponent: () => FrontDeskScreen, path: 'desk', access: ACCESS.desk },
};
