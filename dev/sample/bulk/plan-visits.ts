import { hash } from 'node:crypto';
import type { AppointmentStatus } from '@/contract/rules/appointment-status';
import type { TenderMethod } from '@/contract/rules/till';
import { addDays, addMinutes, DAY_MS, getWeekday, listDates, toInstant } from '@/contract/rules/time';
import type { ProductKey, ServiceKey } from '../catalog';
import type { SampleBranch, SampleChain } from '../chain';
import { getCyclicItem } from '../collections';
import { getShift, getWeekdayOff, listPlannedLeave } from '../staff-calendar';

const UPCOMING_DAY_COUNT = 10;
/** Products are sold in bulk only before these last days, in which the API moves the stock. */
const API_STOCK_DAY_COUNT = 7;
const PRODUCT_SALE_SHARE = 0.24;
const CANCELLED_SHARE = 0.04;
const NO_SHOW_SHARE = 0.02;

/** January first: busy before Tết and in early summer, quiet after Tết and in the rainy season. */
const MONTH_DEMAND = [1.2, 0.78, 0.95, 1.05, 1.15, 1.12, 1, 0.86, 0.88, 1, 1.06, 1.18];
/** Sunday first. */
const WEEKDAY_DEMAND = [1.15, 0.85, 0.9, 0.9, 0.95, 1.05, 1.2];

// A key that repeats is chosen more often.
const SERVICE_MIX: ServiceKey[] = [
  'acne',
  'acne',
  'acne',
  'acne',
  'whitening',
  'whitening',
  'whitening',
  'underarms',
  'underarms',
  'legs',
  'legs',
  'peel',
  'facial',
  'massage',
  'hairWash',
];
const TENDER_MIX: TenderMethod[] = ['transfer', 'transfer', 'cash', 'cash', 'terminal'];
const AFTERCARE: Record<ServiceKey, ProductKey[]> = {
  acne: ['cleanser', 'acneSerum', 'acneSerum', 'toner', 'spotGel'],
  whitening: ['bodyLotion', 'sunscreen', 'vitaminSerum'],
  underarms: ['aloeGel'],
  legs: ['aloeGel', 'bodyLotion'],
  peel: ['moisturizer', 'sunscreen'],
  facial: ['clayMask', 'micellarWater'],
  massage: ['scrub'],
  hairWash: ['micellarWater'],
};

interface Period {
  branch: SampleBranch;
  therapistIndex: number;
  date: string;
  time: string;
}

interface PlannedVisit {
  branchId: string;
  cashierId: string;
  therapistId: string;
  customerId: string;
  serviceId: string;
  productId: string | null;
  isAnyTherapist: boolean;
  startAt: Date;
  status: AppointmentStatus;
  method: TenderMethod;
}

/** Returns up to 16 numbers from 0 to below 1, the same ones for each `seed`. */
function createRandom(seed: string): () => number {
  const bytes = hash('sha256', seed, 'buffer');
  let index = 0;
  return () => bytes.readUInt16BE(2 * index++) / 2 ** 16;
}

/** Leaves out one period of each therapist's day, so that a booking through the API always finds a slot. */
function listPeriods(chain: SampleChain, branch: SampleBranch, therapistIndex: number): Period[] {
  const { today, openingDate } = chain;
  const weekdayOff = getWeekdayOff(therapistIndex, today);
  const { periodStartTimes } = getShift(therapistIndex);
  const leaveDates = (branch === chain.mainBranch ? listPlannedLeave(today) : [])
    .filter((leave) => leave.therapistIndex === therapistIndex && leave.status === 'approved')
    .map((leave) => leave.date);

  return listDates(openingDate, addDays(today, UPCOMING_DAY_COUNT))
    .filter((date) => getWeekday(date) !== weekdayOff && !leaveDates.includes(date))
    .flatMap((date, dateIndex) =>
      periodStartTimes
        .filter((time) => time !== getCyclicItem(periodStartTimes, dateIndex + therapistIndex))
        .map((time) => ({ branch, therapistIndex, date, time })),
    );
}

function getBookingProbability({ branch, date }: Period, today: string): number {
  const daysAhead = Math.max(0, (Date.parse(date) - Date.parse(today)) / DAY_MS);
  const monthDemand = getCyclicItem(MONTH_DEMAND, Number(date.slice(5, 7)) - 1);
  const demand =
    date === today
      ? Math.max(...MONTH_DEMAND)
      : monthDemand * getCyclicItem(WEEKDAY_DEMAND, getWeekday(date));
  return branch.occupancy * demand * (1 - daysAhead / (UPCOMING_DAY_COUNT + 1));
}

function choosePastStatus(randomValue: number): AppointmentStatus {
  if (randomValue < CANCELLED_SHARE) return 'cancelled';
  return randomValue < CANCELLED_SHARE + NO_SHOW_SHARE ? 'no_show' : 'completed';
}

function planVisit(chain: SampleChain, period: Period): PlannedVisit | null {
  const { branch, therapistIndex, date, time } = period;
  const getRandom = createRandom(`${branch.details.name} ${therapistIndex} ${date} ${time}`);
  if (getRandom() >= getBookingProbability(period, chain.today)) return null;

  const chooseItem = <Item>(items: readonly Item[]): Item =>
    getCyclicItem(items, Math.floor(getRandom() * items.length));
  const serviceKey = chooseItem(SERVICE_MIX);
  const service = chain.services[serviceKey];
  const status = date < chain.today ? choosePastStatus(getRandom()) : 'confirmed';
  const buysProduct =
    status === 'completed' &&
    date < addDays(chain.today, -API_STOCK_DAY_COUNT) &&
    getRandom() < PRODUCT_SALE_SHARE;
  return {
    branchId: branch.id,
    cashierId: branch.receptionist.id,
    therapistId: getCyclicItem(branch.therapists, therapistIndex).id,
    customerId: chooseItem(branch.customerIds),
    serviceId: service.id,
    productId: buysProduct ? chain.products[chooseItem(AFTERCARE[serviceKey])].id : null,
    isAnyTherapist: chooseItem([true, true, false]),
    startAt: addMinutes(toInstant(date, time), service.durationMin <= 60 ? chooseItem([0, 30]) : 0),
    status,
    method: chooseItem(TENDER_MIX),
  };
}

/** The bulk of the appointments, from the opening date to a few days ahead. From today on they are confirmed. */
export function planVisits(chain: SampleChain): PlannedVisit[] {
  return chain.branches
    .flatMap((branch) => branch.therapists.flatMap((_, index) => listPeriods(chain, branch, index)))
    .flatMap((period) => planVisit(chain, period) ?? []);
}
