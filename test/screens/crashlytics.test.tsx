import { getCrashlytics, recordError, setAttribute } from '@react-native-firebase/crashlytics';
import { AxiosError } from 'axios';
import { createCrashlyticsReporter } from '@/lib/crash/crashlytics-reporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setAttribute: jest.fn(),
}));

const crashlytics = {};
const defaultErrorHandler = jest.fn();
const sdkErrorHandler = jest.fn();

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => ErrorUtils.setGlobalHandler(defaultErrorHandler));

describe('with Firebase configured', () => {
  beforeEach(() => {
    // The SDK installs its global handler when it creates the instance, which it does once.
    jest
      .mocked(getCrashlytics)
      .mockImplementation(() => crashlytics)
      .mockImplementationOnce(() => {
        ErrorUtils.setGlobalHandler(sdkErrorHandler);
        return crashlytics;
      });
  });

  async function recordNonFatalError(error: unknown) {
    createCrashlyticsReporter().recordError(error);
    await flushPromises();
    return jest.mocked(recordError).mock.lastCall[1];
  }

  test.each([
    ['partner', 'partner'],
    [null, 'none'],
  ])('the role %s is set as the attribute %s', async (role, expectedValue) => {
    createCrashlyticsReporter().setRole(role);
    await flushPromises();
    expect(setAttribute).toHaveBeenCalledWith(crashlytics, 'role', expectedValue);
  });

  test('an uncaught error reaches the SDK without the phone number', async () => {
    createCrashlyticsReporter();
    await flushPromises();
    ErrorUtils.getGlobalHandler()(new Error('no user for +84901234567'), true);
    expect(sdkErrorHandler).toHaveBeenCalledWith(new Error('no user for [redacted]'), true);
  });

  test.each(['message', 'stack'])("a non-fatal error's %s loses the phone number", async (field) => {
    const reportedError = await recordNonFatalError(new Error('no user for 090 123 4567'));
    expect(reportedError[field]).toContain('no user for [redacted]');
  });

  test('an axios error loses its request body and token', async () => {
    const config = { data: '{"phone":"+84901234567"}', headers: { Authorization: 'Bearer secret-token' } };
    const reportedError = await recordNonFatalError(new AxiosError('Network Error', 'ERR_NETWORK', config));
    expect(Object.getOwnPropertyNames(reportedError).sort()).toEqual(['message', 'name', 'stack']);
  });

  test('a thrown value that is not an Error is reported by its type only', async () => {
    const reportedError = await recordNonFatalError({ phone: '+84901234567' });
    expect(reportedError.message).toBe('a value of type object was thrown');
  });
});

describe('without Firebase configured', () => {
  beforeEach(() => {
    jest.mocked(getCrashlytics).mockImplementation(() => {
      throw new Error("No Firebase App '[DEFAULT]' has been created");
    });
  });

  test('a report is dropped silently', async () => {
    createCrashlyticsReporter().recordError(new Error('rendering failed'));
    await flushPromises();
    expect(recordError).not.toHaveBeenCalled();
  });

  test("React Native's handler still receives uncaught errors", async () => {
    createCrashlyticsReporter();
    await flushPromises();
    expect(ErrorUtils.getGlobalHandler()).toBe(defaultErrorHandler);
  });
});
