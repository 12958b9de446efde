import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import Search from 'lucide-react-native/icons/search';
import { type ComponentType, type ReactElement, type ReactNode, type Ref, useContext, useState } from 'react';
import { Platform, TextInput, type TextInputProps, type TextStyle, View } from 'react-native';
import { COLORS, FONTS } from '@/constants/theme';
import { LIMITS } from '@/contract/limits';
import { cn } from '@/lib/cn';
import { Icon } from './icon';
import { IsInSheetContext } from './sheet';
import { Text } from './text';

export const INPUT_FRAME = 'min-h-12 flex-row items-center gap-2 rounded-xl border border-input bg-page px-3';

// A style object, because NativeWind does not style BottomSheetTextInput.
const TEXT_STYLE: TextStyle = {
  flex: 1,
  minWidth: 0,
  paddingVertical: 12,
  color: COLORS.main,
  fontFamily: FONTS.normal,
  fontSize: 16,
  outlineWidth: 0,
  outlineStyle: 'solid',
};
const MULTILINE_STYLE: TextStyle = { minHeight: 88, textAlignVertical: 'top' };

type NativeInputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface InputProps extends NativeInputProps {
  /** The accessible name. `FormField` also shows it above the input. */
  label: string;
  icon?: LucideIcon;
  /** A unit after the text, such as ₫. */
  suffix?: ReactNode;
  isInvalid?: boolean;
}

export function Input({
  label,
  icon,
  suffix,
  isInvalid,
  className,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  // BottomSheetTextInput lifts its sheet above the keyboard, and throws in a browser.
  const liftsSheet = useContext(IsInSheetContext) && Platform.OS !== 'web';
  const NativeInput = (liftsSheet ? BottomSheetTextInput : TextInput) as ComponentType<NativeInputProps>;

  return (
    <View className={cn(INPUT_FRAME, isFocused && 'border-link', isInvalid && 'border-negative', className)}>
      {icon && <Icon icon={icon} color="muted" size={18} />}
      <NativeInput
        aria-label={label}
        placeholderTextColor={COLORS.muted}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        style={[TEXT_STYLE, props.multiline && MULTILINE_STYLE, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {suffix ? <Text tone="muted">{suffix}</Text> : null}
    </View>
  );
}

export function SearchInput(props: InputProps): ReactElement {
  return (
    <Input
      icon={Search}
      placeholder={props.label}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={LIMITS.nameLength}
      {...props}
    />
  );
}
