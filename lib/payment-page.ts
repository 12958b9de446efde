import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import type { ReturnTarget } from '@/contract/routes/payments';

export const PAYMENT_RETURN_TARGET: ReturnTarget = Platform.OS === 'web' ? 'web' : 'app';

/** Opens the provider's page. The result reaches the app only through the server, as a change to the order. */
export async function openPaymentPage(orderId: string, checkoutUrl: string): Promise<void> {
  if (PAYMENT_RETURN_TARGET === 'web') {
    await Linking.openURL(checkoutUrl);
    return;
  }
  // An auth session closes itself on the redirect to the app. An ephemeral one skips iOS's sign-in prompt.
  await openAuthSessionAsync(checkoutUrl, createURL(`orders/${orderId}`), { preferEphemeralSession: true });
}
