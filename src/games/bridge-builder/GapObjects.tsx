import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  balloons,
  bed,
  bus,
  canoe,
  car,
  crayon,
  guitar,
  key,
  paperClip,
  pencil,
  skateboard,
  spoon,
} from '../../assets/art/bridge-builder';
import { Picture } from '../../components/Picture';
import type { Frame } from '../kit/geometry';
import { Tween } from '../kit/Tween';
import { getDrawnWidth } from './layout';
import type { LengthData } from './model';
import type { ObjectName } from './objects';
import { Plank } from './Plank';

/** Each drawing spans the full width of its image. */
const OBJECT_PICTURES: Record<ObjectName, number> = {
  bed,
  bus,
  canoe,
  car,
  crayon,
  guitar,
  key,
  'paper clip': paperClip,
  pencil,
  skateboard,
  spoon,
};
const OBJECT_ASPECT_RATIO = 0.4;
const BALLOONS = { width: 60, height: 84 };

interface GapObjectsProps {
  data: LengthData;
  gap: Frame;
  isBridgeLaid: boolean;
}

/** What the gap is compared with: a familiar object, or the old plank that hangs from balloons. */
export function GapObjects({ data, gap, isBridgeLaid }: GapObjectsProps): ReactNode {
  const { objectName, oldPlank } = data;
  if (objectName) {
    const height = gap.width * OBJECT_ASPECT_RATIO;
    return (
      <Tween frame={{ ...gap, y: gap.y - height, height }}>
        <Picture source={OBJECT_PICTURES[objectName]} contentFit="fill" style={StyleSheet.absoluteFill} />
      </Tween>
    );
  }
  if (!oldPlank) return null;
  const width = getDrawnWidth(data, oldPlank.length);
  const hangingX = gap.x + getDrawnWidth(data, oldPlank.offset);
  const balloonsY = gap.y - BALLOONS.height - (isBridgeLaid ? 70 : 0);
  return (
    <>
      <Tween
        frame={{ x: hangingX + (width - BALLOONS.width) / 2, y: balloonsY, ...BALLOONS }}
        opacity={isBridgeLaid ? 0 : 1}
        durationMs={700}
      >
        <Picture source={balloons} style={BALLOONS} />
      </Tween>
      <Tween frame={{ ...gap, x: isBridgeLaid ? gap.x : hangingX, width }}>
        <Plank width={width} spacing={width} variant="old" />
      </Tween>
    </>
  );
}
