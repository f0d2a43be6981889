import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the surrounding control carries the accessibility label. */
export function Icon({ name, color, size = 24 }: IconProps): ReactNode {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}
