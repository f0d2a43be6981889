import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { frog, koala, lion, monkey } from '../../assets/art/market-stall';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { getElement } from '../../engine/arrays';
import { useSceneState } from '../kit/SceneContext';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { getCounterTop, getFigureScale } from './layout';

const CUSTOMERS = [frog, monkey, koala, lion];
const CUSTOMER_SIZE = { width: 76, height: 94 };
// Listed back to front. Offset 0 is the customer being served, and −1 the one who is leaving.
const QUEUE_POSITIONS = [
  { offset: 2, x: 338, scale: 0.6, opacity: 1 },
  { offset: 1, x: 302, scale: 0.72, opacity: 1 },
  { offset: 0, x: 252, scale: 1, opacity: 1 },
  { offset: -1, x: 400, scale: 1, opacity: 0 },
];

/** The customers step up by one position for each item. */
export function CustomerQueue({ itemIndex }: { itemIndex: number }): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const { phase } = useSceneState();
  const y = getCounterTop(sceneHeight) - CUSTOMER_SIZE.height - 2;
  return QUEUE_POSITIONS.map(({ offset, x, scale, opacity }) => (
    <Tween
      key={itemIndex + offset}
      frame={{ x, y, ...CUSTOMER_SIZE }}
      scale={scale * getFigureScale(sceneHeight)}
      opacity={opacity}
      durationMs={450}
      style={styles.customer}
    >
      <AnimatedView animation={offset === 0 && phase === 'wrong' ? 'wobble' : null}>
        <Picture
          source={getElement(CUSTOMERS, (itemIndex + offset) % CUSTOMERS.length)}
          style={CUSTOMER_SIZE}
        />
      </AnimatedView>
    </Tween>
  ));
}

const styles = StyleSheet.create({ customer: { transformOrigin: 'bottom' } });
