import { COLORS } from './theme';

/** The lotus mark: one petal, rotated about its base at the origin. */
export const LOTUS = {
  viewBox: '-60 -84 120 92',
  aspectRatio: 120 / 92,
  petalPath: 'M0 0 C-19 -17 -19 -52 0 -80 C19 -52 19 -17 0 0 Z',
  petals: [
    { transform: 'rotate(-68) scale(0.78)', fill: COLORS.primary },
    { transform: 'rotate(68) scale(0.78)', fill: COLORS.primary },
    { transform: 'rotate(-34) scale(0.9)', fill: COLORS.feature },
    { transform: 'rotate(34) scale(0.9)', fill: COLORS.feature },
    { transform: 'rotate(0)', fill: COLORS.highlight },
  ],
};
