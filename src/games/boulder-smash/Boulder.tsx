import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sumValues } from '../../engine/arrays';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { createCenteredFrame, getCenter, getFrameStyle } from '../kit/geometry';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { BoulderPiece } from './BoulderPiece';
import { getCutOffset, getWagonFrame, type BoulderLayout } from './layout';
import { describeCrystals, type BoulderMove, type Split } from './model';

const SPLIT_DISTANCE = 14;
const TAG_SIZE = { width: 40, height: 28 };

function ValueTag({ value, x, y }: { value: number; x: number; y: number }): ReactNode {
  return (
    <Box frame={createCenteredFrame({ x, y }, TAG_SIZE.width, TAG_SIZE.height)} style={styles.tag}>
      <SceneText size={20}>{value}</SceneText>
    </Box>
  );
}

interface BoulderProps {
  layout: BoulderLayout;
  crystals: number[];
  move: BoulderMove;
  /** Set when the pieces roll into the wagons. */
  split: Split | null;
  arePiecesLabelled: boolean;
  hasSupport: boolean;
}

/** The visual support: what each crystal is worth where there are tens, and otherwise counting numbers. */
function CrystalLabels({ layout, crystals }: Pick<BoulderProps, 'layout' | 'crystals'>): ReactNode {
  return crystals.map((value, index) => (
    <SceneText
      key={index}
      size={14}
      style={getFrameStyle({ x: getCutOffset(layout, index), y: 10, width: layout.stride, height: 18 })}
    >
      {crystals.includes(10) ? value : index + 1}
    </SceneText>
  ));
}

/** The whole boulder with a chalk line under the chisel, or its two pieces. */
export function Boulder({
  layout,
  crystals,
  move: { cutIndex, isSplit },
  split,
  arePiecesLabelled,
  hasSupport,
}: BoulderProps): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const { frame } = layout;
  const tagY = frame.height - TAG_SIZE.height / 2;
  if (!isSplit) {
    return (
      <Box frame={frame}>
        <BoulderPiece layout={layout} crystals={crystals} startIndex={0} endIndex={crystals.length} />
        {hasSupport && <CrystalLabels layout={layout} crystals={crystals} />}
        {cutIndex > 0 && (
          <Tween
            frame={{ x: getCutOffset(layout, cutIndex) - 1.5, y: 6, width: 3, height: frame.height - 10 }}
            durationMs={120}
            style={styles.chalkLine}
          />
        )}
        <ValueTag value={sumValues(crystals)} x={frame.width / 2} y={tagY} />
      </Box>
    );
  }
  const pieces = [
    { side: 'left', direction: -1, startIndex: 0, endIndex: cutIndex },
    { side: 'right', direction: 1, startIndex: cutIndex, endIndex: crystals.length },
  ];
  return pieces.map(({ side, direction, startIndex, endIndex }) => {
    const value = sumValues(crystals.slice(startIndex, endIndex));
    const centerX = Math.round(getCutOffset(layout, (startIndex + endIndex) / 2));
    const wagonFrame = getWagonFrame(split?.loadedSide === side ? 0 : 1, sceneHeight);
    const position = split
      ? { x: getCenter(wagonFrame).x - centerX, y: wagonFrame.y + 24 - frame.height / 2 }
      : { x: frame.x + direction * SPLIT_DISTANCE };
    return (
      <Tween
        key={side}
        frame={{ ...frame, ...position }}
        from={{ x: frame.x, y: frame.y, rotation: 0, scale: 1 }}
        rotation={direction * (split ? 180 : 1.5)}
        scale={split ? 0 : 1}
        durationMs={split ? 550 : 300}
        easing={split ? 'accelerate' : 'overshoot'}
        style={{ transformOrigin: `${centerX}px 50%` }}
      >
        <Box frame={{ ...frame, x: 0, y: 0 }} label={`The ${side} piece: ${describeCrystals(value)}`}>
          <BoulderPiece layout={layout} crystals={crystals} startIndex={startIndex} endIndex={endIndex} />
        </Box>
        {arePiecesLabelled && <ValueTag value={value} x={centerX} y={tagY} />}
      </Tween>
    );
  });
}

const styles = StyleSheet.create({
  chalkLine: { borderRadius: radii.pill, backgroundColor: palette.white },
  tag: { borderRadius: radii.pill, borderWidth: 2, borderColor: '#433D5C', backgroundColor: palette.white },
});
