import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { bin as binArt } from '../../assets/art/shape-factory';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { getFrameStyle, type Frame } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { SceneText } from '../kit/SceneText';
import { TapTarget } from '../kit/TapTarget';
import { Tween } from '../kit/Tween';
import { VerdictBadge } from '../kit/VerdictBadge';
import { isInCategory, type Category, type Piece } from './model';
import { PiecePicture } from './PiecePicture';

const PIECE_SIZE = 52;
const SHIPPING_DISTANCE = 480;
const MAX_LABEL_SIZE = 18;
/** Average glyph width ÷ font size, with an allowance for the label's margins. */
const GLYPH_WIDTH_RATIO = 0.56;

interface BinProps {
  category: Category;
  frame: Frame;
  contents: { piece: Piece; pieceIndex: number }[];
  isHighlighted: boolean;
  onPress(): void;
  onPressPiece(pieceIndex: number): void;
}

/** A cart that rolls away with a right answer, and shakes when it holds a shape that does not belong. */
export function Bin({
  category,
  frame,
  contents,
  isHighlighted,
  onPress,
  onPressPiece,
}: BinProps): ReactNode {
  const { phase } = useSceneState();
  const { label } = category;
  const isRight = contents.every(({ piece }) => isInCategory(piece.figure, category));
  const isRejected = phase === 'wrong' && !isRight;
  const isShipping = !useReducedMotion() && phase === 'right';
  const localFrame = { ...frame, x: 0, y: 0 };
  return (
    <Tween
      frame={{ ...frame, x: frame.x + (isShipping ? SHIPPING_DISTANCE : 0) }}
      delayMs={600}
      durationMs={800}
      easing="accelerate"
    >
      <AnimatedView animation={isRejected ? 'wobble' : null} style={getFrameStyle(localFrame)}>
        <TapTarget
          label={`Bin: ${label}`}
          frame={localFrame}
          soundEffect="thud"
          onPress={onPress}
          style={isHighlighted && styles.highlighted}
        >
          <Picture source={binArt} contentFit="fill" style={StyleSheet.absoluteFill} />
          <Box frame={{ x: 5, y: 117, width: frame.width - 10, height: 38 }}>
            <SceneText
              size={Math.min(MAX_LABEL_SIZE, frame.width / ((label.length + 1) * GLYPH_WIDTH_RATIO))}
            >
              {label}
            </SceneText>
          </Box>
        </TapTarget>
        {contents.map(({ piece, pieceIndex }, index) => (
          <TapTarget
            key={pieceIndex}
            label={`Take shape ${pieceIndex + 1} out of ${label}`}
            soundEffect="undo"
            frame={{
              x: frame.width / 2 + ((index % 2) - 1) * PIECE_SIZE,
              y: 60 - Math.floor(index / 2) * PIECE_SIZE,
              width: PIECE_SIZE,
              height: PIECE_SIZE,
            }}
            onPress={() => onPressPiece(pieceIndex)}
          >
            <AnimatedView animation="popIn">
              <PiecePicture
                piece={piece}
                pieceIndex={pieceIndex}
                size={PIECE_SIZE}
                hasCornerDots={isRejected}
              />
            </AnimatedView>
          </TapTarget>
        ))}
        {(phase === 'right' || isRejected) && (
          <VerdictBadge center={{ x: frame.width / 2, y: 0 }} isRight={isRight} />
        )}
      </AnimatedView>
    </Tween>
  );
}

const styles = StyleSheet.create({
  highlighted: {
    borderRadius: radii.medium,
    backgroundColor: palette.gold,
    boxShadow: `0 0 8px 3px ${palette.gold}`,
  },
});
