import { addDays, toInstant, toLocalDate } from '@/contract/rules/time';
import { createStaffedBranch } from '@/test/support/branch';
import type { TestServer } from '@/test/support/test-server';

const BRANCH_COUNT = 2;
const THERAPIST_COUNT = 3;
const PRODUCT_COUNT = 3;
const OPENING_STOCK = 200;
const VISIT_TIMES = Array.from({ length: 10 }, (_, index) => `${10 + index}:00`);
const VISIT_HISTORY_DAYS = 50;

const createMany = (count: number, createItem) => Promise.all(Array.from({ length: count }, createItem));

/** Checks each customer in for a visit on a past day, which the drill can complete at any time of day. */
async function createCheckedInVisits(server: TestServer, spa, customers) {
  const firstDate = addDays(toLocalDate(Date.now()), -VISIT_HISTORY_DAYS);
  await server.setTime(toInstant(firstDate));
  const visits = await createMany(customers.length, (_, index) =>
    spa.receptionist.call(
      'createAppointment',
      spa.buildBooking({
        date: addDays(firstDate, Math.floor(index / VISIT_TIMES.length) % VISIT_HISTORY_DAYS),
        time: VISIT_TIMES[index % VISIT_TIMES.length],
        customerId: customers[index].id,
      }),
    ),
  );
  await server.setTime(Date.now());
  return Promise.all(
    visits.map(async ({ id }) => {
      await spa.receptionist.call('setAppointmentStatus', { id, status: 'confirmed' });
      return spa.receptionist.call('checkInAppointment', { id });
    }),
  );
}

/** A chain with few products and therapists, so that concurrent requests contend for the same rows. */
export async function createChain(server: TestServer, customerCount: number) {
  await server.setTime(Date.now());
  const spas = await createMany(BRANCH_COUNT, () =>
    createStaffedBranch(server, { therapistCount: THERAPIST_COUNT }),
  );
  const customers = await createMany(customerCount, () => server.createUser());
  const products = await createMany(PRODUCT_COUNT, () => spas[0].createProduct());

  const branches = [];
  for (const spa of spas) {
    const { branchId, partner } = spa;
    for (const { phone, name } of customers) await partner.call('createCustomer', { branchId, phone, name });
    for (const { id: productId } of products) {
      await partner.call('createStockMove', { branchId, productId, type: 'in', qty: OPENING_STOCK });
    }
    const checkedInVisits = await createCheckedInVisits(server, spa, customers);
    branches.push({ ...spa, checkedInVisits });
  }
  await server.database.pool.query(
    "insert into notification_settings (user_id, email) select id, id || '@example.com' from users",
  );
  return { branches, customers, products };
}
