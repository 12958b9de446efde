import { type NewNotification, sendNotification } from '@/server/modules/notifications/send-notification';
import type { TestServer } from './test-server';

const TEXTS = {
  vi: { title: 'Lịch hẹn đã đổi giờ', body: '10:00 ngày mai' },
  en: { title: 'Appointment moved', body: '10:00 tomorrow' },
};

/** Sends `user` an `appointment` notification titled "Appointment moved", unless overridden. */
export function notifyUser(server: TestServer, user: { id: string }, fields: Partial<NewNotification> = {}) {
  return server.database.runTransaction((tx) =>
    sendNotification(tx, { userIds: [user.id], kind: 'appointment', texts: TEXTS, ...fields }),
  );
}

export async function listInbox(user) {
  return (await user.call('listNotifications')).items;
}
