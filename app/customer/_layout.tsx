import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Gem from 'lucide-react-native/icons/gem';
import House from 'lucide-react-native/icons/house';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { CustomerOfflinePreload } from '@/components/shell/OfflinePreload';
import { RoleTabs } from '@/components/shell/RoleTabs';
import { Deferred } from '@/components/ui/deferred';
import type { TabDefinition } from '@/lib/navigation';
import { ProfileScreen } from '../account/profile';
import { BookScreen } from './book';
import { HomeScreen } from './home';
import { PointsScreen } from './points';
import { ShopScreen } from './shop';

export const CUSTOMER_TABS: TabDefinition[] = [
  { name: 'Home', icon: House, getComponent: () => HomeScreen },
  { name: 'Book', icon: CalendarPlus, getComponent: () => BookScreen },
  { name: 'Shop', icon: ShoppingBag, getComponent: () => ShopScreen },
  { name: 'Points', icon: Gem, getComponent: () => PointsScreen },
  { name: 'Profile', icon: User, getComponent: () => ProfileScreen },
];

export function CustomerTabs(): ReactElement {
  return (
    <>
      <RoleTabs tabs={CUSTOMER_TABS} />
      <Deferred>
        <CustomerOfflinePreload />
      </Deferred>
    </>
  );
}
