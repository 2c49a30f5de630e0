import { useEffect, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../utils/theme';

/**
 * Animates `progress` to 1 while `isVisible` and back to 0 afterwards. `isMounted` remains true
 * until the exit ends. Reanimated skips the animation when Reduce Motion is on.
 */
export function usePresence(isVisible: boolean) {
  const progress = useSharedValue(0);
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (!isMounted) {
      return;
    }
    progress.set(withTiming(isVisible ? 1 : 0, { duration: ANIMATION_DURATION_MS }));
    if (!isVisible) {
      const timeout = setTimeout(() => setIsMounted(false), ANIMATION_DURATION_MS);
      return () => clearTimeout(timeout);
    }
  }, [isVisible, isMounted, progress]);

  return { isMounted, progress };
}
