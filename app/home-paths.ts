/** The deep links of each role's top-level screens. */
export const HOME_PATHS = {
  CustomerTabs: {
    screens: { Home: 'home', Book: 'book', Shop: 'shop', Points: 'points', Profile: 'profile' },
  },
  EmployeeTabs: {
    path: 'work',
    screens: { News: 'news', Schedule: 'schedule', Leave: 'leave', Pay: 'pay', Profile: 'profile' },
  },
  ManageTabs: {
    path: 'manage',
    screens: {
      Dashboard: 'dashboard',
      Customers: 'customers',
      Staff: 'staff',
      Inventory: 'inventory',
      Finance: 'finance',
    },
  },
  InvestorHome: 'investor',
};
