import { getPermissionsAsync } from 'expo-notifications';
import type { PushChannel } from './push-channel';

/** With no push vendor, nothing is registered or delivered: the inbox refreshes itself. */
export function createDevicePushChannel(): PushChannel {
  return {
    register: () => Promise.resolve(),
    onMessage: () => () => {},
    permissionState: async () => (await getPermissionsAsync()).status,
  };
}
