import AsyncStorage from '@react-native-async-storage/async-storage';
import { showPermissionPrompt } from './system-permission';

// Android reports `denied` both before the first prompt and after a refusal, so the prompt is recorded here.
const PROMPTED_KEY = 'senlam.hasPromptedForNotifications';

/** Shows the system's notification prompt, at most once per installation. */
export async function requestNotificationPermission(): Promise<void> {
  if (await AsyncStorage.getItem(PROMPTED_KEY)) return;
  await AsyncStorage.setItem(PROMPTED_KEY, 'true');
  await showPermissionPrompt();
}
