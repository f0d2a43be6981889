import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { tractor, wagon } from '../../assets/art/array-garden';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { Box } from '../kit/Box';
import { createCenteredFrame, getFrameStyle, SCENE_WIDTH, type Frame, type Point } from '../kit/geometry';
import { ScenePet } from '../kit/ScenePet';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { useDelayedSoundEffect } from '../kit/useDelayedSoundEffect';
import { Crate } from './Crate';
import { getCrateLayout, getHarvestPose, getWagonFrame } from './crateLayout';
import { CROP_IMAGES } from './cropImages';
import { countCrateSlots, isHarvested, type DisplayState } from './display';
import { getFieldFrame, getPlantPose } from './layout';
import { countPlants } from './model';

const CROP_IMAGE_SIZE = 80;
const ROW_DELAY_MS = 110;
const MOVE_DURATION_MS = 350;
const DEPARTURE = { distance: 480, delayMs: 1050, durationMs: 450 };
const TRACTOR_SIZE = { width: 96, height: 116 };
export const HARVEST_DURATION_MS = DEPARTURE.delayMs + DEPARTURE.durationMs;

/** The tractor leads the bed's last plant, waits by the fence while the child adds, then tows the wagon. */
function getTractorPosition(state: DisplayState, bedFrame: Frame, sceneHeight: number): Point {
  const parkedX = SCENE_WIDTH - TRACTOR_SIZE.width;
  const field = getFieldFrame(sceneHeight);
  if (isHarvested(state)) return { x: parkedX, y: sceneHeight - TRACTOR_SIZE.height - 4 };
  if (state.move.isGrown) return { x: parkedX, y: Math.max(-6, field.y - TRACTOR_SIZE.height) };
  return {
    x: bedFrame.x + bedFrame.width - 6,
    y: field.y + Math.max(bedFrame.height, 40) - TRACTOR_SIZE.height,
  };
}

/** Everything that drives away after a right answer: the tractor, the wagon and the crops. */
export function Harvest({ state, bedFrame }: { state: DisplayState; bedFrame: Frame }): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const isMotionReduced = useReducedMotion();
  const isDeparting = state.phase === 'right' && !isMotionReduced;
  const { bed } = state.move;
  const crate = isHarvested(state) ? getCrateLayout(sceneHeight, countCrateSlots(state)) : null;
  useDelayedSoundEffect(crate ? 'thud' : null, bed.rowCount * ROW_DELAY_MS);
  return (
    <Animated.View style={[styles.layer, isDeparting && animations.depart]}>
      {crate && <Crate crate={crate} />}
      {/* Always mounted, so that its image is decoded before the crate appears on it. */}
      <Picture source={wagon} style={[getFrameStyle(getWagonFrame(sceneHeight)), !crate && styles.hidden]} />
      <Tween
        frame={{ ...getTractorPosition(state, bedFrame, sceneHeight), ...TRACTOR_SIZE }}
        from={{ x: -2 * TRACTOR_SIZE.width }}
        easing="decelerate"
        style={styles.inert}
      >
        <Box frame={{ x: -2, y: 0, width: 68, height: 82 }}>
          <ScenePet width={68} isStill />
        </Box>
        <Picture source={tractor} style={getFrameStyle({ x: 0, y: 44, width: 96, height: 72 })} />
      </Tween>
      {createRange(countPlants(bed)).map((index) => {
        const rowIndex = Math.floor(index / bed.columnCount);
        const pose = crate ? getHarvestPose(crate, index) : getPlantPose(bedFrame, bed, index);
        return (
          <Tween
            key={`${rowIndex}-${index % bed.columnCount}`}
            frame={createCenteredFrame(pose, CROP_IMAGE_SIZE)}
            scale={pose.size / CROP_IMAGE_SIZE}
            rotation={pose.rotation}
            delayMs={crate ? rowIndex * ROW_DELAY_MS : 0}
            durationMs={MOVE_DURATION_MS}
            easing="overshoot"
            style={styles.inert}
          >
            <AnimatedView animation="popIn">
              <Picture source={CROP_IMAGES[state.item.data.crop]} size={CROP_IMAGE_SIZE} />
            </AnimatedView>
          </Tween>
        );
      })}
    </Animated.View>
  );
}

const animations = css.create({
  // The wagon comes back from the left because a lesson, unlike a round, stays on its right answer.
  depart: {
    animationName: css.keyframes({
      from: { opacity: 1, transform: [{ translateX: 0 }] },
      '25%': { opacity: 1, transform: [{ translateX: DEPARTURE.distance }] },
      '30%': { opacity: 0, transform: [{ translateX: DEPARTURE.distance }] },
      '60%': { opacity: 0, transform: [{ translateX: -DEPARTURE.distance }] },
      '65%': { opacity: 1, transform: [{ translateX: -DEPARTURE.distance }] },
      to: { opacity: 1, transform: [{ translateX: 0 }] },
    }),
    animationDelay: DEPARTURE.delayMs,
    animationDuration: 4 * DEPARTURE.durationMs,
    animationTimingFunction: 'ease-in-out',
  },
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  hidden: { opacity: 0 },
  inert: { pointerEvents: 'none' },
});
