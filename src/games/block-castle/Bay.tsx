import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedView } from '../../components/AnimatedView';
import { palette, radii, shadows } from '../../styles/theme';
import { formatBlockCount, type Place } from '../kit/baseTen';
import { BLOCK_COLORS } from '../kit/BaseTenBlock';
import { Box } from '../kit/Box';
import { SCENE_WIDTH, type Frame } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { SceneText } from '../kit/SceneText';
import { Tween } from '../kit/Tween';
import { BlockStack } from './BlockStack';
import { PLINTH_HEIGHT, STACK_HEIGHT } from './layout';

const TITLES: Record<Place, string> = { hundreds: 'Hundred', tens: 'Ten', ones: 'One' };

interface BayProps {
  place: Place;
  count: number;
  frame: Frame;
  isCountShown: boolean;
  isFocused: boolean;
}

/** One place-value column of the building site. On a right answer its blocks fly up into the castle. */
export function Bay({ place, count, frame, isCountShown, isFocused }: BayProps): ReactNode {
  const { phase } = useSceneState();
  const { edge, tint } = BLOCK_COLORS[place];
  const stackSize = { width: frame.width, height: STACK_HEIGHT };
  const isLaunched = phase === 'right';
  const stackPosition = isLaunched
    ? { x: (SCENE_WIDTH - frame.width) / 2 - frame.x, y: -150 }
    : { x: 0, y: 0 };
  return (
    <Box frame={frame} label={`Site: ${formatBlockCount(count, place)}`}>
      <AnimatedView animation={phase === 'wrong' ? 'wobble' : null} style={StyleSheet.absoluteFill}>
        <View
          style={[styles.bay, { backgroundColor: tint, borderColor: edge }, isFocused && styles.focused]}
        />
        <View style={[styles.plinth, { backgroundColor: edge }]}>
          {isCountShown && (
            <SceneText size={20} color={palette.white}>
              {count}
            </SceneText>
          )}
          <SceneText font="heading" size={17} color={palette.white}>
            {isCountShown && count === 1 ? TITLES[place] : `${TITLES[place]}s`}
          </SceneText>
        </View>
        <Tween
          frame={{ ...stackPosition, ...stackSize }}
          scale={isLaunched ? 0.3 : 1}
          opacity={isLaunched ? 0 : 1}
          durationMs={isLaunched ? 600 : 0}
          easing="accelerate"
        >
          <BlockStack place={place} count={count} width={frame.width} />
        </Tween>
      </AnimatedView>
    </Box>
  );
}

const styles = StyleSheet.create({
  bay: { flex: 1, borderWidth: 2, borderRadius: radii.medium, boxShadow: shadows.raised },
  focused: { boxShadow: `0 0 0 5px ${palette.gold}` },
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
    borderBottomLeftRadius: radii.medium,
    borderBottomRightRadius: radii.medium,
  },
});
