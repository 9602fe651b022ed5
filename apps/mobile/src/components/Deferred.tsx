import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in a second, interruptible render. For content that starts below the bottom of the screen. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
