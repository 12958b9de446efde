import type { ScreenTable } from '@/lib/navigation';

export interface CustomersParams {
  Customer: { id: string };
}

export const customersScreens: ScreenTable<CustomersParams> = {};
