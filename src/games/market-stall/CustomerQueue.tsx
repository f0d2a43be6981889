import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  happyFace,
  koala,
  lion,
  monkey,
  pig,
  sheep,
  surprisedFace,
  waitingFace,
  worriedFace,
} from '../../assets/art/market-stall';
import { AnimatedView } from '../../components/AnimatedView';
import type { AnimationName } from '../../components/animations';
import { Picture } from '../../components/Picture';
import { getElement } from '../../engine/arrays';
import { palette, radii, shadows } from '../../styles/theme';
import { Box } from '../kit/Box';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import type { Phase } from '../types';
import { CUSTOMER_X, getCounterTop, getFigureScale } from './layout';

type CustomerMood = 'waiting' | 'happy' | 'worried' | 'surprised';

const REACTIONS: Record<CustomerMood, { face: number; animation: AnimationName; speech?: string }> = {
  waiting: { face: waitingFace, animation: 'bob' },
  happy: { face: happyFace, animation: 'jump', speech: 'Thank you!' },
  worried: { face: worriedFace, animation: 'wobble', speech: 'Not enough!' },
  surprised: { face: surprisedFace, animation: 'wobble', speech: 'Too much!' },
};
const CUSTOMERS = [pig, monkey, koala, lion, sheep];
const CUSTOMER_SIZE = { width: 140, height: 230 };
// Listed back to front. Offset 0 is the customer being served, and −1 the one who is leaving.
// `feetY` is relative to the far edge of the counter.
const QUEUE_POSITIONS = [
  { offset: 3, x: 400, feetY: -100, scale: 0.34, opacity: 0 },
  { offset: 2, x: 334, feetY: -80, scale: 0.42, opacity: 1 },
  { offset: 1, x: 330, feetY: 26, scale: 0.6, opacity: 1 },
  { offset: 0, x: CUSTOMER_X, feetY: 60, scale: 1, opacity: 1 },
  { offset: -1, x: 60, feetY: 60, scale: 1, opacity: 0 },
];

/** `excessCents` is the child's amount less the expected one. */
export function getCustomerMood(phase: Phase, excessCents: number): CustomerMood {
  if (phase === 'right') return 'happy';
  if (phase !== 'wrong') return 'waiting';
  return excessCents < 0 ? 'worried' : 'surprised';
}

/** The customers step up by one position for each item. */
export function CustomerQueue({ itemIndex, mood }: { itemIndex: number; mood: CustomerMood }): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const figureScale = getFigureScale(sceneHeight);
  return QUEUE_POSITIONS.map(({ offset, x, feetY, scale, opacity }) => {
    const { face, animation } = REACTIONS[offset === 0 ? mood : 'waiting'];
    const y = getCounterTop(sceneHeight) + feetY * figureScale - CUSTOMER_SIZE.height;
    return (
      <Tween
        key={itemIndex + offset}
        frame={{ x: x - CUSTOMER_SIZE.width / 2, y, ...CUSTOMER_SIZE }}
        scale={scale * figureScale}
        opacity={opacity}
        durationMs={500}
        style={styles.customer}
      >
        <AnimatedView animation={offset === 0 ? animation : null}>
          <Picture
            source={getElement(CUSTOMERS, (itemIndex + offset) % CUSTOMERS.length)}
            style={CUSTOMER_SIZE}
          />
          <Picture source={face} style={styles.face} />
        </AnimatedView>
      </Tween>
    );
  });
}

export function CustomerSpeech({ mood }: { mood: CustomerMood }): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const { speech } = REACTIONS[mood];
  if (speech === undefined) return null;
  const y = getCounterTop(sceneHeight) - 146 * getFigureScale(sceneHeight);
  return (
    <Box frame={{ x: 66, y, width: 130, height: 38 }} style={styles.bubble}>
      <SceneText font="heading" size={20}>
        {speech}
      </SceneText>
    </Box>
  );
}

const styles = StyleSheet.create({
  customer: { transformOrigin: 'bottom', pointerEvents: 'none' },
  face: { position: 'absolute', width: CUSTOMER_SIZE.width, height: 130 },
  bubble: {
    borderRadius: radii.medium,
    borderBottomRightRadius: 2,
    backgroundColor: palette.white,
    boxShadow: shadows.raised,
  },
});
