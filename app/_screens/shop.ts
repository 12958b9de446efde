import type { ScreenTable } from '@/lib/navigation';

export interface ShopParams {
  Orders: undefined;
  Order: { id: string };
  Addresses: undefined;
  OrderQueue: undefined;
}

export const shopScreens: ScreenTable<ShopParams> = {};
