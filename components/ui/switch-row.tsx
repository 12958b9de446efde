import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { COLORS } from '@/constants/theme';
import { ListRow } from './list-row';

// react-native-web takes the thumb's colour for the on state from a prop of its own.
const SWITCH_COLORS = {
  trackColor: { false: COLORS.outline, true: COLORS.primary },
  thumbColor: COLORS.main,
  activeThumbColor: COLORS.main,
};

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({ label, description, value, onChange, isDisabled }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      title={label}
      subtitle={description}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={12}
          {...SWITCH_COLORS}
        />
      }
    />
  );
}
