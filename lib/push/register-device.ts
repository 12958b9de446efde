import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { PushChannel } from './push-channel';

const INSTALLATION_ID_KEY = 'senlam.installationId';

async function getInstallationId(): Promise<string> {
  const storedId = await AsyncStorage.getItem(INSTALLATION_ID_KEY);
  if (storedId) return storedId;
  const installationId = randomUUID();
  await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

/** With no push vendor to issue a token, a device that has permission registers under a random id. */
export async function registerDevice(pushChannel: PushChannel): Promise<void> {
  if ((await pushChannel.permissionState()) === 'granted')
    await pushChannel.register(await getInstallationId());
}
