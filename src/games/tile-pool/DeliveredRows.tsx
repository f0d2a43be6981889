import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { mole, rubberDuck } from '../../assets/art/tile-pool';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { createCenteredFrame, getCenter, getFrameStyle } from '../kit/geometry';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import type { Delivery } from './delivery';
import { getCargoFrame, getCellFrame, type FloorLayout } from './layout';
import { getTileImage } from './tileImages';
import { ROW_DELAY_MS, ROW_FLIGHT_MS, WATER_DELAY_MS } from './timeline';

/** As a fraction of the tile. */
const DUCK_SIZE = 0.72;

interface DeliveryProps {
  delivery: Delivery;
  layout: FloorLayout;
}

/** The cargo, which flies from the truck to the floor a row at a time. */
export function DeliveredRows({ delivery: { cargo, servedCells }, layout }: DeliveryProps): ReactNode {
  const { width, height, tileSize } = layout;
  const origin = getCenter(getCargoFrame(useSceneLayout().sceneHeight));
  const pieceSize = cargo === 'ducks' ? tileSize * DUCK_SIZE : tileSize;
  return createRange(Math.round(height / tileSize)).map((rowIndex) => (
    <Tween
      key={rowIndex}
      frame={{ ...getCellFrame(layout, { x: 0, y: rowIndex }), width }}
      from={{ x: origin.x - width / 2, y: origin.y - tileSize / 2, scale: 0.3 }}
      delayMs={rowIndex * ROW_DELAY_MS}
      durationMs={ROW_FLIGHT_MS}
      easing="decelerate"
      style={styles.inert}
    >
      {servedCells
        .filter(({ y }) => y === rowIndex)
        .map(({ x }) => (
          <Picture
            key={x}
            source={cargo === 'ducks' ? rubberDuck : getTileImage(rowIndex)}
            style={getFrameStyle(
              createCenteredFrame({ x: (x + 0.5) * tileSize, y: tileSize / 2 }, pieceSize),
            )}
          />
        ))}
    </Tween>
  ));
}

/** What a short delivery leaves: a mole in each bare cell, or a question mark on each tile without a duck. */
export function UnservedCells({ delivery: { cargo, unservedCells }, layout }: DeliveryProps): ReactNode {
  return unservedCells.map((cell) => (
    <AnimatedView
      key={`${cell.x}/${cell.y}`}
      animation="slideIn"
      delayMs={WATER_DELAY_MS}
      style={[getFrameStyle(getCellFrame(layout, cell)), styles.inert]}
    >
      {cargo === 'tiles' ? (
        <Picture source={mole} style={StyleSheet.absoluteFill} />
      ) : (
        <Box
          frame={createCenteredFrame({ x: layout.tileSize / 2, y: layout.tileSize / 2 }, 34)}
          style={styles.missingDuck}
        >
          <SceneText size={24} color={palette.white}>
            ?
          </SceneText>
        </Box>
      )}
    </AnimatedView>
  ));
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  missingDuck: { borderRadius: radii.pill, backgroundColor: palette.danger },
});
