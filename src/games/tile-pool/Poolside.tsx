import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  crab,
  dolphin,
  duck,
  flamingo,
  lazyRiver,
  octopus,
  otter,
  penguin,
  seal,
  spareTile,
  swimRing,
  turtle,
  whale,
} from '../../assets/art/tile-pool';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { palette, radii, shadows } from '../../styles/theme';
import { Box } from '../kit/Box';
import { createCenteredFrame, getCenter, getFrameStyle, type Frame, type Point } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { ScenePet } from '../kit/ScenePet';
import { SceneText } from '../kit/SceneText';
import { TrophyRow } from '../kit/TrophyRow';
import { Tween } from '../kit/Tween';
import { WATER_DELAY_MS } from './Floor';
import { getColumnCount } from './model';

const SWIMMERS = [duck, turtle, crab, penguin, otter, flamingo, octopus, seal, dolphin, whale];
const PET_SIZE = { width: 54, height: 65 };
const MAX_SHOWN_SPARE_COUNT = 6;

/** One more swimmer joins the lazy river for each solved item. */
export function Swimmers({ site, solvedCount }: { site: Frame; solvedCount: number }): ReactNode {
  const { isPaused } = useSceneState();
  const trophies = SWIMMERS.map((source, index) => ({
    source,
    frame: { x: 2 + index * 35.3, y: site.y - 72, width: 38, height: 38 },
  }));
  return (
    <>
      <Picture
        source={lazyRiver}
        style={getFrameStyle({ x: -100, y: site.y - 116, width: 560, height: 92 })}
      />
      <AnimatedView animation={isPaused ? null : 'bob'}>
        <TrophyRow trophies={trophies} solvedCount={solvedCount} />
      </AnimatedView>
    </>
  );
}

/** Waits on the deck in its swim ring, and jumps to `swimPoint` once there is one. */
export function SwimmingPet({ site, swimPoint }: { site: Frame; swimPoint: Point | null }): ReactNode {
  const center = swimPoint ?? { x: 26, y: site.y + site.height - 26 };
  return (
    <Tween
      frame={createCenteredFrame(center, PET_SIZE.width, PET_SIZE.height)}
      scale={swimPoint ? 1.35 : 1}
      delayMs={swimPoint ? WATER_DELAY_MS : 0}
      durationMs={400}
      easing={swimPoint ? 'overshoot' : 'smooth'}
      style={styles.pet}
    >
      <ScenePet width={PET_SIZE.width} isStill />
      <Picture source={swimRing} style={styles.swimRing} />
    </Tween>
  );
}

/** The tiles of an order that did not fit, piled on the pet's head. */
export function SpareTiles({ site, count }: { site: Frame; count: number }): ReactNode {
  return createRange(Math.min(count, MAX_SHOWN_SPARE_COUNT)).map((index) => (
    <Picture
      key={index}
      source={spareTile}
      style={getFrameStyle({
        x: 2 + (index % 2) * 4,
        y: site.y + site.height - 80 - index * 11,
        width: 44,
        height: 28,
      })}
    />
  ));
}

export function SideLengths({
  floor,
  rowLengths,
  unit,
}: {
  floor: Frame;
  rowLengths: number[];
  unit: string;
}): ReactNode {
  const center = getCenter(floor);
  const sides = [
    { length: getColumnCount(rowLengths), point: { x: center.x, y: floor.y - 13 } },
    { length: rowLengths.length, point: { x: floor.x - 27, y: center.y } },
  ];
  return sides.map(({ length, point }, index) => (
    <Box key={index} frame={createCenteredFrame(point, 48, 24)} style={styles.sideLength}>
      <SceneText size={18}>{`${length} ${unit}`}</SceneText>
    </Box>
  ));
}

const styles = StyleSheet.create({
  pet: { pointerEvents: 'none' },
  swimRing: getFrameStyle({ x: 3, y: 43, width: 48, height: 20 }),
  sideLength: { borderRadius: radii.small, backgroundColor: palette.gold, boxShadow: shadows.soft },
});
