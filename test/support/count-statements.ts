import { vi } from 'vitest';
import { Db } from '@/server/db/queries';

/** The number of SQL statements that the in-process server issues while `work` runs. */
export async function countStatements(work: () => Promise<unknown>): Promise<number> {
  const reads = vi.spyOn(Db.prototype, 'queryRows');
  const writes = vi.spyOn(Db.prototype, 'execute');
  try {
    await work();
    return reads.mock.calls.length + writes.mock.calls.length;
  } finally {
    reads.mockRestore();
    writes.mockRestore();
  }
}
