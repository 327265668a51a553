import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_FONT_SCALE = 1.35;

/** True when text is so large that side-by-side content should be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FONT_SCALE;
}
