import { routes } from '@/contract/routes';
import { addDays, toLocalDate } from '@/contract/rules/time';
import { phoneSchema } from '@/contract/schemas';
import type { Transaction } from '@/server/db/database';
import { authorizeCaller } from '@/server/http/scope';
import { createLogger } from '@/server/logger';
import { createBranch } from '@/server/modules/catalog/branches';
import { createItem } from '@/server/modules/catalog/items';
import { hireEmployee } from '@/server/modules/people/employees';
import { grantRole } from '@/server/modules/people/roles';
import { findOrCreateUser } from '@/server/modules/people/users';
import { openDatabase, readSystemClock } from '@/server/open-database';
import { databaseSettingsSchema, parseSettings } from '@/server/settings';
import { SAMPLE_BRANCHES, SAMPLE_SERVICES } from './catalog';
import { getSamplePerson, TEST_LOGINS } from './people';

const STAFF_PER_BRANCH = 5;

async function createPerson(
  tx: Transaction,
  { phone, name }: { phone: string; name: string },
): Promise<string> {
  return (await findOrCreateUser(tx, { phone: phoneSchema.parse(phone), name })).id;
}

async function createChain(tx: Transaction): Promise<void> {
  const adminId = await createPerson(tx, TEST_LOGINS.admin);
  const adminRole = await grantRole(tx, { userId: adminId, role: 'admin', branchId: null }, null);
  const scope = authorizeCaller({ userId: adminId, sessionId: '', grants: [adminRole] }, ['admin']);
  await createPerson(tx, TEST_LOGINS.customer);
  for (const service of SAMPLE_SERVICES)
    await createItem(tx, 'service', routes.createService.input.parse(service), adminId);

  for (const [branchIndex, branch] of SAMPLE_BRANCHES.entries()) {
    const { id: branchId } = await createBranch(tx, branch);
    for (const role of ['partner', 'investor'] as const) {
      await grantRole(tx, { userId: await createPerson(tx, TEST_LOGINS[role]), role, branchId }, adminId);
    }
    const logins = branchIndex === 0 ? [TEST_LOGINS.receptionist, TEST_LOGINS.therapist] : [];
    for (let index = 0; index < STAFF_PER_BRANCH; index += 1) {
      const employee = routes.createEmployee.input.parse({
        ...(logins[index] ?? getSamplePerson(branchIndex * STAFF_PER_BRANCH + index)),
        ...(index === 0
          ? { job: 'receptionist', title: 'Lễ tân' }
          : { job: 'therapist', title: 'Kỹ thuật viên' }),
        branchId,
        baseSalaryVnd: 8_000_000,
        serviceCommissionPct: 10,
        hireDate: addDays(toLocalDate(tx.now), -500),
      });
      await hireEmployee(tx, scope, employee);
    }
  }
}

export async function loadSampleChain(databaseUrl: string): Promise<void> {
  const settings = parseSettings(databaseSettingsSchema, { DATABASE_URL: databaseUrl });
  const connection = await openDatabase(settings, readSystemClock, createLogger('warn'));
  await connection.database.runTransaction(createChain).finally(connection.close);
}
