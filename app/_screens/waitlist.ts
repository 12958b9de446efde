import type { ScreenTable } from '@/lib/navigation';

export interface WaitlistParams {
  WaitlistOffer: { id: string };
}

export const waitlistScreens: ScreenTable<WaitlistParams> = {};
