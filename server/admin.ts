import type { Logger } from 'pino';
import { nameSchema, phoneSchema } from '@/contract/schemas';
import type { Database } from './db/database';
import { runSweeps } from './jobs/sweep';
import { findLedgerMismatches } from './jobs/verify';
import { createLogger } from './logger';
import { ledgerChecks, sweeps } from './modules';
import { grantRole } from './modules/people/roles';
import { findOrCreateUser } from './modules/people/users';
import { openDatabase, readSystemClock } from './open-database';
import { runMain } from './run-main';
import { databaseSettingsSchema, parseSettings } from './settings';

const USAGE = 'Usage: npm run admin -- grant <phone> <name> | sweep | verify';

type Command = (database: Database, commandArguments: string[], logger: Logger) => Promise<string>;

const grantAdmin: Command = async (database, [phoneText, ...nameWords]) => {
  const phone = phoneSchema.safeParse(phoneText).data;
  const name = nameSchema.safeParse(nameWords.join(' ')).data;
  if (!phone) throw new Error(`<phone> is not a mobile number. ${USAGE}`);
  if (!name) throw new Error(`<name> is missing or too long. ${USAGE}`);
  await database.runTransaction(async (tx) => {
    const user = await findOrCreateUser(tx, { phone, name });
    await grantRole(tx, { userId: user.id, role: 'admin', branchId: null }, null);
  });
  return `${phone} is an admin.`;
};

const sweepOnce: Command = async (database, _commandArguments, logger) => {
  await runSweeps(database, sweeps, logger);
  return 'Every due rule was applied.';
};

const verifyLedgers: Command = async (database) => {
  const mismatches = await findLedgerMismatches(database.getReader(), ledgerChecks);
  if (mismatches.length > 0) throw new Error(mismatches.join('\n'));
  return `${ledgerChecks.length} checks found no mismatch.`;
};

const commands = new Map([
  ['grant', grantAdmin],
  ['sweep', sweepOnce],
  ['verify', verifyLedgers],
]);

runMain(async () => {
  const [commandName = '', ...commandArguments] = process.argv.slice(2);
  const runCommand = commands.get(commandName);
  if (!runCommand) throw new Error(USAGE);

  const settings = parseSettings(databaseSettingsSchema, process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const connection = await openDatabase(settings, readSystemClock, logger);
  try {
    console.log(await runCommand(connection.database, commandArguments, logger));
  } finally {
    await connection.close();
  }
});
