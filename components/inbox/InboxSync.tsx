import { toast } from '@backpackapp-io/react-native-toast';
import { useMutationState } from '@tanstack/react-query';
import { useEffect } from 'react';
import { COLORS } from '@/constants/theme';
import { ACCESS } from '@/contract/access';
import { useAccess } from '@/hooks/useAccess';
import { useAdapters } from '@/lib/adapters';
import { requestNotificationPermission } from '@/lib/push/notification-permission';
import type { PushMessage } from '@/lib/push/push-channel';
import { registerDevice } from '@/lib/push/register-device';

const TOAST_STYLES = { pressable: { backgroundColor: COLORS.primary, borderRadius: 12 } };

function showPushMessage({ id, title, body }: PushMessage): void {
  toast(`${title}\n${body}`, { id, styles: TOAST_STYLES });
}

/** Connects the push channel, and asks for permission at staff sign-in or after the first booking. */
export function InboxSync(): null {
  const { pushChannel } = useAdapters();
  const isStaff = useAccess().hasAccess(ACCESS.staff);
  const bookings = useMutationState({ filters: { mutationKey: ['createAppointment'], status: 'success' } });
  const shouldPrompt = isStaff || bookings.length > 0;

  useEffect(() => {
    async function connectDevice(): Promise<void> {
      if (shouldPrompt) await requestNotificationPermission();
      await registerDevice(pushChannel);
    }
    // The inbox works without push, and the next launch registers again.
    connectDevice().catch(() => {});
  }, [shouldPrompt, pushChannel]);

  useEffect(() => pushChannel.onMessage(showPushMessage), [pushChannel]);

  return null;
}
