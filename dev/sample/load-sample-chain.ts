import { shiftMonth, toInstant, toLocalMonth } from '@/contract/rules/time';
import { sweeps } from '@/server/modules';
import { scheduleAnnouncements } from './activity/announcements';
import { scheduleCourseActivity } from './activity/courses';
import { scheduleDeskActivity } from './activity/desk';
import { scheduleFinanceActivity } from './activity/finance';
import { scheduleShopActivity } from './activity/shop';
import { scheduleTestCustomerActivity } from './activity/test-customer';
import { scheduleTimeOffActivity } from './activity/time-off';
import { closePastTills, markOldNotificationsRead, muteSampleSms } from './bulk/finish-history';
import { insertHistory } from './bulk/insert-history';
import { createChain } from './chain';
import { startSampleApi } from './sample-api';
import { Timeline } from './timeline';

const HISTORY_MONTH_COUNT = 12;

/**
 * Fills an empty database with a chain and its year up to `now`. Ordinary visits are inserted in bulk;
 * everything else is replayed through the API in time order.
 */
export async function loadSampleChain(databaseUrl: string, now = new Date()): Promise<void> {
  const openingDate = `${shiftMonth(toLocalMonth(now), -HISTORY_MONTH_COUNT)}-01`;
  const api = await startSampleApi(databaseUrl, toInstant(openingDate));
  try {
    const chain = await createChain(api, now, openingDate);
    await muteSampleSms(chain);
    await insertHistory(chain);

    const timeline = new Timeline(chain);
    scheduleAnnouncements(timeline, chain);
    scheduleTestCustomerActivity(timeline, chain);
    scheduleCourseActivity(timeline, chain);
    scheduleShopActivity(timeline, chain);
    scheduleDeskActivity(timeline, chain);
    scheduleTimeOffActivity(timeline, chain);
    scheduleFinanceActivity(timeline, chain);
    await timeline.runSteps();

    await closePastTills(chain);
    for (const runSweep of sweeps) await runSweep(api.database);
    await markOldNotificationsRead(chain);
  } finally {
    await api.stop();
  }
}
