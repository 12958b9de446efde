import { createApp } from '@/app/create-app';
import { createDevicePushChannel } from '@/lib/push/device-push-channel';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createPollingPushChannel } from './stand-ins/polling-push-channel';

// A phone reaches the API on the machine that serves its bundle.
const bundlerHost =
  Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location?.hostname ?? 'localhost';

registerRootComponent(
  createApp({
    apiUrl: `http://${bundlerHost}:${process.env.EXPO_PUBLIC_API_PORT}`,
    crashReporter: { setRole: () => {}, recordError: (error) => console.warn('Crash report:', error) },
    pushChannel: createPollingPushChannel({
      platform: Platform.select({ ios: 'ios', android: 'android', default: 'web' }),
      permissionState: createDevicePushChannel().permissionState,
    }),
  }),
);
