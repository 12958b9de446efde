import type { RouteOutput } from '@/contract/routes';
import { addDays, toLocalDate } from '@/contract/rules/time';
import { phoneSchema } from '@/contract/schemas';
import { grantRole } from '@/server/modules/people/roles';
import { findOrCreateUsers } from '@/server/modules/people/users';
import { BRANCH_PROFILES, type BranchProfile } from './branches';
import {
  type ProductKey,
  SAMPLE_COURSE_PLANS,
  SAMPLE_PRODUCTS,
  SAMPLE_SERVICES,
  type ServiceKey,
} from './catalog';
import { getCyclicItem, mapValuesInOrder } from './collections';
import { getSamplePerson, type Person, TEST_LOGINS } from './people';
import { drawProductPicture } from './pictures';
import type { SampleApi, SampleUser } from './sample-api';
import { listWorkingDays } from './staff-calendar';

// Each branch takes its people from its own range of sample person indexes: staff first, then customers.
const PEOPLE_PER_BRANCH = 260;
const FIRST_THERAPIST_OFFSET = 2;
const FIRST_CUSTOMER_OFFSET = 10;
const APP_CUSTOMER_COUNT = 6;

const LOW_STOCK: Partial<Record<ProductKey, number>> = { spotGel: 2, clayMask: 4, scrub: 0 };

const COMMISSION_RATES = { serviceCommissionPct: 10, productCommissionPct: 5 };

export interface SampleBranch extends BranchProfile {
  id: string;
  partner: SampleUser;
  receptionist: SampleUser;
  therapists: SampleUser[];
  /** Customers who order and book in the app. */
  appCustomers: SampleUser[];
  /** The other customers, whose visits are inserted in bulk. */
  customerIds: string[];
}

interface HeadOffice {
  api: SampleApi;
  now: Date;
  today: string;
  openingDate: string;
  logins: Record<keyof typeof TEST_LOGINS, SampleUser>;
  services: Record<ServiceKey, RouteOutput<'createService'>>;
  products: Record<ProductKey, RouteOutput<'createProduct'>>;
  coursePlans: Record<keyof typeof SAMPLE_COURSE_PLANS, RouteOutput<'createCoursePlan'>>;
}

export interface SampleChain extends HeadOffice {
  branches: SampleBranch[];
  /** Where the test logins work. */
  mainBranch: SampleBranch;
}

async function createHeadOffice(api: SampleApi, now: Date, openingDate: string): Promise<HeadOffice> {
  const logins = await mapValuesInOrder(TEST_LOGINS, api.signIn);
  const { admin } = logins;
  await api.database.runTransaction((tx) =>
    grantRole(tx, { userId: admin.id, role: 'admin', branchId: null }, null),
  );

  const services = await mapValuesInOrder(SAMPLE_SERVICES, (service) => admin.call('createService', service));
  const products = await mapValuesInOrder(SAMPLE_PRODUCTS, async ({ packaging, hue, ...product }) => {
    const imageUrl = await admin.uploadImage(await drawProductPicture(packaging, hue));
    return admin.call('createProduct', { ...product, imageUrl });
  });
  const coursePlans = await mapValuesInOrder(SAMPLE_COURSE_PLANS, (plan, serviceKey) =>
    admin.call('createCoursePlan', { ...plan, serviceId: services[serviceKey].id }),
  );
  return { api, now, today: toLocalDate(now), openingDate, logins, services, products, coursePlans };
}

async function setUpOwners({ logins, openingDate }: HeadOffice, branch: SampleBranch): Promise<void> {
  const { admin, investor } = logins;
  const { id: branchId, partner, investorPct } = branch;
  await admin.call('createRoleAssignment', { phone: partner.phone, role: 'partner', branchId });
  await admin.call('setRoyaltyRate', { branchId, fromMonth: openingDate.slice(0, 7), percent: 6 });
  await partner.call('setBankAccount', {
    branchId,
    bankBin: '970436',
    accountNumber: '0000000000',
    accountName: 'SENLAM SPA',
  });
  if (investorPct === 0) return;
  await admin.call('createRoleAssignment', { phone: investor.phone, role: 'investor', branchId });
  await admin.call('setInvestorShare', { branchId, investorId: investor.id, percent: investorPct });
}

async function hireStaff({ openingDate, today }: HeadOffice, branch: SampleBranch): Promise<void> {
  const { partner, receptionist } = branch;
  const terms = { ...COMMISSION_RATES, branchId: branch.id, hireDate: openingDate };
  await partner.call('createEmployee', {
    ...terms,
    name: receptionist.name,
    phone: receptionist.phone,
    job: 'receptionist',
    title: 'Lễ tân',
    baseSalaryVnd: 7_500_000,
  });
  for (const [index, { id, name, phone }] of branch.therapists.entries()) {
    const position =
      index === 0
        ? { title: 'Kỹ thuật viên trưởng', baseSalaryVnd: 8_000_000 }
        : { title: 'Kỹ thuật viên', baseSalaryVnd: 6_500_000 };
    await partner.call('createEmployee', { ...terms, ...position, name, phone, job: 'therapist' });
    await partner.call('updateRota', { id, workingDays: listWorkingDays(index, today), serviceIds: null });
  }
}

async function countOpeningStock(
  { products }: HeadOffice,
  branch: SampleBranch,
  branchIndex: number,
): Promise<void> {
  const lines = Object.entries(products).map(([key, product], productIndex) => ({
    productId: product.id,
    qty: (LOW_STOCK[key as ProductKey] ?? 16 + ((productIndex * 7) % 15)) + branchIndex * 2,
  }));
  await branch.partner.call('createStocktake', { branchId: branch.id, lines, note: 'Tồn đầu kỳ' });
}

async function openBranch(
  headOffice: HeadOffice,
  profile: BranchProfile,
  branchIndex: number,
): Promise<SampleBranch> {
  const { api, logins } = headOffice;
  const isFirstBranch = branchIndex === 0;
  const getPerson = (offset: number): Person => getSamplePerson(branchIndex * PEOPLE_PER_BRANCH + offset);
  const listPeople = (firstOffset: number, length: number): Person[] =>
    Array.from({ length }, (_, index) => getPerson(firstOffset + index));

  const therapists = listPeople(FIRST_THERAPIST_OFFSET, profile.therapistCount);
  if (isFirstBranch) therapists[0] = TEST_LOGINS.therapist;
  const customers = listPeople(FIRST_CUSTOMER_OFFSET, PEOPLE_PER_BRANCH - FIRST_CUSTOMER_OFFSET).map(
    (person, index) => ({
      name: person.name,
      phone: phoneSchema.parse(person.phone),
      birthday: addDays('1984-01-01', index * 29 + branchIndex),
    }),
  );
  const storedCustomers = await api.database.runTransaction((tx) => findOrCreateUsers(tx, customers));

  const { id } = await logins.admin.call('createBranch', {
    ...profile.details,
    openTime: '09:00',
    closeTime: '21:00',
  });
  const branch: SampleBranch = {
    ...profile,
    id,
    partner: profile.hasTestPartner ? logins.partner : await api.signIn(getPerson(0)),
    receptionist: isFirstBranch ? logins.receptionist : await api.signIn(getPerson(1)),
    therapists: await Promise.all(therapists.map(api.signIn)),
    appCustomers: await Promise.all(customers.slice(0, APP_CUSTOMER_COUNT).map(api.signIn)),
    customerIds: storedCustomers.slice(APP_CUSTOMER_COUNT).map(({ userId }) => userId),
  };
  await setUpOwners(headOffice, branch);
  await hireStaff(headOffice, branch);
  await countOpeningStock(headOffice, branch, branchIndex);
  return branch;
}

/** The chain as it stood on `openingDate`: catalog, branches, people and stock. */
export async function createChain(api: SampleApi, now: Date, openingDate: string): Promise<SampleChain> {
  const headOffice = await createHeadOffice(api, now, openingDate);
  const branches = [];
  for (const [index, profile] of BRANCH_PROFILES.entries())
    branches.push(await openBranch(headOffice, profile, index));
  return { ...headOffice, branches, mainBranch: getCyclicItem(branches, 0) };
}
