import {
  Children,
  type PropsWithChildren,
  type ReactElement,
  startTransition,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useWindowDimensions, View } from 'react-native';

/** About one screen of a dictionary entry. */
const OFFSCREEN_BATCH_SIZE = 8;
/** React throws after 50 nested updates, which a hidden column would reach because it never fills the screen. */
const MAX_SYNCHRONOUS_COUNT = 30;

/**
 * Mounts the children that fill the screen before the first paint, and the others in interruptible batches.
 * A long page then opens as fast as a short one.
 */
export function IncrementalColumn({ children }: PropsWithChildren): ReactElement {
  const columnRef = useRef<View>(null);
  const windowHeight = useWindowDimensions().height;
  const [mountedCount, setMountedCount] = useState(1);
  const childList = Children.toArray(children);

  useLayoutEffect(() => {
    if (!columnRef.current || mountedCount >= childList.length) return;
    const isScreenFull = columnRef.current.getBoundingClientRect().bottom >= windowHeight;
    if (!isScreenFull && mountedCount < MAX_SYNCHRONOUS_COUNT) setMountedCount(mountedCount + 1);
    else startTransition(() => setMountedCount(mountedCount + OFFSCREEN_BATCH_SIZE));
  }, [mountedCount, childList.length, windowHeight]);

  return <View ref={columnRef}>{childList.slice(0, mountedCount)}</View>;
}
