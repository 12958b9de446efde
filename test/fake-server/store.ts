import type { Appointment, AppointmentEvent } from '@/contract/routes/appointments';
import type { Branch, Product, Service } from '@/contract/routes/catalog';
import type { Employee } from '@/contract/routes/employees';
import type { FinanceEntry } from '@/contract/routes/finance';
import type { LeaveRequest } from '@/contract/routes/leave';
import type { NewsPost } from '@/contract/routes/news';
import type { Notification } from '@/contract/routes/notifications';
import type { Order, OrderEvent } from '@/contract/routes/orders';
import type { Payslip } from '@/contract/routes/payroll';
import type { PointEntry } from '@/contract/routes/points';
import type { Profile } from '@/contract/routes/profile';
import type { StockMove } from '@/contract/routes/stock';
import type { BinaryOutput } from '@/contract/schemas';

/** Records are kept in the shape of the routes' output, in order of creation. */
export class Store {
  appointments: (Appointment & { history: AppointmentEvent[] })[] = [];
  branches: Branch[] = [];
  employees: Employee[] = [];
  financeEntries: FinanceEntry[] = [];
  images: (BinaryOutput & { id: string })[] = [];
  leaveRequests: LeaveRequest[] = [];
  newsPosts: (Omit<NewsPost, 'readAt'> & { readAtByUserId: Record<string, string> })[] = [];
  notifications: Notification[] = [];
  orders: (Order & { timeline: OrderEvent[] })[] = [];
  payslips: Payslip[] = [];
  pointEntries: PointEntry[] = [];
  products: Product[] = [];
  services: Service[] = [];
  stockMoves: StockMove[] = [];
  users: Profile[] = [];
  signInCodesByPhone = new Map<string, { code: string; expiresAt: Date; attemptsLeft: number }>();
  userIdsByToken = new Map<string, string>();

  constructor(public now: Date) {}

  get timestamp(): string {
    return this.now.toISOString();
  }
}
