import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hundredsBay, onesBay, tensBay, wideOnesBay, wideTensBay } from '../../assets/art/block-castle';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { palette, radii } from '../../styles/theme';
import { formatBlockCount, type Place } from '../kit/baseTen';
import { Box } from '../kit/Box';
import { SCENE_WIDTH, type Frame } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { SceneText } from '../kit/SceneText';
import { Tween } from '../kit/Tween';
import { BlockStack } from './BlockStack';
import { BATTLEMENT_HEIGHT, PLINTH_HEIGHT, STACK_HEIGHT, WIDE_BAY_WIDTH } from './layout';

const TITLES: Record<Place, string> = { hundreds: 'Hundred', tens: 'Ten', ones: 'One' };
const NARROW_PICTURES: Record<Place, number> = { hundreds: hundredsBay, tens: tensBay, ones: onesBay };
const WIDE_PICTURES: Record<Place, number> = { ...NARROW_PICTURES, tens: wideTensBay, ones: wideOnesBay };

interface BayProps {
  place: Place;
  count: number;
  frame: Frame;
  isCountShown: boolean;
  isFocused: boolean;
}

/** One place-value column of the building site. On a right answer a balloon lifts its blocks to the castle. */
export function Bay({ place, count, frame, isCountShown, isFocused }: BayProps): ReactNode {
  const { phase } = useSceneState();
  const picture = (frame.width === WIDE_BAY_WIDTH ? WIDE_PICTURES : NARROW_PICTURES)[place];
  const stackSize = { width: frame.width, height: STACK_HEIGHT };
  const isLaunched = phase === 'right';
  const stackPosition = isLaunched
    ? { x: (SCENE_WIDTH - frame.width) / 2 - frame.x, y: -150 }
    : { x: 0, y: 0 };
  return (
    <Box frame={frame} label={`Site: ${formatBlockCount(count, place)}`}>
      <AnimatedView animation={phase === 'wrong' ? 'wobble' : null} style={StyleSheet.absoluteFill}>
        {isFocused && <View style={styles.focusRing} />}
        <Picture source={picture} contentFit="fill" style={styles.tower} />
        <View style={styles.plinth}>
          {isCountShown && (
            <SceneText size={20} color={palette.white}>
              {count}
            </SceneText>
          )}
          <SceneText font="heading" size={16} color={palette.white}>
            {isCountShown && count === 1 ? TITLES[place] : `${TITLES[place]}s`}
          </SceneText>
        </View>
        <Tween
          frame={{ ...stackPosition, ...stackSize }}
          scale={isLaunched ? 0.3 : 1}
          opacity={isLaunched ? 0 : 1}
          durationMs={isLaunched ? 850 : 0}
          easing="accelerate"
        >
          <BlockStack place={place} count={count} width={frame.width} hasBalloon={isLaunched && count > 0} />
        </Tween>
      </AnimatedView>
    </Box>
  );
}

const styles = StyleSheet.create({
  tower: { position: 'absolute', top: -BATTLEMENT_HEIGHT, left: 0, right: 0, bottom: 0 },
  focusRing: {
    position: 'absolute',
    top: -BATTLEMENT_HEIGHT - 4,
    left: -5,
    right: -5,
    bottom: -5,
    borderRadius: radii.small,
    backgroundColor: palette.gold,
  },
  plinth: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: PLINTH_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
});
