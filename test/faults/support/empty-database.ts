import { randomBytes } from 'node:crypto';
import { createDatabase } from '@/dev/local-database';

/** Returns the URL of a database with no migration applied. The global teardown drops it by its name prefix. */
export function createEmptyDatabase(): Promise<string> {
  return createDatabase(`${process.env.TEST_TEMPLATE_DATABASE}_${randomBytes(4).toString('hex')}`);
}
