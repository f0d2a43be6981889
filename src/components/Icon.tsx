import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactNode } from 'react';
import iconGlyphs from '../assets/fonts/iconGlyphs.json';
import iconFont from '../assets/fonts/IoniconsSubset.ttf';

/** To use another Ionicons name, write it in the code and run `npm run fonts`. */
export type IconName = keyof typeof iconGlyphs;

const Ionicons = createIconSet<IconName, 'IoniconsSubset'>(iconGlyphs, 'IoniconsSubset', iconFont);

export const ICON_FONT_SOURCE = Ionicons.font;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the surrounding control carries the accessibility label. */
export function Icon({ name, color, size = 24 }: IconProps): ReactNode {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}
