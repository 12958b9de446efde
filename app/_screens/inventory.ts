import { ACCESS } from '@/contract/access';
import type { ScreenTable } from '@/lib/navigation';
import { StockItemScreen } from '../manage/stock-item';
import { StocktakeScreen } from '../manage/stocktake';

export interface InventoryParams {
  StockItem: { branchId: string; productId: string };
  Stocktake: { branchId: string };
}

export const inventoryScreens: ScreenTable<InventoryParams> = {
  StockItem: {
    getComponent: () => StockItemScreen,
    path: 'stock/:branchId/:productId',
    access: ACCESS.manager,
  },
  Stocktake: { getComponent: () => StocktakeScreen, path: 'stocktake/:branchId', access: ACCESS.manager },
};
