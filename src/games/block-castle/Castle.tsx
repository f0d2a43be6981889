import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  blueTower,
  dragon,
  gate,
  horse,
  keep,
  purpleTower,
  redTower,
  wall,
} from '../../assets/art/block-castle';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { Box } from '../kit/Box';
import { clampValue, getFrameStyle, SCENE_WIDTH } from '../kit/geometry';
import { useSceneLayout } from '../kit/Stage';

const CASTLE = { width: 260, height: 190 };
/** From the bottom of the scene to the hilltop in the backdrop. */
const HILL_HEIGHT = 352;
const TOWER = { width: 44, height: 120 };
const WALL = { width: 60, height: 44 };

// Listed back to front. A part appears when `solvedCount` reaches its `order`.
const PARTS = [
  { order: 10, source: purpleTower, x: 108, y: -10, ...TOWER },
  { order: 8, source: blueTower, x: 62, y: 28, ...TOWER },
  { order: 9, source: blueTower, x: 154, y: 28, ...TOWER },
  { order: 7, source: wall, x: 100, y: 72, ...WALL },
  { order: 6, source: keep, x: 88, y: 98, width: 84, height: 90 },
  { order: 2, source: wall, x: 41, y: 144, ...WALL },
  { order: 3, source: wall, x: 159, y: 144, ...WALL },
  { order: 4, source: redTower, x: 8, y: 70, ...TOWER },
  { order: 5, source: redTower, x: 208, y: 70, ...TOWER },
  { order: 1, source: gate, x: 98, y: 132, width: 64, height: 58 },
];
// Residents are a surprise, so the plan does not show them.
const RESIDENTS = [
  { order: 5, source: horse, x: 164, y: 152, width: 42, height: 42 },
  { order: 9, source: dragon, x: 186, y: -8, width: 64, height: 64 },
];

interface CastleProps {
  solvedCount: number;
  /** Draws the parts that are still to come as a silhouette instead of a faint plan. */
  silhouetteColor?: string;
}

/** The round's trace: a castle that grows with each solved item. */
export function Castle({ solvedCount, silhouetteColor }: CastleProps): ReactNode {
  const groundY = useSceneLayout().sceneHeight - HILL_HEIGHT;
  const scale = clampValue((groundY - 14) / CASTLE.height, 0.6, 1.3);
  const frame = { x: (SCENE_WIDTH - CASTLE.width) / 2, y: groundY - CASTLE.height, ...CASTLE };
  return (
    <Box frame={frame} style={{ transformOrigin: 'bottom', transform: [{ scale }] }}>
      {[...PARTS, ...RESIDENTS.filter(({ order }) => order <= solvedCount)].map(
        ({ order, source, ...partFrame }, index) => (
          <AnimatedView
            key={index}
            animation={order <= solvedCount ? 'popIn' : null}
            style={[getFrameStyle(partFrame), order > solvedCount && !silhouetteColor && styles.planned]}
          >
            <Picture
              source={source}
              tintColor={order > solvedCount ? silhouetteColor : null}
              style={StyleSheet.absoluteFill}
            />
          </AnimatedView>
        ),
      )}
    </Box>
  );
}

const styles = StyleSheet.create({ planned: { opacity: 0.25 } });
