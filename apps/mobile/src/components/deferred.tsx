import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a second, low-priority render, so that content below the fold does not delay its screen. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
