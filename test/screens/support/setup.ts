import 'react-native-gesture-handler/jestSetup';
import './form-data';
import axios from 'axios';
import { START_TIME } from '@/test/support/test-data';
import { sendToFakeServer } from './network';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('expo-constants', () => ({
  expoConfig: jest.requireActual('@/app.json').expo,
  executionEnvironment: 'bare',
  ExecutionEnvironment: jest.requireActual('expo-constants').ExecutionEnvironment,
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri) => ({ renderAsync: async () => ({ saveAsync: async () => ({ uri }) }) }),
  },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  getPermissionsAsync: jest.fn(async () => ({ status: 'denied' })),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'denied' })),
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    deleteItemAsync: async (key) => void items.delete(key),
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
  };
});
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// The test renderer has no native views, and the bottom sheet warns when its scroll view has no handle.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

axios.defaults.adapter = sendToFakeServer;

const consoleSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];

// The app's clock starts with the fake server's, whatever the machine's date.
beforeEach(() => void jest.useFakeTimers({ now: START_TIME }));

afterEach(() => {
  for (const spy of consoleSpies) expect(spy).not.toHaveBeenCalled();
});
