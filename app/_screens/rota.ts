import type { ScreenTable } from '@/lib/navigation';

export interface RotaParams {
  Rota: undefined;
  Closures: undefined;
  Handovers: undefined;
}

export const rotaScreens: ScreenTable<RotaParams> = {};
