import { ACCESS } from '@/contract/access';
import type { ScreenTable } from '@/lib/navigation';
import { WaitlistOfferScreen } from '../customer/waitlist-offer';

export interface WaitlistParams {
  WaitlistOffer: { id: string };
}

export const waitlistScreens: ScreenTable<WaitlistParams> = {
  WaitlistOffer: { getComponent: () => WaitlistOfferScreen, path: 'waitlist/:id', access: ACCESS.signedIn },
};
