import { toast } from '@backpackapp-io/react-native-toast';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform } from 'react-native';

/** For success only: an error stays beside its field or button. */
export function showSuccess(message: string): void {
  toast.success(message, { id: 'success', duration: 2500 });
  if (Platform.OS !== 'web') void notificationAsync(NotificationFeedbackType.Success);
}
