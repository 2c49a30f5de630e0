import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** True at font scales where side-by-side labels no longer fit and must be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
