import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import {
  crab,
  dolphin,
  flamingo,
  frog,
  octopus,
  otter,
  penguin,
  seal,
  slideTower,
  turtle,
  whale,
} from '../../assets/art/tile-pool';
import { Picture } from '../../components/Picture';
import { createRange, getElement } from '../../engine/arrays';
import { palette } from '../../styles/theme';
import { Box } from '../kit/Box';
import { clampValue, createCenteredFrame, getFrameStyle, SCENE_WIDTH, type Point } from '../kit/geometry';
import { SceneSvg } from '../kit/SceneSvg';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { getSiteY } from './layout';

const RIDERS = [penguin, turtle, crab, frog, otter, flamingo, octopus, seal, dolphin, whale];
const SECTION_COLORS = ['#F0564F', '#FF9F2E', '#FFD52E', '#45C774', '#A77BF3'];
const RIDER_SIZE = 38;
const TOWER = { x: 314, width: 46, height: 44 };
const SLIDE = { startX: 320, endX: 12, maxDrop: 120 };
const SAMPLES_PER_SECTION = 4;
/** From the top of the site up to the hedge that the slide stands behind. */
const HEDGE_HEIGHT = 24;

/** The point at `position` sections from the tower. The slide falls by `drop` and ends just above `groundY`. */
function getSlidePoint(position: number, groundY: number, drop: number): Point {
  const fraction = position / RIDERS.length;
  const wave = (3 + drop * 0.09) * Math.sin(fraction * 5 * Math.PI);
  return {
    x: SLIDE.startX + (SLIDE.endX - SLIDE.startX) * fraction,
    y: groundY - 10 - drop * (1 - fraction) + wave,
  };
}

/** The round's trace: each solved item adds a section to the slide, and the waiting rider slides onto it. */
export function WaterSlide({ solvedCount }: { solvedCount: number }): ReactNode {
  const groundY = getSiteY(useSceneLayout().sceneHeight) - HEDGE_HEIGHT;
  const drop = clampValue(groundY - 58, 0, SLIDE.maxDrop);
  const getPoint = (position: number): Point => getSlidePoint(position, groundY, drop);
  const formatFlumePath = (start: number, sectionCount: number): string =>
    createRange(sectionCount * SAMPLES_PER_SECTION + 1)
      .map((sample) => getPoint(start + sample / SAMPLES_PER_SECTION))
      .map(({ x, y }, sample) => `${sample === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
      .join('');
  const builtCount = Math.min(solvedCount, RIDERS.length);
  const platformY = getPoint(0).y;
  const postTops = [
    { x: TOWER.x + 8, y: platformY },
    { x: TOWER.x + TOWER.width - 8, y: platformY },
    ...createRange(builtCount, 1).map(getPoint),
  ];
  const rungs = createRange(Math.floor((groundY - platformY) / 14), 1).map(
    (index) => `M${TOWER.x + 8} ${platformY + index * 14}h${TOWER.width - 16}`,
  );
  const frame = { x: 0, y: 0, width: SCENE_WIDTH, height: groundY + 6 };
  return (
    <>
      <Picture source={slideTower} style={getFrameStyle({ ...TOWER, y: platformY - TOWER.height + 4 })} />
      {RIDERS.slice(0, builtCount + 1).map((source, index) => {
        const isRiding = index < builtCount;
        const seat = isRiding ? getPoint(index + 0.55) : { x: TOWER.x + TOWER.width / 2, y: platformY + 4 };
        return (
          <Tween
            key={index}
            frame={createCenteredFrame({ x: seat.x, y: seat.y - RIDER_SIZE / 2 }, RIDER_SIZE)}
            from={{ opacity: 0 }}
            scale={isRiding ? 1 : 0.75}
            durationMs={800}
            style={styles.inert}
          >
            <Picture source={source} size={RIDER_SIZE} />
          </Tween>
        );
      })}
      <Box frame={frame}>
        <SceneSvg width={frame.width} height={frame.height} fill="none" strokeLinejoin="round">
          <Path
            d={[...postTops.map(({ x, y }) => `M${x} ${y}V${groundY}`), ...rungs].join('')}
            stroke={palette.white}
            strokeWidth={3}
          />
          <Path
            d={formatFlumePath(0, RIDERS.length)}
            stroke={palette.white}
            strokeWidth={16}
            opacity={0.75}
          />
          {RIDERS.map((_, index) => (
            <Path
              key={index}
              d={formatFlumePath(index, 1)}
              stroke={getElement(SECTION_COLORS, index % SECTION_COLORS.length)}
              strokeWidth={12}
              opacity={index < builtCount ? 1 : 0.28}
            />
          ))}
        </SceneSvg>
      </Box>
    </>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
