import { ACCESS } from '@/contract/access';
import type { ScreenTable } from '@/lib/navigation';
import { CustomerScreen } from '../manage/customer';

export interface CustomersParams {
  Customer: { id: string };
}

export const customersScreens: ScreenTable<CustomersParams> = {
  Customer: { getComponent: () => CustomerScreen, path: 'customers/:id', access: ACCESS.desk },
};
