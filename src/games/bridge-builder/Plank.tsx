import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { SceneSvg } from '../kit/SceneSvg';
import { PLANK_HEIGHT } from './layout';

const COLORS = {
  fresh: { fill: '#FFC46B', stripe: '#E8963A', edge: '#7C4416' },
  old: { fill: '#B5533C', stripe: '#B5533C', edge: '#5F2416' },
  guide: { fill: '#FFFFFF', stripe: '#7FE3F0', edge: '#00707F' },
};

interface PlankProps {
  width: number;
  /** The width of one stripe, which stands for one interval of the tool. */
  spacing: number;
  variant: keyof typeof COLORS;
}

export function Plank({ width, spacing, variant }: PlankProps): ReactNode {
  const { fill, stripe, edge } = COLORS[variant];
  return (
    <SceneSvg width={width} height={PLANK_HEIGHT}>
      <Rect width={width} height={PLANK_HEIGHT} fill={fill} />
      <Path
        d={`M0 ${PLANK_HEIGHT / 2}H${width}`}
        stroke={stripe}
        strokeWidth={PLANK_HEIGHT}
        strokeDasharray={[spacing, spacing]}
      />
      <Rect width={width} height={PLANK_HEIGHT} fill="none" stroke={edge} strokeWidth={4} />
    </SceneSvg>
  );
}
