import '@/global.css';
// Modules load at their first use, but a persisted store must be restored before a screen reads it.
import '@/stores/useBranchStore';
import '@/stores/useCartStore';
import '@/stores/usePayMaskStore';
import { ToastPosition, Toasts } from '@backpackapp-io/react-native-toast';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/components/shell/CrashBoundary';
import { COLORS, FONTS } from '@/constants/theme';
import { AdaptersContext, type AppAdapters } from '@/lib/adapters';
import { initializeApp } from '@/lib/initialize-app';
import { useSessionStore } from '@/stores/useSessionStore';
import { SignedInLayout } from './_layout';
import { AuthLayout } from './auth/_layout';

const TOAST_STYLE = {
  pressable: { backgroundColor: COLORS.success, borderRadius: 12, pointerEvents: 'none' },
  text: { color: COLORS.main, fontFamily: FONTS.semibold },
  indicator: { display: 'none' },
} as const;

// Clears the tab bar, or a screen's pinned button.
const TOAST_INSETS = { bottom: 80 };

function SessionGate(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });
  const isRestored = useSessionStore((state) => state.isRestored);
  const userId = useSessionStore((state) => state.session?.userId);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  // The key gives each person a new query cache and navigation state.
  return userId ? <SignedInLayout key={userId} userId={userId} /> : <AuthLayout />;
}

/** Builds the root component around the adapters that an entry point hands in. */
export function createApp(adapters: AppAdapters): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  initializeApp(adapters);

  return function App() {
    return (
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.page }}>
        <SafeAreaProvider>
          <AdaptersContext value={adapters}>
            <CrashBoundary>
              <SessionGate />
            </CrashBoundary>
          </AdaptersContext>
          <Toasts
            defaultPosition={ToastPosition.BOTTOM}
            extraInsets={TOAST_INSETS}
            defaultStyle={TOAST_STYLE}
          />
          <StatusBar style="light" />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
