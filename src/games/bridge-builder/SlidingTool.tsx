import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii } from '../../styles/theme';
import { DragArea } from '../kit/DragArea';
import { SCENE_WIDTH, type Frame, type Point } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { Ruler, RULER_HEIGHT } from '../kit/Ruler';
import type { RulerScale } from '../kit/rulerScale';
import { Tween } from '../kit/Tween';
import { useSoundEffect } from '../kit/useSoundEffect';
import { getRulerScale, snapRulerOffset } from './layout';
import type { LengthData } from './model';
import { UNITS, type Tool, type Unit } from './tools';

const TAP_DISTANCE = 8;
const TOOL_COLORS: Record<Unit, string> = {
  inch: '#FFE27A',
  foot: '#FFD0DE',
  yard: '#DCCBFF',
  centimeter: '#C5F5C0',
  meter: '#FFDDB0',
};

/** `start` and `end` are in intervals from the tool's first mark. */
function describeSpan(name: string, start: number, end: number, scale: RulerScale): string {
  if (start < 0) return `The ${name} starts before the first mark.`;
  if (Math.round(end) > scale.intervalCount) return `The ${name} ends past the last mark.`;
  if (end - start < 1) return `The ${name} is shorter than one space.`;
  const getValue = (position: number): number => scale.firstValue + Math.round(position) * scale.step;
  return `The ${name} goes from mark ${getValue(start)} to mark ${getValue(end)}.`;
}

interface SlidingToolProps {
  data: LengthData;
  tool: Tool;
  gap: Frame;
  top: number;
  offset: number;
  isStartFocused: boolean;
  onSlide(offset: number): void;
}

/** The tool under the gap. A drag slides it mark by mark; a tap lines it up with the gap, then with the old plank. */
export function SlidingTool({
  data,
  tool,
  gap,
  top,
  offset,
  isStartFocused,
  onSlide,
}: SlidingToolProps): ReactNode {
  const playEffect = useSoundEffect();
  const dragRef = useRef({ startOffset: offset, hasMoved: false });
  const scale = getRulerScale(data, tool);
  const { oldPlank } = data;
  const { plural } = UNITS[tool.unit];

  const setRulerOffset = (position: number): void => {
    const snappedOffset = snapRulerOffset(position, scale.spacing, gap);
    if (snappedOffset === offset) return;
    playEffect(snappedOffset === 0 ? 'clink' : 'tap');
    onSlide(snappedOffset);
  };
  const handlePress = (): void => {
    dragRef.current = { startOffset: offset, hasMoved: false };
  };
  const handleMove = (point: Point, start: Point): void => {
    if (Math.abs(point.x - start.x) > TAP_DISTANCE) dragRef.current.hasMoved = true;
    setRulerOffset(dragRef.current.startOffset + (point.x - start.x) / scale.spacing);
  };
  const handleRelease = (): void => {
    if (!dragRef.current.hasMoved) setRulerOffset(oldPlank && offset === 0 ? oldPlank.offset : 0);
  };

  const descriptions = [
    `${tool.name} in ${plural}.`,
    describeSpan('gap', -offset, gap.width / scale.spacing - offset, scale),
  ];
  if (oldPlank) {
    const start = oldPlank.offset - offset;
    descriptions.push(describeSpan('old plank', start, start + oldPlank.length, scale));
  }
  const handY = top + RULER_HEIGHT - 14;

  return (
    <>
      <Tween
        frame={{ x: gap.x + offset * scale.spacing, y: top, width: SCENE_WIDTH, height: RULER_HEIGHT }}
        durationMs={140}
        easing="decelerate"
      >
        <Ruler {...scale} unitName={plural} color={TOOL_COLORS[tool.unit]} />
        {isStartFocused && <View style={styles.focusRing} />}
      </Tween>
      <DragArea
        label={descriptions.join(' ')}
        frame={{ x: 0, y: gap.y - 10, width: SCENE_WIDTH, height: 92 }}
        onPress={handlePress}
        onMove={handleMove}
        onRelease={handleRelease}
        onAdjust={(direction) => setRulerOffset(offset + direction)}
      />
      {data.initialRulerOffset !== 0 && (
        <GuideHand
          controlId="bridge-builder/ruler"
          from={{ x: 200, y: handY }}
          to={{ x: 200 - data.initialRulerOffset * scale.spacing, y: handY }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  focusRing: {
    position: 'absolute',
    left: -15,
    top: -22,
    width: 30,
    height: 60,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: palette.danger,
  },
});
