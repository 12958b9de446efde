import type { Tone } from '@/constants/theme';

export const TONE_BACKGROUNDS: Record<Tone, string> = {
  link: 'bg-link-deep/30',
  positive: 'bg-positive-deep/30',
  negative: 'bg-negative-deep/30',
  warning: 'bg-warning-deep/30',
  progress: 'bg-progress-deep/30',
  muted: 'bg-muted-deep/30',
};

export const SELECTED_SURFACE = 'border-feature bg-link-deep/30';
