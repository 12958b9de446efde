import type { ScreenTable } from '@/lib/navigation';

export interface InventoryParams {
  StockItem: { branchId: string; productId: string };
}

export const inventoryScreens: ScreenTable<InventoryParams> = {};
