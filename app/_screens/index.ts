import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { CustomerTabParams, EmployeeTabParams, ManageTabParams } from '@/lib/navigation';
import { type AccountParams, accountScreens } from './account';
import { type BookingParams, bookingScreens } from './booking';
import { type CoursesParams, coursesScreens } from './courses';
import { type CustomersParams, customersScreens } from './customers';
import { type DashboardParams, dashboardScreens } from './dashboard';
import { type DeskParams, deskScreens } from './desk';
import { type FinanceParams, financeScreens } from './finance';
import { type HeadOfficeParams, headOfficeScreens } from './head-office';
import { type InboxParams, inboxScreens } from './inbox';
import { type InventoryParams, inventoryScreens } from './inventory';
import { type LeaveParams, leaveScreens } from './leave';
import { type NewsParams, newsScreens } from './news';
import { type PayrollParams, payrollScreens } from './payroll';
import { type PrivacyParams, privacyScreens } from './privacy';
import { type RotaParams, rotaScreens } from './rota';
import { type ShopParams, shopScreens } from './shop';
import { type SpreadsheetsParams, spreadsheetsScreens } from './spreadsheets';
import { type StaffParams, staffScreens } from './staff';
import { type StatementsParams, statementsScreens } from './statements';
import { type TillParams, tillScreens } from './till';
import { type WaitlistParams, waitlistScreens } from './waitlist';

declare global {
  namespace ReactNavigation {
    interface RootParamList
      extends
        AccountParams,
        BookingParams,
        CoursesParams,
        CustomersParams,
        DashboardParams,
        DeskParams,
        FinanceParams,
        HeadOfficeParams,
        InboxParams,
        InventoryParams,
        LeaveParams,
        NewsParams,
        PayrollParams,
        PrivacyParams,
        RotaParams,
        ShopParams,
        SpreadsheetsParams,
        StaffParams,
        StatementsParams,
        TillParams,
        WaitlistParams {
      CustomerTabs: NavigatorScreenParams<CustomerTabParams> | undefined;
      EmployeeTabs: NavigatorScreenParams<EmployeeTabParams> | undefined;
      ManageTabs: NavigatorScreenParams<ManageTabParams> | undefined;
      InvestorHome: undefined;
    }
  }
}

const screenTable = {
  ...accountScreens,
  ...bookingScreens,
  ...coursesScreens,
  ...customersScreens,
  ...dashboardScreens,
  ...deskScreens,
  ...financeScreens,
  ...headOfficeScreens,
  ...inboxScreens,
  ...inventoryScreens,
  ...leaveScreens,
  ...newsScreens,
  ...payrollScreens,
  ...privacyScreens,
  ...rotaScreens,
  ...shopScreens,
  ...spreadsheetsScreens,
  ...staffScreens,
  ...statementsScreens,
  ...tillScreens,
  ...waitlistScreens,
};

/** Every screen that opens above the tabs. `ScreenTable` has checked each component against its parameters. */
export const stackScreens = Object.entries(screenTable).map(([name, screen]) => ({
  ...screen,
  name,
  getComponent: screen.getComponent as () => ComponentType,
}));
