import { type Language, phoneSchema } from '@/contract/schemas';
import type { Database } from '@/server/db/database';
import { createSession } from '@/server/modules/people/sessions';
import { findOrCreateUser, updateUser } from '@/server/modules/people/users';
import { createDatabase, dropDatabase, getDatabaseUrl, hasDatabase } from '@/dev/local-database';
import { startIsolatedApi } from '@/dev/sample/isolated-api';
import { loadSampleChain } from '@/dev/sample/load-sample-chain';
import { findSampleIds, type SampleIds } from './sample-ids';

interface SampleServerOptions {
  databaseName: string;
  now: Date;
  /** Reuses the database if it exists, and leaves it in place. */
  keepsDatabase: boolean;
}

export interface SampleServer {
  url: string;
  now: Date;
  database: Database;
  ids: SampleIds;
  signIn(phone: string, language: Language): Promise<{ userId: string; token: string }>;
  stop(): Promise<void>;
}

/** Serves the web build on the sample chain, with a fixed clock. */
export async function startSampleServer({
  databaseName,
  now,
  keepsDatabase,
}: SampleServerOptions): Promise<SampleServer> {
  if (!keepsDatabase) await dropDatabase(databaseName);
  if (!(await hasDatabase(databaseName))) await loadSampleChain(await createDatabase(databaseName), now);

  const api = await startIsolatedApi(getDatabaseUrl(databaseName), () => now, 'dist/web');
  const { database } = api.services;

  return {
    url: api.url,
    now,
    database,
    ids: await findSampleIds(database.getReader()),
    signIn: (phone, language) =>
      database.runTransaction(async (tx) => {
        const { id: userId } = await findOrCreateUser(tx, { phone: phoneSchema.parse(phone) });
        await updateUser(tx, userId, { language });
        return { userId, token: await createSession(tx, userId) };
      }),
    async stop() {
      await api.stop();
      if (!keepsDatabase) await dropDatabase(databaseName);
    },
  };
}
