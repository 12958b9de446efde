import { ACCESS } from '@/contract/access';
import type { ScreenTable } from '@/lib/navigation';
import { ClosuresScreen } from '../manage/closures';
import { EditRotaScreen } from '../manage/edit-rota';
import { HandoversScreen } from '../manage/handovers';
import { NewClosureScreen } from '../manage/new-closure';
import { RotaScreen } from '../manage/rota';

export interface RotaParams {
  Rota: undefined;
  EditRota: { id: string };
  Closures: undefined;
  NewClosure: { branchId: string };
  Handovers: undefined;
}

export const rotaScreens: ScreenTable<RotaParams> = {
  Rota: { getComponent: () => RotaScreen, path: 'rota', access: ACCESS.desk },
  EditRota: { getComponent: () => EditRotaScreen, path: 'rota/:id', access: ACCESS.desk },
  Closures: { getComponent: () => ClosuresScreen, path: 'closures', access: ACCESS.manager },
  NewClosure: {
    getComponent: () => NewClosureScreen,
    path: 'closures/new/:branchId',
    access: ACCESS.manager,
  },
  Handovers: { getComponent: () => HandoversScreen, path: 'handovers', access: ACCESS.desk },
};
