import AsyncStorage from '@react-native-async-storage/async-storage';
import { AndroidImportance, requestPermissionsAsync, setNotificationChannelAsync } from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

// Android reports `denied` both before the first prompt and after a refusal, so the prompt is recorded here.
const PROMPTED_KEY = 'senlam.hasPromptedForNotifications';

/** Shows the system's notification prompt, at most once per installation. */
export async function requestNotificationPermission(): Promise<void> {
  if (await AsyncStorage.getItem(PROMPTED_KEY)) return;
  await AsyncStorage.setItem(PROMPTED_KEY, 'true');
  if (Platform.OS === 'android') {
    // Android shows no prompt until the app has a channel.
    await setNotificationChannelAsync('default', {
      name: t('common.appName'),
      importance: AndroidImportance.DEFAULT,
    });
  }
  await requestPermissionsAsync();
}
