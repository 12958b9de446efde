import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { Text, type TextProps } from './text';

// A longer figure does not fit a 360 px screen at the hero size.
const MAX_HERO_LENGTH = 14;

interface FigureCardProps {
  label: string;
  value: string;
  tone?: TextProps['tone'];
  caption?: string;
  /** Beside the label, such as a status pill. */
  badge?: ReactNode;
  children?: ReactNode;
}

/** The main figure of a screen. */
export function FigureCard({ label, value, tone, caption, badge, children }: FigureCardProps): ReactElement {
  return (
    <Card>
      <View className="gap-1">
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="caption" className="shrink">
            {label}
          </Text>
          {badge}
        </View>
        <Text variant={value.length > MAX_HERO_LENGTH ? 'title' : 'hero'} tone={tone}>
          {value}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
      {children}
    </Card>
  );
}
