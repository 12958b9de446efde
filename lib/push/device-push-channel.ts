import type { PushChannel } from './push-channel';
import { getPermissionState } from './system-permission';

/** With no push vendor, nothing is registered or delivered: the inbox refreshes itself. */
export function createDevicePushChannel(): PushChannel {
  return {
    register: () => Promise.resolve(),
    onMessage: () => () => {},
    permissionState: getPermissionState,
  };
}
