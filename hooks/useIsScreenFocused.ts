import { NavigationContext } from '@react-navigation/native';
import { startTransition, useContext, useEffect, useState } from 'react';

/**
 * Unlike `useIsFocused`, also works outside a screen (in a sheet or above the navigator), where it is true,
 * and changes in a transition, so that rendering both screens again does not delay the navigation's first frame.
 */
export function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const [isFocused, setIsFocused] = useState(() => navigation?.isFocused() ?? true);

  useEffect(() => {
    if (!navigation) return;
    const updateFocus = (): void => startTransition(() => setIsFocused(navigation.isFocused()));
    // Focus can change between the first render and this effect.
    updateFocus();
    const removeFocusListener = navigation.addListener('focus', updateFocus);
    const removeBlurListener = navigation.addListener('blur', updateFocus);
    return () => {
      removeFocusListener();
      removeBlurListener();
    };
  }, [navigation]);

  return isFocused;
}
