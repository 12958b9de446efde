import { ACCESS } from '@/contract/access';
import type { ScreenTable } from '@/lib/navigation';
import { AddressesScreen } from '../account/addresses';
import { CartScreen } from '../customer/cart';
import { CheckoutScreen } from '../customer/checkout';
import { OrderScreen } from '../customer/order';
import { OrdersScreen } from '../customer/orders';
import { ProductScreen } from '../customer/product';
import { OrderQueueScreen } from '../manage/order-queue';

export interface ShopParams {
  Product: { id: string };
  Cart: undefined;
  Checkout: undefined;
  Orders: undefined;
  Order: { id: string };
  Addresses: undefined;
  OrderQueue: undefined;
}

export const shopScreens: ScreenTable<ShopParams> = {
  Product: { getComponent: () => ProductScreen, path: 'products/:id', access: ACCESS.signedIn },
  Cart: { getComponent: () => CartScreen, path: 'cart', access: ACCESS.signedIn },
  Checkout: { getComponent: () => CheckoutScreen, path: 'checkout', access: ACCESS.signedIn },
  Orders: { getComponent: () => OrdersScreen, path: 'orders', access: ACCESS.signedIn },
  Order: { getComponent: () => OrderScreen, path: 'orders/:id', access: ACCESS.signedIn },
  Addresses: { getComponent: () => AddressesScreen, path: 'account/addresses', access: ACCESS.signedIn },
  OrderQueue: { getComponent: () => OrderQueueScreen, path: 'order-queue', access: ACCESS.desk },
};
