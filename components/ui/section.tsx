import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { Text } from './text';

interface SectionProps {
  title: string;
  action?: { label: string; onPress(): void };
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-3">
      <View className="flex-row items-center justify-between gap-3 pt-1">
        <Text role="heading" variant="section" className="shrink">
          {title}
        </Text>
        {action && <Button variant="link" className="-my-2" {...action} />}
      </View>
      {children}
    </View>
  );
}
