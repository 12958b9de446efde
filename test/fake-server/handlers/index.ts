import type { Handlers } from '../handler';
import { appointmentHandlers } from './appointments';
import { catalogHandlers } from './catalog';
import { dashboardHandlers } from './dashboard';
import { emptyHandlers } from './empty';
import { financeHandlers } from './finance';
import { leaveHandlers } from './leave';
import { liveHandlers } from './live';
import { mediaHandlers } from './media';
import { newsHandlers } from './news';
import { notificationHandlers } from './notifications';
import { orderHandlers } from './orders';
import { payslipHandlers } from './payslips';
import { peopleHandlers } from './people';
import { pointHandlers } from './points';
import { signInHandlers } from './sign-in';
import { slotHandlers } from './slots';
import { stockHandlers } from './stock';

export const handlers: Handlers = {
  ...appointmentHandlers,
  ...catalogHandlers,
  ...dashboardHandlers,
  ...emptyHandlers,
  ...financeHandlers,
  ...leaveHandlers,
  ...liveHandlers,
  ...mediaHandlers,
  ...newsHandlers,
  ...notificationHandlers,
  ...orderHandlers,
  ...payslipHandlers,
  ...peopleHandlers,
  ...pointHandlers,
  ...signInHandlers,
  ...slotHandlers,
  ...stockHandlers,
};
