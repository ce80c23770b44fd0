import { createContext, startTransition, use, useEffect, useState, type ReactNode } from 'react';

import { useTextScale } from '@/theme/text-scale';

import { runWhenIdle } from './idle';

/** How much of a `Page`'s content fits in the window, at most. */
export const ViewportHeightContext = createContext(0);

interface DeferredProps {
  /** The least distance of `children` from the top of their page, in any window at the standard text size. */
  minOffset?: number;
  children: ReactNode;
}

/** Mounts `children` at once if they can be on the first screen, and otherwise in idle time. */
export function Deferred({ minOffset = Infinity, children }: DeferredProps): ReactNode {
  const canBeVisible = minOffset * Math.min(1, useTextScale()) <= use(ViewportHeightContext);
  const [isMounted, setIsMounted] = useState(canBeVisible);
  useEffect(() => {
    if (!isMounted) return runWhenIdle(() => startTransition(() => setIsMounted(true)));
  }, [isMounted]);
  return isMounted ? children : null;
}
