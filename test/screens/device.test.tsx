import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { requestPermissionsAsync } from 'expo-notifications';
import { getItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import * as memberCard from '@/components/points/MemberCard';
import { saveFile } from '@/lib/files/save-file';
import { useSessionStore } from '@/stores/useSessionStore';
import { createApprovedLeave } from '@/test/support/leave';
import { createStockedShop } from '@/test/support/shop';
import {
  ANIMATION_MS,
  chooseOption,
  emitLayoutEvents,
  fillField,
  flushUpdates,
  openTab,
  pressButton,
} from './support/actions';
import { crashReporter, enterCredentials, launchApp, setUpApp, signIn } from './support/app';
import { addProductToCart, openSlotSheet, openStockInSheet, signOut } from './support/flows';

const spa = setUpApp();

async function readAsyncStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

function createCachedFile(directoryName: string) {
  const file = new File(Paths.cache, directoryName, 'file');
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array([1, 2, 3]));
  return file;
}

test('the privacy policy opens before sign-in', async () => {
  await launchApp();
  await pressButton('Privacy policy');
  expect(await screen.findByText(/Photo access is asked for only/)).toBeOnTheScreen();
});

describe('the session token', () => {
  test('is kept in the secure store', async () => {
    await signIn(spa, spa.customer);
    expect(await getItemAsync('senlam.session')).toContain(useSessionStore.getState().session.token);
  });

  test('is absent from AsyncStorage', async () => {
    await signIn(spa, spa.customer);
    // The offline cache is written at most once a second.
    await flushUpdates(2_000);
    expect(await readAsyncStorage()).not.toContain(useSessionStore.getState().session.token);
  });
});

describe('sign-out', () => {
  test("leaves the next person's cart empty", async () => {
    await createStockedShop(spa);
    await signIn(spa, spa.customer);
    await addProductToCart();
    await pressButton('Back');
    await signOut();
    await enterCredentials(spa, await spa.server.createUser());
    await openTab('Shop');
    await pressButton(/^Cart/);
    expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
  });

  test('deletes exported and picked files', async () => {
    const files = ['shared-files', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'].map(createCachedFile);
    await signIn(spa, spa.customer);
    await signOut();
    expect(files.filter((file) => file.exists)).toEqual([]);
  });
});

describe('choosing an avatar', () => {
  async function choosePhoto() {
    await signIn(spa, spa.customer);
    await openTab('Profile');
    await pressButton(/Edit profile/);
    await pressButton('Choose photo');
  }

  test('shows a hint when photo access is denied', async () => {
    jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValueOnce({ granted: false });
    await choosePhoto();
    expect(await screen.findByText(/no access to your photos/)).toBeOnTheScreen();
    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  test('uploads the picked file', async () => {
    const { uri } = createCachedFile('ImagePicker');
    jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValueOnce({ granted: true });
    jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ assets: [{ uri, width: 800 }] });
    await choosePhoto();
    await pressButton('Save');
    expect((await spa.customer.call('getProfile')).avatarUrl).toContain('/media/');
  });
});

describe('notification permission', () => {
  test("is not asked for at a customer's sign-in", async () => {
    await signIn(spa, spa.customer);
    await screen.findByText('No bookings yet');
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('is asked for after the first booking', async () => {
    await signIn(spa, spa.customer);
    await openSlotSheet();
    await chooseOption('10:00');
    await pressButton(/^Confirm/);
    expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('is asked for at staff sign-in', async () => {
    await signIn(spa, spa.therapist);
    await screen.findByText('Nothing posted yet');
    expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('is not needed by the inbox', async () => {
    await createApprovedLeave(spa, spa.therapist);
    await signIn(spa, spa.therapist);
    await pressButton(/^Inbox/);
    expect(await screen.findByText('Leave approved')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    async function pressBack() {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await flushUpdates(ANIMATION_MS);
    }

    test('closes a sheet and stays on its screen', async () => {
      await signIn(spa, spa.customer);
      await openSlotSheet();
      await screen.findByRole('radio', { name: '10:00' });
      await emitLayoutEvents();
      await pressBack();
      expect(screen.queryByRole('radio', { name: '10:00' })).not.toBeOnTheScreen();
      expect(screen.getByRole('tab', { name: 'Book' })).toBeSelected();
    });

    test('asks before it discards the input of a sheet', async () => {
      await createStockedShop(spa);
      await signIn(spa, spa.partner);
      await openStockInSheet();
      await fillField('Quantity', '12');
      await pressBack();
      expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
    });
  });
}

test('the payment return link opens its order', async () => {
  const order = await (await createStockedShop(spa)).placeOrder();
  await signIn(spa, spa.customer);
  await screen.findByText('No bookings yet');
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;
  act(() => handleUrl({ url: `senlam://orders/${order.id}` }));
  await flushUpdates();
  expect(await screen.findByText(order.code, { exact: false })).toBeOnTheScreen();
});

test('an exported file reaches the share sheet', async () => {
  const bytes = new Uint8Array([1, 2, 3]);
  await saveFile('stock.csv', { bytes, contentType: 'text/csv' });
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(new File(uri).bytesSync()).toEqual(bytes);
});

test('a write refused with 403 shows its message', async () => {
  await createStockedShop(spa);
  await signIn(spa, spa.partner);
  await openStockInSheet();
  await fillField('Quantity', '12');
  spa.server.revokeRole(spa.partner.id, 'partner');
  await pressButton('Save');
  expect(await screen.findByText('Your role does not allow this.')).toBeOnTheScreen();
});

describe('a screen that throws', () => {
  const renderError = new Error('rendering failed');

  beforeEach(async () => {
    await signIn(spa, spa.customer);
    const brokenComponent = jest.spyOn(memberCard, 'MemberCard').mockImplementation(() => {
      throw renderError;
    });
    // React logs every error that a boundary catches.
    jest.mocked(console.error).mockImplementationOnce(() => {});
    await openTab('Points');
    await screen.findByText('Something went wrong');
    jest.mocked(console.error).mockClear();
    brokenComponent.mockRestore();
  });
  afterEach(() => void crashReporter.recordError.mockClear());

  test('is reported', () => {
    expect(crashReporter.recordError.mock.calls).toEqual([[renderError]]);
  });

  test('offers a way back to Home', async () => {
    await pressButton('Back to the start');
    expect(await screen.findByText('No bookings yet')).toBeOnTheScreen();
  });
});

test('crash reports carry the role of the signed-in user', async () => {
  await signIn(spa, spa.partner);
  expect(crashReporter.setRole).toHaveBeenLastCalledWith('partner');
});
