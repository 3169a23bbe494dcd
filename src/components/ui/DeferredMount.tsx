import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts `children` in a background render, so that the rest of a screen paints first. */
export function DeferredMount({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
