import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedView } from '../../components/AnimatedView';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { createCenteredFrame, getFrameStyle, type Point } from '../kit/geometry';
import { getPolygonArea, isNearlyEqual } from '../kit/polygon';
import { useSceneState } from '../kit/SceneContext';
import { SceneText } from '../kit/SceneText';
import { Tween } from '../kit/Tween';
import { BOARD_PIZZA_RADIUS } from './layout';
import { spellFraction } from './model';
import { getCentroid, haveEqualAreas, listSlices, type Pizza } from './pizza';
import { PICTURE_SIZE_RATIO, PizzaPicture } from './PizzaPicture';

const SERVED_SCALE = 0.28;
const SERVE_DURATION_MS = 320;
export const SERVE_DELAY_MS = 250;
/** How far slices move apart, as a fraction of their centroid's distance from the centre. */
const SPREAD = { resting: 0.03, inspected: 0.18 };

function listSliceNumbers(slices: Point[][]): string[] {
  return slices.map((_, index) => String(index + 1));
}

/** Numbers the slices when their count is wrong, compares them when they are unequal, and otherwise names them. */
function listCaptions(slices: Point[][], denominator: number): (string | null)[] {
  if (slices.length !== denominator) return listSliceNumbers(slices);
  if (haveEqualAreas(slices))
    return slices.map(() => spellFraction({ numerator: 1, denominator }).replace(' ', '\n'));
  const areas = slices.map(getPolygonArea);
  return areas.map((area) => {
    if (isNearlyEqual(area, Math.max(...areas))) return 'big';
    return isNearlyEqual(area, Math.min(...areas)) ? 'small' : null;
  });
}

/** The name of each guest's share, under the slice once it has arrived. */
export function ShareNames({ guestPoints }: { guestPoints: Point[] }): ReactNode {
  const name = spellFraction({ numerator: 1, denominator: guestPoints.length }).replace(' ', '\n');
  return guestPoints.map(({ x, y }) => (
    <AnimatedView
      key={x}
      animation="fadeIn"
      delayMs={SERVE_DELAY_MS}
      style={[getFrameStyle(createCenteredFrame({ x, y: y + 54 }, 62, 42)), styles.caption]}
    >
      <SceneText size={16}>{name}</SceneText>
    </AnimatedView>
  ));
}

function offsetPoint(origin: Point, centroid: Point, factor: number): Point {
  return {
    x: origin.x + centroid.x * BOARD_PIZZA_RADIUS * factor,
    y: origin.y + centroid.y * BOARD_PIZZA_RADIUS * factor,
  };
}

interface BoardSlicesProps {
  pizza: Pizza;
  center: Point;
  /** Where each guest receives a slice. */
  guestPoints: Point[];
  /** Pulls the slices apart and captions them. */
  isInspected: boolean;
  /** Numbers the slices while the child cuts. */
  hasSupport: boolean;
}

/** The pizza on the board. After a right answer each slice flies to a guest. */
export function BoardSlices({
  pizza,
  center,
  guestPoints,
  isInspected,
  hasSupport,
}: BoardSlicesProps): ReactNode {
  const isServed = useSceneState().phase === 'right';
  const slices = listSlices(pizza);
  const supportCaptions = hasSupport && slices.length > 1 ? listSliceNumbers(slices) : [];
  const captions = isInspected ? listCaptions(slices, guestPoints.length) : supportCaptions;
  const spread = isInspected ? SPREAD.inspected : SPREAD.resting;
  const size = BOARD_PIZZA_RADIUS * PICTURE_SIZE_RATIO;
  return slices.map((slice, index) => {
    const centroid = getCentroid(slice);
    const guestPoint = isServed ? guestPoints[index] : undefined;
    const pictureCenter = guestPoint
      ? offsetPoint(guestPoint, centroid, -SERVED_SCALE)
      : offsetPoint(center, centroid, spread);
    const caption = isServed ? null : (captions[index] ?? null);
    return (
      <Tween
        key={index}
        frame={createCenteredFrame(pictureCenter, size)}
        scale={isServed ? SERVED_SCALE : 1}
        delayMs={isServed ? SERVE_DELAY_MS : 0}
        durationMs={isServed ? SERVE_DURATION_MS : 200}
        style={styles.slice}
      >
        <PizzaPicture
          shape={pizza.shape}
          slices={[slice]}
          toppedSlices={pizza.toppedIndices.includes(index) ? [slice] : []}
          radius={BOARD_PIZZA_RADIUS}
        />
        {caption !== null && (
          <Box frame={createCenteredFrame(offsetPoint({ x: size / 2, y: size / 2 }, centroid, 1), 70, 40)}>
            <View style={styles.caption}>
              <SceneText size={16}>{caption}</SceneText>
            </View>
          </Box>
        )}
      </Tween>
    );
  });
}

const styles = StyleSheet.create({
  slice: { pointerEvents: 'none' },
  caption: { paddingHorizontal: 4, borderRadius: radii.small, backgroundColor: palette.white },
});
