import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { Actor, Role } from '@/contract/access';

/** Every stack screen's parameters by name. `app/_screens/index.ts` fills the global list. */
export type StackParams = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** An area's screens. `path` is the deep link; a screen exists only for users whom `access` admits. */
export type ScreenTable<Params> = {
  [Name in keyof Params & keyof StackParams]: {
    /** A function, so that the screen's module is not evaluated until it opens. */
    getComponent(): ComponentType<ScreenProps<Name>>;
    path: string;
    access: readonly Actor[];
  };
};

export type CustomerTabParams = {
  Home: undefined;
  Book: { branchId?: string; serviceId?: string } | undefined;
  Shop: undefined;
  Points: undefined;
  Profile: undefined;
};
export type EmployeeTabParams = Record<'News' | 'Schedule' | 'Leave' | 'Pay' | 'Profile', undefined>;
export type ManageTabParams = {
  Dashboard: undefined;
  Customers: undefined;
  Staff: { section?: 'people' | 'leave' | 'payroll' } | undefined;
  Inventory: { filter?: 'all' | 'low' } | undefined;
  Finance: { section?: 'months' | 'entries' | 'statements' } | undefined;
};

export interface TabDefinition {
  name: keyof (CustomerTabParams & EmployeeTabParams & ManageTabParams);
  icon: LucideIcon;
  getComponent(): ComponentType;
}

export const HOME_SCREENS = {
  customer: 'CustomerTabs',
  employee: 'EmployeeTabs',
  partner: 'ManageTabs',
  admin: 'ManageTabs',
  investor: 'InvestorHome',
} as const satisfies Record<Role, keyof StackParams>;

const ROLE_PRECEDENCE: readonly Role[] = ['admin', 'partner', 'employee', 'investor', 'customer'];

/** The user's roles that have a home of their own, the one to open after sign-in first. */
export function listHomeRoles(assignments: readonly { role: Role }[]): Role[] {
  const roles = ROLE_PRECEDENCE.filter((role) => assignments.some((assignment) => assignment.role === role));
  return roles.includes('admin') ? roles.filter((role) => role !== 'partner') : roles;
}
