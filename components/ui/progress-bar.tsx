import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorName, COLORS } from '@/constants/theme';
import { sumBy } from '@/contract/rules/money';

interface ProgressBarProps {
  label: string;
  total: number;
  segments: { value: number; color: ColorName }[];
}

export function ProgressBar({ label, total, segments }: ProgressBarProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((100 * sumBy(segments, (segment) => segment.value)) / (total || 1))}
      className="h-2 flex-row overflow-hidden rounded-full bg-page"
    >
      {segments.map(({ value, color }) => (
        <View
          key={color}
          style={{ width: `${(100 * value) / (total || 1)}%`, backgroundColor: COLORS[color] }}
        />
      ))}
    </View>
  );
}
