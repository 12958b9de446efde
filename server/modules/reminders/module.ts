import type { ServerModule } from '@/server/module';
import { sendDayBeforeReminders, sendFinalReminders } from './appointment-reminders';
import { sendDailyReminders } from './daily-reminders';

export const remindersModule = {
  handlers: {},
  sweeps: [sendFinalReminders, sendDayBeforeReminders, sendDailyReminders],
} satisfies ServerModule;
