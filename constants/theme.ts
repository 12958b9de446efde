import colors from './colors.json';

/** For props that take a colour value. Class names read the same file through the Tailwind theme. */
export const COLORS = colors;
export type ColorName = keyof typeof COLORS;

/** The meaning of a pill, a notice or a badge: blue, green, red, yellow, orange or grey. */
export type Tone = 'link' | 'positive' | 'negative' | 'warning' | 'progress' | 'muted';

export const FONTS = {
  normal: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;
