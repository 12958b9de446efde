import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsWide } from '@/hooks/useIsWide';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { cn } from '@/lib/cn';
import { IconButton } from './button';
import { OfflineBanner } from './offline-banner';
import { Text } from './text';

export interface ScreenProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  /** Under the title, such as the branch switcher. */
  subtitle?: ReactNode;
  /** Buttons at the right of the header. */
  actions?: ReactNode;
  /** Pinned under the content, above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls itself, as a `PagedList` does. */
  isScrollable?: boolean;
  /** Uses a tablet's whole width instead of a centred column. */
  isFullWidth?: boolean;
  /** By default every screen outside the tabs has one. */
  hasBackButton?: boolean;
  children: ReactNode;
}

/** The padded, scrolling body of a screen or of a detail pane. */
export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  const refreshControl = useRefreshControl();
  return (
    <ScrollView tabIndex={0} refreshControl={refreshControl} keyboardShouldPersistTaps="handled">
      <View className="gap-3 px-4 pb-4">{children}</View>
    </ScrollView>
  );
}

/** The frame of every screen: safe areas, header, offline banner and keyboard handling. */
export function Screen({
  title,
  overline,
  subtitle,
  actions,
  footer,
  isScrollable = true,
  isFullWidth,
  hasBackButton,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isTab && !isWide ? 0 : insets.bottom;

  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingBottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className={cn('w-full flex-1 self-center', !isFullWidth && 'max-w-3xl')}>
          <View className="min-h-[72px] flex-row items-center gap-2 px-4 py-3">
            {(hasBackButton ?? !isTab) && (
              <IconButton
                icon={ArrowLeft}
                label={t('common.back')}
                onPress={goBack}
                className="-ml-3 -mr-1 bg-transparent"
              />
            )}
            <View className="flex-1">
              {overline ? <Text variant="caption">{overline}</Text> : null}
              <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
              {subtitle}
            </View>
            {actions}
          </View>
          <OfflineBanner />
          <View className="flex-1">{isScrollable ? <ScrollBody>{children}</ScrollBody> : children}</View>
          {footer ? <View className="gap-3 border-t border-divider p-4">{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
