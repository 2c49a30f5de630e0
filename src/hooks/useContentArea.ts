import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../utils/theme';

/** Returns the padding that centers a column of at most `maxWidth` inside the safe area. */
export function useContentArea(maxWidth: number) {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const safeWidth = frame.width - insets.left - insets.right;
  const width = Math.min(maxWidth, safeWidth - 2 * sizes.screenMargin);
  const margin = (safeWidth - width) / 2;
  const paddingBottom = Math.max(insets.bottom + spacing.xxs, sizes.screenMargin);
  return {
    width,
    padding: {
      paddingLeft: insets.left + margin,
      paddingRight: insets.right + margin,
      paddingBottom,
    },
  };
}
