import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { pig } from '../../assets/art/piggy-bank';
import { AnimatedView } from '../../components/AnimatedView';
import type { AnimationName } from '../../components/animations';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import type { Frame } from '../kit/geometry';
import {
  DENOMINATION_NAMES,
  describePieces,
  listPieceKeys,
  listRunningTotals,
  type Denomination,
} from '../kit/money/denominations';
import { MoneyPiece } from '../kit/money/MoneyPiece';
import { useSceneState } from '../kit/SceneContext';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import type { Phase } from '../types';
import { getPigFrame } from './layout';
import { BANK_CAPACITY } from './model';

const BELLY: Frame = { x: 27, y: 50, width: 208, height: 126 };
const COIN_SLOT = { x: 106, y: -24 };
const MAX_LARGE_CELL_COUNT = 8;
const ANIMATIONS: Partial<Record<Phase, AnimationName>> = { right: 'jump', wrong: 'wobble' };

/** Coins are drawn as large as their number allows. */
function getCellFrame(index: number, cellCount: number): Frame {
  const columnCount = cellCount > MAX_LARGE_CELL_COUNT ? 5 : 4;
  const size = BELLY.width / columnCount;
  const rowHeight = BELLY.height / Math.ceil(cellCount / columnCount);
  return {
    x: BELLY.x + (index % columnCount) * size,
    y: BELLY.y + Math.floor(index / columnCount) * rowHeight + (rowHeight - size) / 2,
    width: size,
    height: size,
  };
}

interface SavedCoinProps extends Frame {
  coin: Denomination;
  runningTotal?: string;
  isValueShown: boolean;
  isFocused: boolean;
}

function SavedCoin({
  x,
  y,
  width,
  height,
  coin,
  runningTotal,
  isValueShown,
  isFocused,
}: SavedCoinProps): ReactNode {
  return (
    <Tween frame={{ x, y, width, height }} from={COIN_SLOT} durationMs={380} easing="overshoot">
      <MoneyPiece
        denomination={coin}
        quarterDiameter={width}
        isValueShown={isValueShown}
        runningTotal={runningTotal}
        isFocused={isFocused}
      />
    </Tween>
  );
}

interface BankProps {
  coins: Denomination[];
  /** Empty rings that show how many coins to use. */
  ringCount: number;
  /** How many coins show their running total. */
  countedCount: number;
  isValueShown: boolean;
  focus?: string;
}

/** The pig with a glass belly. Coins drop in through the slot on its back. */
export function Bank({ coins, ringCount, countedCount, isValueShown, focus }: BankProps): ReactNode {
  const { phase } = useSceneState();
  const frame = getPigFrame(useSceneLayout().sceneHeight);
  const keys = listPieceKeys(coins);
  const runningTotals = listRunningTotals(coins).slice(0, countedCount);
  return (
    <Box frame={frame} label={`Piggy bank: ${describePieces(coins)}`}>
      <AnimatedView animation={ANIMATIONS[phase] ?? null} style={StyleSheet.absoluteFill}>
        <Picture source={pig} style={StyleSheet.absoluteFill} />
        {createRange(ringCount).map((index) => (
          <Box key={index} frame={getCellFrame(index, ringCount)} style={styles.ring} />
        ))}
        {coins.map((coin, index) => (
          <SavedCoin
            key={keys[index]}
            {...getCellFrame(index, Math.max(coins.length, ringCount))}
            coin={coin}
            runningTotal={runningTotals[index]}
            isValueShown={isValueShown}
            isFocused={focus === DENOMINATION_NAMES[coin]}
          />
        ))}
        {coins.length === BANK_CAPACITY && (
          <Box frame={{ x: 96, y: 16, width: 70, height: 28 }} style={styles.fullSign}>
            <SceneText font="heading" size={18}>
              Full!
            </SceneText>
          </Box>
        )}
      </AnimatedView>
    </Box>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: radii.pill, borderWidth: 2, borderStyle: 'dashed', borderColor: palette.cream },
  fullSign: { borderRadius: radii.pill, backgroundColor: palette.gold },
});
