import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Newspaper from 'lucide-react-native/icons/newspaper';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { EmployeeOfflinePreload } from '@/components/shell/OfflinePreload';
import { RoleTabs } from '@/components/shell/RoleTabs';
import type { TabDefinition } from '@/lib/navigation';
import { ProfileScreen } from '../account/profile';
import { LeaveScreen } from './leave';
import { NewsScreen } from './news';
import { PayScreen } from './pay';
import { ScheduleScreen } from './schedule';

export const EMPLOYEE_TABS: TabDefinition[] = [
  { name: 'News', icon: Newspaper, getComponent: () => NewsScreen },
  { name: 'Schedule', icon: CalendarDays, getComponent: () => ScheduleScreen },
  { name: 'Leave', icon: TreePalm, getComponent: () => LeaveScreen },
  { name: 'Pay', icon: Wallet, getComponent: () => PayScreen },
  { name: 'Profile', icon: User, getComponent: () => ProfileScreen },
];

export function EmployeeTabs(): ReactElement {
  return (
    <>
      <RoleTabs tabs={EMPLOYEE_TABS} />
      <EmployeeOfflinePreload />
    </>
  );
}
