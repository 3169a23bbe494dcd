import { startTransition, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

interface DeferredMountProps extends PropsWithChildren {
  /** Shows `children` without waiting for the background render. */
  isUrgent?: boolean;
}

/**
 * Mounts `children` in a background render, so that the rest of a screen paints first. The initial value of
 * `useDeferredValue` would not do, since React skips it inside a render that is itself deferred.
 */
export function DeferredMount({ isUrgent = false, children }: DeferredMountProps): ReactNode {
  const [isMounted, setIsMounted] = useState(isUrgent);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return (isMounted || isUrgent) && children;
}
