import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { rubberDuck, truck } from '../../assets/art/tile-pool';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { getFrameStyle } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { VerdictBadge } from '../kit/VerdictBadge';
import type { Delivery } from './delivery';
import { CARGO_FRAME, getTruckFrame, listCargoFrames } from './layout';
import { getTileImage } from './tileImages';
import { WATER_DELAY_MS } from './timeline';

const SIGN_FRAME = { x: 168, y: -2, width: 120, height: 46 };
const MISMATCH_FRAME = { x: 16, y: 41, width: 140, height: 21 };
/** Far enough to start outside a tablet's screen. */
const OFFSCREEN_X = -460;

interface TruckProps {
  delivery: Delivery;
  /** The number on the sign, or "?". */
  countText: string;
  unitText: string;
  /** Shown under the cargo after a wrong answer. */
  mismatchText: string | null;
}

/** Carries the answer on its sign and as cargo. What the pool has no room for stays on board. */
export function Truck({ delivery, countText, unitText, mismatchText }: TruckProps): ReactNode {
  const { phase } = useSceneState();
  const frame = getTruckFrame(useSceneLayout().sceneHeight);
  const isJudged = phase === 'right' || phase === 'wrong';
  const cargoImage = delivery.cargo === 'ducks' ? rubberDuck : getTileImage(0);
  return (
    <Tween frame={frame} from={{ x: OFFSCREEN_X }} durationMs={400} easing="decelerate" style={styles.truck}>
      <Picture source={truck} style={StyleSheet.absoluteFill} />
      <AnimatedView
        animation={phase === 'wrong' ? 'wobble' : null}
        delayMs={WATER_DELAY_MS}
        style={getFrameStyle(CARGO_FRAME)}
      >
        {listCargoFrames(isJudged ? delivery.spareCount : delivery.cargoCount).map((pieceFrame, index) => (
          <Picture key={index} source={cargoImage} style={getFrameStyle(pieceFrame)} />
        ))}
      </AnimatedView>
      <Box frame={SIGN_FRAME} label={`Your answer: ${countText} ${unitText}`} style={styles.sign}>
        <SceneText size={30}>{countText}</SceneText>
        <SceneText size={unitText.includes(' ') ? 15 : 18} style={styles.unit}>
          {unitText.replace(' ', '\n')}
        </SceneText>
      </Box>
      {isJudged && <VerdictBadge center={{ x: 298, y: 42 }} isRight={phase === 'right'} />}
      {phase === 'wrong' && mismatchText !== null && (
        <AnimatedView
          animation="slideIn"
          delayMs={WATER_DELAY_MS}
          style={[getFrameStyle(MISMATCH_FRAME), styles.mismatch]}
        >
          <SceneText font="heading" size={16} color={palette.white}>
            {mismatchText}
          </SceneText>
        </AnimatedView>
      )}
    </Tween>
  );
}

const styles = StyleSheet.create({
  truck: { pointerEvents: 'none' },
  sign: {
    flexDirection: 'row',
    gap: 5,
    borderRadius: radii.small,
    borderWidth: 3,
    borderColor: '#95352F',
    backgroundColor: palette.white,
  },
  unit: { textAlign: 'left' },
  mismatch: { justifyContent: 'center', borderRadius: radii.pill, backgroundColor: palette.danger },
});
