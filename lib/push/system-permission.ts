import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { PermissionState } from './push-channel';

export async function getPermissionState(): Promise<PermissionState> {
  return (await getPermissionsAsync()).status;
}

export async function showPermissionPrompt(): Promise<void> {
  if (Platform.OS === 'android') {
    // Android shows no prompt until the app has a channel.
    await setNotificationChannelAsync('default', {
      name: t('common.appName'),
      importance: AndroidImportance.DEFAULT,
    });
  }
  await requestPermissionsAsync();
}
