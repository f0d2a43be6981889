import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { cloudCastle, goldenEgg, goose, stalk } from '../../assets/art/fact-vine';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { ROUND_ITEM_COUNT } from '../../engine/sessions';
import { Box } from '../kit/Box';
import { getFrameStyle, SCENE_WIDTH } from '../kit/geometry';
import { TrophyRow } from '../kit/TrophyRow';
import { Tween } from '../kit/Tween';

const STALK_SIZE = { width: 96, height: 600 };
const TROPHIES = [
  ...createRange(ROUND_ITEM_COUNT - 1).map((index) => ({
    source: goldenEgg,
    frame: { x: 72 + index * 20, y: index % 2 === 0 ? 34 : 24, width: 22, height: 28 },
  })),
  { source: goose, frame: { x: 250, y: 16, width: 46, height: 46 } },
];

interface BeanstalkProps {
  groundY: number;
  tipY: number;
  solvedCount: number;
}

/** The stalk, and the cloud that holds the round's trace: a golden egg per solved item, then the goose. */
export function Beanstalk({ groundY, tipY, solvedCount }: BeanstalkProps): ReactNode {
  return (
    <>
      <Box frame={{ x: 0, y: 0, width: STALK_SIZE.width, height: groundY + 4 }} style={styles.aboveGround}>
        <Tween frame={{ x: 0, y: tipY, ...STALK_SIZE }} durationMs={600}>
          <Picture source={stalk} style={STALK_SIZE} />
        </Tween>
      </Box>
      <AnimatedView animation="bob" style={getFrameStyle({ x: 0, y: 6, width: SCENE_WIDTH, height: 78 })}>
        <Picture source={cloudCastle} style={StyleSheet.absoluteFill} />
        <TrophyRow trophies={TROPHIES} solvedCount={solvedCount} />
      </AnimatedView>
    </>
  );
}

const styles = StyleSheet.create({ aboveGround: { overflow: 'hidden' } });
