import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { VND_PER_EARNED_POINT } from '@/contract/rules/points';
import type { SampleChain } from '../chain';
import { planVisits } from './plan-visits';

const SCRIPT_NAMES = ['visits.sql', 'stock.sql', 'ledgers.sql'];

/** Writes the rows that the API would write for the planned visits, which are too many to send one by one. */
export async function insertHistory(chain: SampleChain): Promise<void> {
  const client = await chain.api.database.pool.connect();
  try {
    await client.query(
      `create temporary table sample_input as
        select $1::timestamptz as now, $2::integer as vnd_per_point, $3::json as visits`,
      [chain.now, VND_PER_EARNED_POINT, JSON.stringify(planVisits(chain))],
    );
    for (const name of SCRIPT_NAMES) await client.query(await readFile(path.join(__dirname, name), 'utf8'));
  } finally {
    // Closing the connection drops the temporary tables.
    client.release(true);
  }
}
