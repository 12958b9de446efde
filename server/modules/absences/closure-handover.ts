import { z } from 'zod';
import { periodInputSchema } from '@/contract/period-schema';
import type { Closure } from '@/contract/routes/rota';
import { idSchema } from '@/contract/schemas';
import type { Transaction } from '@/server/db/database';
import { sql } from '@/server/db/sql';
import { enqueueJob, type Job } from '@/server/jobs/job';
import { handOverAppointments } from '../booking/handover';

const payloadSchema = z.object({ branchId: idSchema, period: periodInputSchema, byUserId: idSchema });

export const branchHandoverJob: Job<z.output<typeof payloadSchema>> = {
  name: 'hand_over_branch_appointments',
  payloadSchema,
  async run(change, { database }) {
    await database.runTransaction((tx) => handOverAppointments(tx, change));
  },
};

/** Call after adding or removing `closure`. For the chain it queues a job per branch, to keep each lock short. */
export async function handOverForClosure(tx: Transaction, closure: Closure, byUserId: string): Promise<void> {
  const period = { startDate: closure.startDate, endDate: closure.endDate };
  if (closure.branchId) {
    await handOverAppointments(tx, { branchId: closure.branchId, period, byUserId });
    return;
  }
  const branches = await tx.queryRows<{ id: string }>(sql`select id from branches where active`);
  for (const branch of branches) enqueueJob(tx, branchHandoverJob, { branchId: branch.id, period, byUserId });
  tx.markStale(['rota'], { allBranches: true });
}
