import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { Button } from './button';
import { IconBadge } from './icon';
import { Text } from './text';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, description, tone, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-4 py-6">
      <IconBadge icon={icon} tone={tone} />
      <Text variant="strong" className="text-center">
        {title}
      </Text>
      {description ? (
        <Text variant="caption" className="text-center">
          {description}
        </Text>
      ) : null}
      {action && <Button className="mt-2 px-8" {...action} />}
    </View>
  );
}
