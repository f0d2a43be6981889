import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  type DerivedValue,
} from 'react-native-reanimated';
import { Picture } from '../../components/Picture';
import { getElement } from '../../engine/arrays';
import { palette, radii } from '../../styles/theme';
import { Draggable } from '../kit/Draggable';
import { getFrameStyle, type Frame, type Point } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { useGameClock } from '../kit/useGameClock';
import type { GraphData, GraphMove, Species } from './model';
import { createRoute, CRITTER_SIZE, getRoutePose, type Route } from './roaming';
import { SPECIES_ART } from './species';

const CRITTER_FRAME = { x: 0, y: 0, width: CRITTER_SIZE, height: CRITTER_SIZE };
/** Roaming sets no deadline, so with timers off it continues at the relaxed speed. */
const UNTIMED_TIME_SCALE = 2;

interface RoamingCritterProps {
  species: Species;
  route: Route;
  seconds: DerivedValue<number>;
  isHeld: boolean;
  onTouchChange(isTouched: boolean): void;
  onTap(): void;
  onDrop(point: Point): boolean;
}

function RoamingCritter({
  species,
  route,
  seconds,
  isHeld,
  onTouchChange,
  onTap,
  onDrop,
}: RoamingCritterProps): ReactNode {
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getRoutePose(route, seconds.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const gaitStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleX: getRoutePose(route, seconds.get()).isFacingRight ? -1 : 1 },
      { rotate: `${Math.round(8 * Math.sin((seconds.get() * route.velocity.x) / 3))}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[getFrameStyle(CRITTER_FRAME), positionStyle]}
      onTouchStart={() => onTouchChange(true)}
      onTouchEnd={() => onTouchChange(false)}
      onTouchCancel={() => onTouchChange(false)}
    >
      <Draggable
        label={`${isHeld ? 'Caught' : 'Roaming'} ${species}`}
        frame={CRITTER_FRAME}
        style={isHeld && styles.bubble}
        onTap={onTap}
        onDrop={onDrop}
      >
        <Animated.View style={gaitStyle}>
          <Picture source={SPECIES_ART[species].picture} size={46} />
        </Animated.View>
      </Draggable>
    </Animated.View>
  );
}

interface MeadowProps {
  data: GraphData;
  move: GraphMove;
  frame: Frame;
  onTap(critterIndex: number): void;
  onDrop(critterIndex: number, point: Point): boolean;
}

/** The critters that are still free. They freeze while one is touched, so that it stays under the finger. */
export function Meadow({ data, move, frame, onTap, onDrop }: MeadowProps): ReactNode {
  const { isPaused, timeScale } = useSceneState();
  const isMotionReduced = useReducedMotion();
  // A caught critter unmounts before its touch ends, so a touch counts only while `move` is unchanged.
  const [touchedMove, setTouchedMove] = useState<GraphMove | null>(null);
  const caughtIndices = move.caughtCritters.flat();
  const isRoaming =
    !isPaused && !isMotionReduced && touchedMove !== move && caughtIndices.length < data.critters.length;
  const elapsedMs = useGameClock(isRoaming);
  const seconds = useDerivedValue(() => elapsedMs.get() / 1000 / (timeScale ?? UNTIMED_TIME_SCALE));

  return data.critters.map(({ columnIndex }, index) => {
    const isHeld = index === move.heldCritterIndex;
    const isOnRuler = isHeld && data.graphType === 'line-plot';
    if (isOnRuler || caughtIndices.includes(index)) return null;
    return (
      <RoamingCritter
        key={index}
        species={getElement(data.columns, columnIndex).species}
        route={createRoute(index, data.critters.length, frame)}
        seconds={seconds}
        isHeld={isHeld}
        onTouchChange={(isTouched) => setTouchedMove(isTouched ? move : null)}
        onTap={() => onTap(index)}
        onDrop={(point) => onDrop(index, point)}
      />
    );
  });
}

const styles = StyleSheet.create({
  bubble: {
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: palette.accentEdge,
    backgroundColor: palette.white,
  },
});
