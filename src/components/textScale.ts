import { useWindowDimensions } from 'react-native';

/** For titles and figures of 28 points or more, which stay larger than fully scaled body text. */
export const MAX_TITLE_FONT_SCALE = 1.2;

const LARGE_FONT_SCALE = 1.3;

/** True when the system's text size is large enough that a layout should give its text more room. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
