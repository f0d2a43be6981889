import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { awning, lantern } from '../../assets/art/market-stall';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { ROUND_ITEM_COUNT } from '../../engine/sessions';
import { Box } from '../kit/Box';
import { getFrameStyle, SCENE_WIDTH } from '../kit/geometry';

const LANTERN = { width: SCENE_WIDTH / ROUND_ITEM_COUNT, height: 46 };

/** The round's trace: one lantern under the awning lights up for each customer served. */
export function Awning({ solvedCount }: { solvedCount: number }): ReactNode {
  return (
    <>
      {createRange(ROUND_ITEM_COUNT).map((index) => (
        <AnimatedView
          key={index}
          animation={index < solvedCount ? 'popIn' : null}
          style={[
            getFrameStyle({ x: index * LANTERN.width, y: 20 + (index % 2) * 6, ...LANTERN }),
            index >= solvedCount && styles.unlit,
          ]}
        >
          <Picture source={lantern} style={LANTERN} />
        </AnimatedView>
      ))}
      <Box frame={{ x: -108, y: -210, width: 576, height: 240 }}>
        <Picture source={awning} contentFit="fill" style={StyleSheet.absoluteFill} />
      </Box>
    </>
  );
}

const styles = StyleSheet.create({ unlit: { opacity: 0.3 } });
