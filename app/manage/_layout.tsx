import ChartColumn from 'lucide-react-native/icons/chart-column';
import IdCard from 'lucide-react-native/icons/id-card';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Package from 'lucide-react-native/icons/package';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { RoleTabs } from '@/components/shell/RoleTabs';
import type { TabDefinition } from '@/lib/navigation';
import { CustomersScreen } from './customers';
import { DashboardScreen } from './dashboard';
import { FinanceScreen } from './finance';
import { InventoryScreen } from './inventory';
import { StaffScreen } from './staff';

export const MANAGE_TABS: TabDefinition[] = [
  { name: 'Dashboard', icon: LayoutDashboard, getComponent: () => DashboardScreen },
  { name: 'Customers', icon: Users, getComponent: () => CustomersScreen },
  { name: 'Staff', icon: IdCard, getComponent: () => StaffScreen },
  { name: 'Inventory', icon: Package, getComponent: () => InventoryScreen },
  { name: 'Finance', icon: ChartColumn, getComponent: () => FinanceScreen },
];

export function ManageTabs(): ReactElement {
  return <RoleTabs tabs={MANAGE_TABS} />;
}
