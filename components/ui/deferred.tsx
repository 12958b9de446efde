import { type ReactNode, useDeferredValue } from 'react';

/** Mounts its children in the background, after the rest of the screen has appeared. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
