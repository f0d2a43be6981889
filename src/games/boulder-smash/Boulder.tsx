import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AnimatedView } from '../../components/AnimatedView';
import { sumValues } from '../../engine/arrays';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { createCenteredFrame, getCenter, getFrameStyle } from '../kit/geometry';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { BoulderPiece } from './BoulderPiece';
import { getCartFrame, getCutOffset, getSurfaceDepth, ROLL_MS, SWING_MS, type BoulderLayout } from './layout';
import { describeCrystals, type BoulderMove, type Split } from './model';

const SPLIT_DISTANCE = 15;
const TAG_SIZE = { width: 50, height: 42 };

function ValueTag({ value, x, layout }: { value: number; x: number; layout: BoulderLayout }): ReactNode {
  const y = layout.frame.height * 0.2 + getSurfaceDepth(layout, x) / 2;
  return (
    <Box frame={createCenteredFrame({ x, y }, TAG_SIZE.width, TAG_SIZE.height)} style={styles.tag}>
      <SceneText size={30} color={palette.white}>
        {value}
      </SceneText>
    </Box>
  );
}

interface BoulderProps {
  layout: BoulderLayout;
  crystals: number[];
  move: BoulderMove;
  /** Set when the pieces roll into the carts. */
  split: Split | null;
  arePiecesLabelled: boolean;
  hasSupport: boolean;
}

/** The visual support: what each crystal is worth where there are tens, and otherwise counting numbers. */
function CrystalLabels({ layout, crystals }: Pick<BoulderProps, 'layout' | 'crystals'>): ReactNode {
  const y = layout.frame.height * 0.88;
  return crystals.map((value, index) => (
    <SceneText
      key={index}
      size={14}
      color={palette.white}
      style={[
        getFrameStyle(createCenteredFrame({ x: getCutOffset(layout, index + 0.5), y }, 20, 18)),
        styles.crystalLabel,
      ]}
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
  if (!isSplit) {
    return (
      <AnimatedView animation="popIn" style={getFrameStyle(frame)}>
        <BoulderPiece layout={layout} crystals={crystals} startIndex={0} endIndex={crystals.length} />
        {hasSupport && <CrystalLabels layout={layout} crystals={crystals} />}
        {cutIndex > 0 && (
          <Tween
            frame={{ x: getCutOffset(layout, cutIndex) - 1.5, y: 20, width: 3, height: frame.height - 26 }}
            durationMs={120}
            style={styles.chalkLine}
          />
        )}
        <ValueTag value={sumValues(crystals)} x={frame.width / 2} layout={layout} />
      </AnimatedView>
    );
  }
  const pieces = [
    { side: 'left', direction: -1, startIndex: 0, endIndex: cutIndex },
    { side: 'right', direction: 1, startIndex: cutIndex, endIndex: crystals.length },
  ];
  return pieces.map(({ side, direction, startIndex, endIndex }) => {
    const value = sumValues(crystals.slice(startIndex, endIndex));
    const centerX = Math.round(getCutOffset(layout, (startIndex + endIndex) / 2));
    const cartCenter = getCenter(getCartFrame(split?.loadedSide === side ? 0 : 1, sceneHeight));
    const position = split
      ? { x: cartCenter.x - centerX, y: cartCenter.y + 6 - frame.height / 2 }
      : { x: frame.x + direction * SPLIT_DISTANCE };
    return (
      <Tween
        key={side}
        frame={{ ...frame, ...position }}
        from={{ x: frame.x, y: frame.y, rotation: 0, scale: 1 }}
        rotation={direction * (split ? 180 : 5)}
        scale={split ? 0 : 1}
        delayMs={split ? 0 : SWING_MS}
        durationMs={split ? ROLL_MS : 320}
        easing={split ? 'accelerate' : 'overshoot'}
        style={{ transformOrigin: `${centerX}px 50%` }}
      >
        <Box frame={{ ...frame, x: 0, y: 0 }} label={`The ${side} piece: ${describeCrystals(value)}`}>
          <BoulderPiece layout={layout} crystals={crystals} startIndex={startIndex} endIndex={endIndex} />
        </Box>
        {arePiecesLabelled && <ValueTag value={value} x={centerX} layout={layout} />}
      </Tween>
    );
  });
}

const styles = StyleSheet.create({
  chalkLine: { borderRadius: radii.pill, backgroundColor: palette.white },
  tag: { borderRadius: radii.medium, backgroundColor: '#4B4568' },
  crystalLabel: { overflow: 'hidden', borderRadius: radii.small, backgroundColor: '#35206B' },
});
