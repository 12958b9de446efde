import type { PermissionState } from './push-channel';

// Safari on iOS has no Notification API outside an installed web app.
const isSupported = typeof Notification !== 'undefined';

export async function getPermissionState(): Promise<PermissionState> {
  if (!isSupported) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function showPermissionPrompt(): Promise<void> {
  if (isSupported) await Notification.requestPermission();
}
