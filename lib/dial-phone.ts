import { openURL } from 'expo-linking';

export function dialPhone(phone: string): void {
  // A tablet has no dialler; the number stays on screen to be read.
  openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => {});
}
