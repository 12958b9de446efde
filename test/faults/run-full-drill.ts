import { runMain } from '@/server/run-main';
import createTemplateDatabase from '@/test/support/global-setup';
import { setup as buildServer } from '@/test/support/production-server';
import { runDrill } from './drill/run-drill';

runMain(async () => {
  const [seed = '1'] = process.argv.slice(2);
  buildServer();
  const dropTestDatabases = await createTemplateDatabase();
  const { violations, figures } = await runDrill({
    seed,
    minOperationCount: 10_000,
    minKillCount: 20,
    waitsForSweep: true,
  }).finally(dropTestDatabases);

  console.log({ seed, ...figures });
  if (violations.length > 0) throw new Error(violations.join('\n'));
  console.log('Every invariant held.');
});
