import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { clampValue } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import {
  getBoardFrame,
  getBoardSpacing,
  getDrawnWidth,
  getGapFrame,
  getRulerScale,
  PLANK_HEIGHT,
} from './layout';
import { measureGap, type LengthData } from './model';
import { Plank } from './Plank';
import type { Tool } from './tools';

export const PLANK_FLIGHT_MS = 400;
/** A plank in a far too small or too large unit stays visible, and is not drawn far past the screen. */
const DRAWN_WIDTH = { min: 4, max: 480 };
const SHORT_PLANK_ROTATION = 24;

interface CutPlankProps {
  data: LengthData;
  tool: Tool;
  length: number;
  /** Planks for the same gap are stacked in rows. */
  rowIndex: number;
  location: 'bench' | 'gap' | 'hidden';
}

/** The piece left of the saw. In the gap, a short one tips into the canyon and a long one rests on the far cliff. */
export function CutPlank({ data, tool, length, rowIndex, location }: CutPlankProps): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const { phase } = useSceneState();
  const gap = getGapFrame(data, sceneHeight);
  const isInGap = location === 'gap';
  const spacing = isInGap ? getRulerScale(data, tool).spacing : getBoardSpacing(data, tool);
  const width = clampValue((length / tool.step) * spacing, DRAWN_WIDTH.min, DRAWN_WIDTH.max);
  const oldLength = data.oldPlank?.length ?? 0;
  const oldWidth = getDrawnWidth(data, oldLength);
  const { x, y } = isInGap
    ? { x: gap.x + oldWidth, y: gap.y + rowIndex * PLANK_HEIGHT }
    : getBoardFrame(sceneHeight);

  const getRotation = (): number => {
    const excess = oldLength + length - measureGap(data, tool);
    if (phase !== 'wrong' || data.task === 'estimate' || excess === 0) return 0;
    return excess < 0
      ? SHORT_PLANK_ROTATION
      : (-Math.atan(PLANK_HEIGHT / (gap.width - oldWidth)) * 180) / Math.PI;
  };

  return (
    <Tween
      frame={{ x, y, width, height: PLANK_HEIGHT }}
      opacity={location === 'hidden' || length === 0 ? 0 : 1}
      durationMs={isInGap ? PLANK_FLIGHT_MS : 0}
      style={styles.plank}
    >
      <Tween
        frame={{ x: 0, y: 0, width, height: PLANK_HEIGHT }}
        rotation={getRotation()}
        delayMs={isInGap ? PLANK_FLIGHT_MS + 300 : 0}
        easing="overshoot"
        style={styles.hinge}
      >
        <Plank width={width} spacing={spacing} variant="fresh" />
      </Tween>
    </Tween>
  );
}

const styles = StyleSheet.create({
  plank: { pointerEvents: 'none' },
  hinge: { transformOrigin: 'left bottom' },
});
