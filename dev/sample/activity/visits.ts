import type { RouteInput, RouteOutput } from '@/contract/routes';
import type { Appointment } from '@/contract/routes/appointments';
import type { TenderMethod } from '@/contract/rules/till';
import { addMinutes } from '@/contract/rules/time';
import type { SampleBranch } from '../chain';
import type { SampleUser } from '../sample-api';
import type { Timeline } from '../timeline';

type VisitRequest = Omit<RouteInput<'createAppointment'>, 'branchId' | 'startAt'> & { date: string };
type Purchase = Omit<RouteInput<'quoteBill'>, 'branchId'>;

/** Books the first free slot of the date in the app, and confirms it at the desk. */
export async function bookVisit(
  customer: SampleUser,
  branch: SampleBranch,
  { date, ...request }: VisitRequest,
): Promise<Appointment> {
  const branchId = branch.id;
  const therapistId = request.therapistId ?? undefined;
  const [slot] = (
    await customer.call('listSlots', { branchId, serviceId: request.serviceId, therapistId, date })
  ).items;
  if (!slot) throw new Error(`no free slot at ${branch.details.name} on ${date}`);
  const { id } = await customer.call('createAppointment', { ...request, branchId, startAt: slot.startAt });
  return branch.receptionist.call('setAppointmentStatus', { id, status: 'confirmed' });
}

export function scheduleService(
  timeline: Timeline,
  { receptionist }: SampleBranch,
  appointment: Appointment,
): void {
  const { id, startAt, endAt } = appointment;
  timeline.scheduleAt(addMinutes(startAt, -10), () => receptionist.call('checkInAppointment', { id }));
  timeline.scheduleAt(startAt, () => receptionist.call('setAppointmentStatus', { id, status: 'in_service' }));
  timeline.scheduleAt(endAt, () => receptionist.call('setAppointmentStatus', { id, status: 'completed' }));
}

export async function payBill(
  { id: branchId, receptionist }: SampleBranch,
  method: TenderMethod,
  purchase: Purchase,
): Promise<RouteOutput<'createBill'>> {
  const { totalVnd } = await receptionist.call('quoteBill', { ...purchase, branchId });
  return receptionist.call('createBill', {
    ...purchase,
    branchId,
    payments: [{ method, amountVnd: totalVnd }],
  });
}
