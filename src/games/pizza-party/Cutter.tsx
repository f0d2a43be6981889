import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { cutter } from '../../assets/art/pizza-party';
import { Picture } from '../../components/Picture';
import { getElement } from '../../engine/arrays';
import { palette } from '../../styles/theme';
import { DragArea } from '../kit/DragArea';
import { clampValue, getCenter, type Frame, type Point } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { formatCirclesPath, formatPolygonPath, getDistance, scalePoints, type Segment } from '../kit/polygon';
import { useSoundEffect } from '../kit/useSoundEffect';
import { listEqualPatterns } from './cutPatterns';
import { BOARD_PIZZA_RADIUS, convertToPizzaPoint } from './layout';
import { listSlices, PIZZA_CENTER, type Pizza } from './pizza';
import { CUT_COLOR } from './PizzaPicture';
import { crossesInterior, findNearestAnchor, isSameCut, snapSwipe } from './snapping';

/** Both are in pizza units. */
const MIN_SWIPE_LENGTH = 0.3;
const ANCHOR_TAP_RADIUS = 0.45;
const MAX_SLICE_COUNT = 12;
const WHEEL_SIZE = 64;

interface CutterProps {
  label: string;
  frame: Frame;
  pizza: Pizza;
  anchors: Point[];
  areAnchorsShown: boolean;
  onChange(cuts: Segment[]): void;
}

/** Cuts along a swipe. By taps, one dot cuts a round pizza to its centre, and two dots cut across the others. */
export function Cutter({ label, frame, pizza, anchors, areAnchorsShown, onChange }: CutterProps): ReactNode {
  const { shape, cuts } = pizza;
  const playEffect = useSoundEffect();
  const [firstAnchor, setFirstAnchor] = useState<Point | null>(null);
  const pointer = useSharedValue<Point | null>(null);
  const wheelStyle = useAnimatedStyle(() => {
    const point = pointer.get();
    return {
      opacity: point ? 1 : 0,
      transform: [{ translateX: point?.x ?? 0 }, { translateY: point?.y ?? 0 }],
    };
  });

  const addCuts = (newCuts: Segment[]): void => {
    const distinctCuts = [...cuts, ...newCuts].filter(
      (cut, index, all) => all.findIndex((other) => isSameCut(cut, other)) === index,
    );
    const isAccepted =
      distinctCuts.length > cuts.length &&
      listSlices({ shape, cuts: distinctCuts }).length <= MAX_SLICE_COUNT;
    setFirstAnchor(null);
    playEffect(isAccepted ? 'whoosh' : 'thud');
    if (isAccepted) onChange(distinctCuts);
  };
  const tapAnchor = (anchor: Point): void => {
    if (shape === 'round') {
      addCuts([{ from: PIZZA_CENTER, to: anchor }]);
    } else if (firstAnchor && crossesInterior(shape, { from: firstAnchor, to: anchor })) {
      addCuts([{ from: firstAnchor, to: anchor }]);
    } else {
      playEffect('tap');
      setFirstAnchor(anchor);
    }
  };
  const handleRelease = (point: Point, start: Point): void => {
    const swipe = { from: convertToPizzaPoint(frame, start), to: convertToPizzaPoint(frame, point) };
    const anchor = findNearestAnchor(anchors, swipe.to);
    if (getDistance(swipe.from, swipe.to) >= MIN_SWIPE_LENGTH) addCuts(snapSwipe(shape, anchors, swipe));
    else if (getDistance(anchor, swipe.to) <= ANCHOR_TAP_RADIUS) tapAnchor(anchor);
  };
  const stepSliceCount = (direction: number): void =>
    onChange(getElement(listEqualPatterns(shape, clampValue(listSlices(pizza).length + direction, 2, 4)), 0));

  const { width, height } = frame;
  const center = getCenter(frame);
  const dots = scalePoints(shape === 'round' ? [...anchors, PIZZA_CENTER] : anchors, BOARD_PIZZA_RADIUS);
  const cutsPath = cuts
    .map(({ from, to }) => formatPolygonPath(scalePoints([from, to], BOARD_PIZZA_RADIUS)))
    .join('');
  return (
    <>
      <DragArea
        label={label}
        frame={frame}
        pointer={pointer}
        onRelease={handleRelease}
        onAdjust={stepSliceCount}
      >
        {areAnchorsShown && (
          <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
            <Path d={cutsPath} stroke={CUT_COLOR} strokeWidth={4} />
            <Path d={formatCirclesPath(dots, 6)} fill={palette.white} stroke={CUT_COLOR} strokeWidth={2.5} />
            {firstAnchor && (
              <Path
                d={formatCirclesPath(scalePoints([firstAnchor], BOARD_PIZZA_RADIUS), 12)}
                fill={palette.cyan}
                stroke={palette.white}
                strokeWidth={3}
              />
            )}
          </Svg>
        )}
      </DragArea>
      <Animated.View style={[styles.wheel, wheelStyle]}>
        <Picture source={cutter} size={WHEEL_SIZE} />
      </Animated.View>
      <GuideHand
        controlId={shape === 'round' ? 'pizza-party/cut-to-center' : 'pizza-party/cut-across'}
        from={{ x: center.x, y: center.y - BOARD_PIZZA_RADIUS }}
        to={shape === 'round' ? center : { x: center.x, y: center.y + BOARD_PIZZA_RADIUS }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The offset puts the blade, not the handle, under the finger.
  wheel: { position: 'absolute', left: -22, top: -44, pointerEvents: 'none' },
});
