import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { elephant } from '../../assets/art/tile-pool';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { palette } from '../../styles/theme';
import { findMinimum } from '../kit/findMinimum';
import { getCenter, getFrameStyle, SCENE_WIDTH, type Point } from '../kit/geometry';
import { getDistance } from '../kit/polygon';
import { useSceneState } from '../kit/SceneContext';
import { SceneSvg } from '../kit/SceneSvg';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { formatSquaresPath, formatWavesPath } from './floorPaths';
import { getCellFrame, getSiteY, type FloorLayout } from './layout';
import { WATER_DELAY_MS, WATER_FLOW_MS } from './timeline';

const WATER_COLOR = '#00A8F3';
/** The y is relative to the top of the site. */
const ELEPHANT_FRAME = { x: -3, y: 130, width: 62, height: 72 };
const TRUNK_TIP = { x: 51, y: 134 };
const SPRAY_HEIGHT = 70;

interface WaterProps {
  cells: Point[];
  layout: FloorLayout;
}

/** Flows over `cells` from the left. The clip and its content move in opposite directions, so the water holds still. */
export function Water({ cells, layout }: WaterProps): ReactNode {
  const { x, width, height, tileSize } = layout;
  const timing = { delayMs: WATER_DELAY_MS, durationMs: WATER_FLOW_MS, easing: 'linear' } as const;
  return (
    <Tween frame={layout} from={{ x: x - width }} style={styles.clip} {...timing}>
      <Tween frame={{ x: 0, y: 0, width, height }} from={{ x: width }} {...timing}>
        <SceneSvg width={width} height={height}>
          <Path d={formatSquaresPath(cells, tileSize, 0)} fill={WATER_COLOR} opacity={0.54} />
          <Path
            d={formatWavesPath(cells, tileSize)}
            fill="none"
            stroke={palette.white}
            strokeWidth={3}
            strokeLinecap="round"
          />
        </SceneSvg>
      </Tween>
    </Tween>
  );
}

/** After a right answer, it sprays water into the nearest of `cells`. */
export function Elephant({ cells, layout }: WaterProps): ReactNode {
  const isSpraying = useSceneState().phase === 'right';
  const siteY = getSiteY(useSceneLayout().sceneHeight);
  return (
    <>
      <AnimatedView
        animation={isSpraying ? 'wobble' : null}
        delayMs={WATER_DELAY_MS}
        style={[getFrameStyle({ ...ELEPHANT_FRAME, y: siteY + ELEPHANT_FRAME.y }), styles.inert]}
      >
        <Picture source={elephant} style={StyleSheet.absoluteFill} />
      </AnimatedView>
      {isSpraying && (
        <Spray from={{ x: TRUNK_TIP.x, y: siteY + TRUNK_TIP.y }} cells={cells} layout={layout} />
      )}
    </>
  );
}

function Spray({ from, cells, layout }: WaterProps & { from: Point }): ReactNode {
  const centers = cells.map((cell) => getCenter(getCellFrame(layout, cell)));
  const to = findMinimum(centers, (center) => getDistance(center, { x: from.x + 50, y: from.y }));
  const top = Math.min(from.y, to.y) - SPRAY_HEIGHT;
  const frame = { x: 0, y: top, width: SCENE_WIDTH, height: Math.max(from.y, to.y) - top + 10 };
  const path = `M${from.x} ${from.y - top}C${from.x} 0 ${to.x} 0 ${to.x} ${to.y - top}`;
  return (
    <AnimatedView
      animation="fadeIn"
      delayMs={WATER_DELAY_MS / 2}
      style={[getFrameStyle(frame), styles.inert]}
    >
      <SceneSvg width={frame.width} height={frame.height} fill="none" strokeLinecap="round">
        <Path d={path} stroke={WATER_COLOR} strokeWidth={10} />
        <Path d={path} stroke="#E6FAFF" strokeWidth={5} strokeDasharray={[14, 9]} />
      </SceneSvg>
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
  inert: { pointerEvents: 'none' },
});
