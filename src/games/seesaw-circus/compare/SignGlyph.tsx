import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../../../styles/theme';
import type { Sign } from './model';

const SIGN_PATHS: Record<Sign, string> = {
  '<': 'M31 8L7 20L31 32',
  '=': 'M8 14H32M8 26H32',
  '>': 'M9 8L33 20L9 32',
};

/** Drawn rather than typeset, so that the open side is wide and unmistakable. */
export function SignGlyph({ sign, size }: { sign: Sign; size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 40 40">
      <Path
        d={SIGN_PATHS[sign]}
        fill="none"
        stroke={palette.ink}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
