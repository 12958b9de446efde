import type { RouteInput } from '@/contract/routes';
import { callApi } from '@/lib/api/client';
import type { PushChannel, PushMessage } from '@/lib/push/push-channel';

const DEFAULT_POLL_INTERVAL_MS = 5000;
const POLL_PAGE_SIZE = 10;

interface Device extends Pick<PushChannel, 'permissionState'> {
  platform: RouteInput<'registerDeviceToken'>['platform'];
}

/** Stands in for a push vendor: stores the token on the server and delivers new inbox items by polling. */
export function createPollingPushChannel(
  { platform, permissionState }: Device,
  pollIntervalMs = DEFAULT_POLL_INTERVAL_MS,
): PushChannel {
  let registeredToken: string | null = null;

  async function register(token: string): Promise<void> {
    await callApi('registerDeviceToken', { token, platform });
    registeredToken = token;
  }

  /** A vendor invalidates the token of a device whose permission was revoked. */
  async function deleteRevokedToken(): Promise<void> {
    if (!registeredToken || (await permissionState()) === 'granted') return;
    const token = registeredToken;
    registeredToken = null;
    await callApi('deleteDeviceToken', { token });
  }

  function onMessage(handler: (message: PushMessage) => void): () => void {
    // Null until the first poll, which records the existing items without delivering them.
    let latestId: string | null = null;

    async function pollInbox(): Promise<void> {
      await deleteRevokedToken();
      if (!registeredToken) return;
      const { items } = await callApi('listNotifications', { limit: POLL_PAGE_SIZE });
      latestId ??= items[0]?.id ?? '';
      // Ids sort by creation.
      for (const { id, title, body, readAt } of [...items].reverse()) {
        if (id <= latestId) continue;
        latestId = id;
        if (readAt === null) handler({ id, title, body });
      }
    }

    // The next poll catches up after a failed one.
    const timer = setInterval(() => pollInbox().catch(() => {}), pollIntervalMs);
    return () => clearInterval(timer);
  }

  return { register, onMessage, permissionState };
}
