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
  Product: { component: ProductScreen, path: 'products/:id', access: ACCESS.signedIn },
  Cart: { component: CartScreen, path: 'cart', access: ACCESS.signedIn },
  Checkout: { component: CheckoutScreen, path: 'checkout', access: ACCESS.signedIn },
  Orders: { component: OrdersScreen, path: 'orders', access: ACCESS.signedIn },
  Order: { component: OrderScreen, path: 'orders/:id', access: ACCESS.signedIn },
  Addresses: { component: AddressesScreen, path: 'account/addresses', access: ACCESS.signedIn },
  OrderQueue: { component: OrderQueueScreen, path: 'order-queue', access: ACCESS.desk },
};
