import { registerRootComponent } from 'expo';
import { createApp } from '@/app/create-app';
import { createCrashlyticsReporter } from '@/lib/crash/crashlytics-reporter';
import { createDevicePushChannel } from '@/lib/push/device-push-channel';

registerRootComponent(
  createApp({
    // Empty for the web app, which the API serves from its own origin.
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
    crashReporter: createCrashlyticsReporter(),
    pushChannel: createDevicePushChannel(),
  }),
);
