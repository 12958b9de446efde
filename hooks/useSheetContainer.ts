import {
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
  useEffect,
  useState,
} from 'react';
import { create } from 'zustand';

// Longer than a sheet's closing animation.
const REMOVAL_DELAY_MS = 600;

interface SheetContainer {
  Component: ComponentType<PropsWithChildren>;
  removeContent(): void;
}

function createSheetContainer(): SheetContainer {
  const useIsRemoved = create(() => false);
  return {
    Component: ({ children }): ReactNode => (useIsRemoved() ? null : children),
    removeContent: () => useIsRemoved.setState(true),
  };
}

/**
 * A `containerComponent` that removes the sheet once the modal in `modalRef` has unmounted. BottomSheetModal
 * leaves a sheet that is still opening at that moment on screen, where nothing can close it.
 */
export function useSheetContainer(modalRef: RefObject<unknown>): ComponentType<PropsWithChildren> {
  const [container] = useState(createSheetContainer);
  useEffect(() => {
    function removeIfUnmounted(): void {
      if (!modalRef.current) container.removeContent();
    }
    return () => void setTimeout(removeIfUnmounted, REMOVAL_DELAY_MS);
  }, [container, modalRef]);
  return container.Component;
}
