import type { ReactNode } from 'react';
import { getElement } from '../../engine/arrays';
import { Box } from '../kit/Box';
import { createCenteredFrame, type Point } from '../kit/geometry';
import {
  DENOMINATION_NAMES,
  describePieces,
  listPieceKeys,
  listRunningTotals,
  type Denomination,
} from '../kit/money/denominations';
import { MoneyPiece } from '../kit/money/MoneyPiece';
import { useSceneState } from '../kit/SceneContext';
import { useSceneLayout } from '../kit/Stage';
import { TapTarget } from '../kit/TapTarget';
import { Tween } from '../kit/Tween';
import { useDelayedFlag } from '../kit/useDelayedFlag';
import { CUSTOMER_X, getCounterFrame, listPieceFrames } from './layout';

/** The running totals stay readable for this long before the money is collected. */
const COLLECT_DELAY_MS = 1050;

interface CounterMoneyProps {
  /** Sorted by descending value. */
  pieces: Denomination[];
  /** How many pieces show their running total. */
  countedCount: number;
  isValueShown: boolean;
  focus?: string;
  /** Where the money goes after a right answer. */
  destination: Point;
  /** Omit when the money is the customer's. */
  onRemove?(index: number): void;
}

/** The money on the counter. Tapping a piece takes it back. */
export function CounterMoney({
  pieces,
  countedCount,
  isValueShown,
  focus,
  destination,
  onRemove,
}: CounterMoneyProps): ReactNode {
  const counterFrame = getCounterFrame(useSceneLayout().sceneHeight);
  const isCollected = useDelayedFlag(useSceneState().phase === 'right', COLLECT_DELAY_MS);
  const frames = listPieceFrames(pieces, counterFrame);
  const keys = listPieceKeys(pieces);
  const runningTotals = listRunningTotals(pieces).slice(0, countedCount);
  // The child's money slides up from the drawer; the customer's slides down from the queue.
  const entrance = onRemove
    ? { y: counterFrame.y + counterFrame.height }
    : { x: CUSTOMER_X, y: counterFrame.y - 40, opacity: 0 };
  return (
    <>
      <Box frame={counterFrame} label={`Counter: ${describePieces(pieces)}`} />
      {pieces.map((piece, index) => {
        const frame = getElement(frames, index);
        const name = DENOMINATION_NAMES[piece];
        const picture = (
          <MoneyPiece
            denomination={piece}
            quarterDiameter={frame.height}
            isValueShown={isValueShown}
            runningTotal={runningTotals[index]}
            isFocused={focus === name}
          />
        );
        return (
          <Tween
            key={keys[index]}
            frame={isCollected ? createCenteredFrame(destination, frame.width, frame.height) : frame}
            scale={isCollected ? 0.3 : 1}
            opacity={isCollected ? 0 : 1}
            delayMs={isCollected ? index * 15 : 0}
            from={entrance}
            durationMs={240}
            easing="decelerate"
          >
            {onRemove ? (
              <TapTarget
                label={`Take back a ${name}`}
                frame={{ ...frame, x: 0, y: 0 }}
                soundEffect="undo"
                onPress={() => onRemove(index)}
              >
                {picture}
              </TapTarget>
            ) : (
              picture
            )}
          </Tween>
        );
      })}
    </>
  );
}
