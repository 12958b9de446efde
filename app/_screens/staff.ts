import { ACCESS } from '@/contract/access';
import type { ScreenTable } from '@/lib/navigation';
import { EditEmployeeScreen } from '../manage/edit-employee';
import { EmployeeScreen } from '../manage/employee';
import { NewEmployeeScreen, RehireEmployeeScreen } from '../manage/new-employee';

export interface StaffParams {
  NewEmployee: undefined;
  Employee: { id: string };
  EditEmployee: { id: string };
  RehireEmployee: { id: string };
}

export const staffScreens: ScreenTable<StaffParams> = {
  NewEmployee: { getComponent: () => NewEmployeeScreen, path: 'employees/new', access: ACCESS.manager },
  Employee: { getComponent: () => EmployeeScreen, path: 'employees/:id', access: ACCESS.manager },
  EditEmployee: {
    getComponent: () => EditEmployeeScreen,
    path: 'employees/:id/edit',
    access: ACCESS.manager,
  },
  RehireEmployee: {
    getComponent: () => RehireEmployeeScreen,
    path: 'employees/:id/rehire',
    access: ACCESS.manager,
  },
};
