import { randomUUID } from 'node:crypto';
import { sendEmailCode } from '@/server/modules/notifications/email-codes';
import { buildImageUpload, uploadImage } from '@/test/support/images';
import type { RouteSamples } from './route-sample';

const EMAIL = 'ha@example.com';

async function createNotification({ customer, buildBooking }) {
  await customer.call('createAppointment', buildBooking());
  return { id: (await customer.call('listNotifications')).items[0].id };
}

export default {
  uploadMedia: { caller: 'customer', outsiders: 'own_data', buildOptions: () => buildImageUpload() },
  getMedia: {
    caller: 'anonymous',
    outsiders: 'shared',
    buildInput: async ({ customer }) => ({ id: (await uploadImage(customer)).split('/').at(-1) }),
  },
  listNotifications: { caller: 'customer', outsiders: 'own_data', buildInput: createNotification },
  getUnreadCount: { caller: 'customer', outsiders: 'own_data' },
  markNotificationRead: { caller: 'customer', outsiders: 'refused', buildInput: createNotification },
  markAllNotificationsRead: { caller: 'customer', outsiders: 'own_data' },
  getNotificationSettings: { caller: 'customer', outsiders: 'own_data' },
  updateNotificationSettings: {
    caller: 'customer',
    outsiders: 'own_data',
    buildInput: () => ({ smsEnabled: false }),
  },
  requestEmailCode: { caller: 'customer', outsiders: 'own_data', buildInput: () => ({ email: EMAIL }) },
  confirmEmail: {
    caller: 'customer',
    outsiders: 'own_data',
    async buildInput({ server, customer }) {
      const messages = [];
      const mail = { sendMail: async (message) => void messages.push(message) };
      await sendEmailCode({ userId: customer.id, email: EMAIL }, { ...server.services, mail });
      return { email: EMAIL, code: messages[0].text.match(/\d{6}/)[0] };
    },
  },
  removeEmail: { caller: 'customer', outsiders: 'own_data' },
  registerDeviceToken: {
    caller: 'customer',
    outsiders: 'own_data',
    buildInput: () => ({ token: randomUUID(), platform: 'ios' }),
  },
  deleteDeviceToken: {
    caller: 'customer',
    outsiders: 'refused',
    async buildInput({ customer }) {
      const { token } = await customer.call('registerDeviceToken', { token: randomUUID(), platform: 'ios' });
      return { token };
    },
  },
} satisfies RouteSamples;
