import { combineAreas } from '../../translation';
import account from './account';
import booking from './booking';
import common from './common';
import courses from './courses';
import customers from './customers';
import dashboard from './dashboard';
import desk from './desk';
import finance from './finance';
import headOffice from './head-office';
import inbox from './inbox';
import inventory from './inventory';
import leave from './leave';
import news from './news';
import payroll from './payroll';
import points from './points';
import privacy from './privacy';
import rota from './rota';
import shop from './shop';
import spreadsheets from './spreadsheets';
import staff from './staff';
import statements from './statements';
import till from './till';
import waitlist from './waitlist';

export const en = combineAreas({
  account,
  booking,
  common,
  courses,
  customers,
  dashboard,
  desk,
  finance,
  headOffice,
  inbox,
  inventory,
  leave,
  news,
  payroll,
  points,
  privacy,
  rota,
  shop,
  spreadsheets,
  staff,
  statements,
  till,
  waitlist,
});
