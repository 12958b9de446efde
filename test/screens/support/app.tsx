import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { createApp } from '@/app/create-app';
import { createDevicePushChannel } from '@/lib/push/device-push-channel';
import { useSessionStore } from '@/stores/useSessionStore';
import { createFakeServer } from '@/test/fake-server/fake-server';
import { createStaffedBranch, type StaffedBranch } from '@/test/support/branch';
import { fillField, flushUpdates, pressButton } from './actions';
import { connectToServer } from './network';

export const crashReporter = { setRole: jest.fn(), recordError: jest.fn() };

const App = createApp({
  apiUrl: 'https://senlam.test',
  crashReporter,
  pushChannel: createDevicePushChannel(),
});

/** Gives each test a fresh installation and a new fake server with a staffed branch. */
export function setUpApp(): StaffedBranch {
  const spa = {} as StaffedBranch;
  beforeEach(async () => {
    useSessionStore.getState().endSession();
    await AsyncStorage.clear();
    const server = createFakeServer();
    connectToServer(server);
    Object.assign(spa, await createStaffedBranch(server));
  });
  afterEach(() => expect(crashReporter.recordError).not.toHaveBeenCalled());
  return spa;
}

export async function launchApp() {
  render(<App />);
  await flushUpdates();
}

/** Types `phone` and the one-time code that the server issues for it. */
export async function enterCredentials({ server }: StaffedBranch, { phone }: { phone: string }) {
  await fillField('Phone number', phone);
  await pressButton('Send code');
  await fillField('One-time code', server.getLastCode(phone));
}

export async function signIn(spa: StaffedBranch, user: { phone: string }) {
  await launchApp();
  await enterCredentials(spa, user);
}
