import { StackActions, useNavigation } from '@react-navigation/native';
import { HOME_SCREENS } from '@/lib/navigation';
import { useSessionStore } from '@/stores/useSessionStore';

/** Goes back, or home from a screen that a deep link opened. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const activeRole = useSessionStore((state) => state.activeRole);
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.dispatch(StackActions.replace(HOME_SCREENS[activeRole]));
  };
}
