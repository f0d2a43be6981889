import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH } from '../styles/theme';

const TABLET_ART_SCALE = 1.5;

/** The multiplier for a screen's main pictures, which look lost on a tablet at a phone's size. */
export function useArtScale(): number {
  return useWindowDimensions().width > MAX_CONTENT_WIDTH ? TABLET_ART_SCALE : 1;
}
