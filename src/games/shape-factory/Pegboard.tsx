import { useRef, type ReactNode } from 'react';
import { pegboard } from '../../assets/art/shape-factory';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { getElement } from '../../engine/arrays';
import { formatCount } from '../../engine/words';
import { AnswerSign } from '../kit/AnswerSign';
import { Box } from '../kit/Box';
import { DragArea } from '../kit/DragArea';
import { clampValue, getFrameStyle, type Point } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { getDistance, isSamePoint } from '../kit/polygon';
import { SceneButton } from '../kit/SceneButton';
import { useSceneLayout } from '../kit/Stage';
import { useSoundEffect } from '../kit/useSoundEffect';
import type { SceneProps } from '../types';
import { isSelfIntersecting, listCorners } from './band';
import { BandPicture } from './BandPicture';
import { EXAMPLE_BANDS } from './figures';
import { findNearestPeg, getBoardFrame, getPegCenter, PEG_SPACING } from './layout';
import { describeFigure, getSpecificName, type ShapesData, type ShapesMove } from './model';

/** Small enough that a slanted trace passes between the pegs beside it. */
const TRACE_RADIUS = 20;

interface Stroke {
  /** Kept here because touch events can arrive faster than `move` re-renders. */
  pegs: Point[];
  /** The index in `pegs` of the peg that was pressed, or −1 when the stroke began on a free peg. */
  heldIndex: number;
  hasChanged: boolean;
}

function describeBand(pegs: Point[]): string {
  const corners = listCorners(pegs);
  if (corners.length < 3 || isSelfIntersecting(pegs)) return `band on ${formatCount(pegs.length, 'peg')}`;
  return describeFigure({ type: 'flat', corners });
}

/** A tap hooks or unhooks a peg. A drag traces the band over free pegs, or moves a corner of a closed band. */
export function Pegboard({
  item,
  move,
  phase,
  focus,
  onChange,
}: SceneProps<ShapesData, ShapesMove>): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const playEffect = useSoundEffect();
  const strokeRef = useRef<Stroke>({ pegs: [], heldIndex: -1, hasChanged: false });
  const frame = getBoardFrame(sceneHeight);
  const isJudged = phase === 'right' || phase === 'wrong';
  const convertToBoardPoint = ({ x, y }: Point): Point => ({ x: x - frame.x, y: y - frame.y });

  const hookPeg = (peg: Point): void => {
    const { pegs, heldIndex } = strokeRef.current;
    if (pegs.some((other) => isSamePoint(other, peg))) return;
    // A drag from the last peg extends the band, so that a shape can be drawn one side at a time.
    const isMovingCorner = pegs.length >= 3 && heldIndex >= 0 && heldIndex < pegs.length - 1;
    const nextPegs = isMovingCorner
      ? pegs.map((other, index) => (index === heldIndex ? peg : other))
      : [...pegs, peg];
    strokeRef.current = { pegs: nextPegs, heldIndex: isMovingCorner ? heldIndex : -1, hasChanged: true };
    playEffect('pop');
    onChange({ ...move, pegs: nextPegs });
  };
  const startStroke = (point: Point): void => {
    const peg = findNearestPeg(convertToBoardPoint(point));
    const heldIndex = move.pegs.findIndex((other) => isSamePoint(other, peg));
    strokeRef.current = { pegs: move.pegs, heldIndex, hasChanged: false };
    hookPeg(peg);
  };
  const continueStroke = (point: Point): void => {
    const boardPoint = convertToBoardPoint(point);
    const peg = findNearestPeg(boardPoint);
    if (getDistance(boardPoint, getPegCenter(peg)) <= TRACE_RADIUS) hookPeg(peg);
  };
  const finishStroke = (point: Point, start: Point): void => {
    const { pegs, heldIndex, hasChanged } = strokeRef.current;
    if (getDistance(point, start) > TRACE_RADIUS) {
      hookPeg(findNearestPeg(convertToBoardPoint(point)));
    } else if (!hasChanged && !(heldIndex === 0 && pegs.length >= 3)) {
      // The first peg is exempt, because children tap it again to close the shape.
      playEffect('undo');
      onChange({ ...move, pegs: pegs.filter((_, index) => index !== heldIndex) });
    }
  };
  const stepExampleBand = (direction: number): void => {
    const index = clampValue(EXAMPLE_BANDS.indexOf(move.pegs) + direction, 0, EXAMPLE_BANDS.length - 1);
    onChange({ ...move, pegs: getElement(EXAMPLE_BANDS, index) });
  };

  return (
    <>
      <Picture
        source={pegboard}
        style={getFrameStyle({
          x: frame.x - 10,
          y: frame.y - 10,
          width: frame.width + 20,
          height: frame.height + 20,
        })}
      />
      <Box frame={frame}>
        <AnimatedView animation={phase === 'wrong' ? 'wobble' : null}>
          {move.pegs.length > 0 && (
            <BandPicture
              pegs={move.pegs}
              isFilled={phase === 'right'}
              areCornersMarked={item.hasSupport}
              areCornersNumbered={isJudged || focus === 'corners'}
            />
          )}
        </AnimatedView>
      </Box>
      {phase === 'right' && (
        <AnswerSign
          frame={{ x: 70, y: frame.y - 34, width: 220, height: 44 }}
          text={getSpecificName(listCorners(move.pegs))}
          fontSize={24}
        />
      )}
      <DragArea
        label={`Pegboard: ${describeBand(move.pegs)}`}
        frame={frame}
        onPress={startStroke}
        onMove={continueStroke}
        onRelease={finishStroke}
        onAdjust={stepExampleBand}
      />
      <SceneButton
        label="Take the band off"
        icon="refresh"
        variant="neutral"
        isLabelHidden
        soundEffect="undo"
        frame={{ x: 288, y: sceneHeight - 74, width: 64, height: 64 }}
        onPress={() => onChange({ ...move, pegs: [] })}
      />
      <GuideHand
        controlId="shape-factory/band"
        from={{ x: frame.x + 1.5 * PEG_SPACING, y: frame.y + 1.5 * PEG_SPACING }}
        to={{ x: frame.x + 3.5 * PEG_SPACING, y: frame.y + 1.5 * PEG_SPACING }}
      />
    </>
  );
}
