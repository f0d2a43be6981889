import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { gate, gateHalo } from '../../assets/art/rocket-streak';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { getElement } from '../../engine/arrays';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { Burst } from '../kit/Burst';
import { DragArea } from '../kit/DragArea';
import { clampValue, getFrameStyle, MESSAGE_CLEARANCE, SCENE_WIDTH, type Point } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { SceneButton } from '../kit/SceneButton';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { TapTarget } from '../kit/TapTarget';
import { Tween } from '../kit/Tween';
import { useSoundEffect } from '../kit/useSoundEffect';
import { VerdictBadge } from '../kit/VerdictBadge';
import { GATE_COUNT, type RunProps } from './model';
import { Rocket, ROCKET_HEIGHT } from './Rocket';
import { StarChart } from './StarChart';
import { RUSH_DURATION_MS, useApproachStyle } from './useApproach';

const LANE_WIDTH = SCENE_WIDTH / GATE_COUNT;
const GATE_SIZE = { width: LANE_WIDTH, height: LANE_WIDTH };
const GATE_ROW_FRAME = { x: 0, y: MESSAGE_CLEARANCE - 4, width: SCENE_WIDTH, height: LANE_WIDTH };
/** After a right answer the rocket climbs, and the gates fall behind it. */
const FLY_THROUGH = { noseY: 50, gateOffset: 104 };

/** Four gates close in on the rocket, which the child steers into the lane of one. */
export function GateRun({
  item,
  itemIndex,
  move,
  phase,
  focus,
  noseY,
  streakCount,
  onChange,
  onCommit,
}: RunProps): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const playEffect = useSoundEffect();
  const { gates, chart } = item.data;
  const laneIndex = gates.map(String).indexOf(move.digits);
  const isSteered = laneIndex >= 0;
  const isJudged = phase === 'right' || phase === 'wrong';
  const noseX = isSteered ? (laneIndex + 0.5) * LANE_WIDTH : SCENE_WIDTH / 2;
  const laneFrame = { y: MESSAGE_CLEARANCE, width: LANE_WIDTH, height: noseY - MESSAGE_CLEARANCE };
  const approachStyle = useApproachStyle(laneFrame.height - LANE_WIDTH + 24, isJudged);

  const steerToLane = (index: number): void => {
    const digits = String(getElement(gates, clampValue(index, 0, GATE_COUNT - 1)));
    if (digits === move.digits) return;
    playEffect('whoosh');
    onChange({ digits });
  };
  const steerToPoint = ({ x }: Point): void => steerToLane(Math.floor(x / LANE_WIDTH));

  return (
    <>
      {gates.map((value, index) => (
        <TapTarget
          key={index}
          label={`Gate ${value}`}
          frame={{ x: index * LANE_WIDTH, ...laneFrame }}
          soundEffect={null}
          style={index === laneIndex && !isJudged && styles.selectedLane}
          onPress={() => steerToLane(index)}
        />
      ))}
      <DragArea
        label={isSteered ? `Rocket, heading for ${move.digits}` : 'Rocket, between the gates'}
        frame={{ x: 0, y: noseY, width: SCENE_WIDTH, height: ROCKET_HEIGHT }}
        onPress={steerToPoint}
        onMove={steerToPoint}
        onAdjust={(direction) => steerToLane(laneIndex + direction)}
      />
      <Tween
        key={itemIndex}
        frame={{ ...GATE_ROW_FRAME, y: GATE_ROW_FRAME.y + (phase === 'right' ? FLY_THROUGH.gateOffset : 0) }}
        durationMs={500}
        style={styles.inert}
      >
        <Animated.View style={[StyleSheet.absoluteFill, approachStyle]}>
          <Box frame={{ x: noseX - LANE_WIDTH / 2, y: 0, ...GATE_SIZE }} style={!isSteered && styles.hidden}>
            <Picture source={gateHalo} size={116} />
          </Box>
          {gates.map((value, index) => (
            <AnimatedView
              key={index}
              aria-hidden
              animation="popIn"
              delayMs={index * 50}
              style={[styles.gate, getFrameStyle({ x: index * LANE_WIDTH, y: 0, ...GATE_SIZE })]}
            >
              <Picture source={gate} style={StyleSheet.absoluteFill} />
              <SceneText size={value < 100 ? 36 : 29} color={palette.white}>
                {value}
              </SceneText>
            </AnimatedView>
          ))}
          {isJudged && <VerdictBadge center={{ x: noseX + 28, y: 12 }} isRight={phase === 'right'} />}
        </Animated.View>
      </Tween>
      <Rocket
        nose={{ x: noseX, y: phase === 'right' ? FLY_THROUGH.noseY : noseY }}
        streakCount={streakCount}
      />
      <Burst center={{ x: noseX, y: noseY }} isActive={phase === 'right'} delayMs={RUSH_DURATION_MS / 2} />
      {item.hasSupport && focus === undefined && (
        <StarChart frame={{ x: 8, y: sceneHeight - 104, width: 176, height: 98 }} {...chart} />
      )}
      <SceneButton
        label="Boost!"
        icon="rocket"
        soundEffect="whoosh"
        frame={{ x: item.hasSupport ? 192 : 100, y: sceneHeight - 86, width: 160, height: 72 }}
        onPress={() => onCommit(move)}
      />
      <GuideHand
        controlId="rocket-streak/steer"
        from={{ x: 130, y: noseY + 90 }}
        to={{ x: 230, y: noseY + 90 }}
      />
      {isSteered && <GuideHand controlId="rocket-streak/boost" from={{ x: 236, y: sceneHeight - 48 }} />}
    </>
  );
}

const styles = StyleSheet.create({
  selectedLane: { borderRadius: radii.pill, backgroundColor: 'rgba(255, 255, 255, 0.14)' },
  inert: { pointerEvents: 'none' },
  hidden: { opacity: 0 },
  gate: { alignItems: 'center', justifyContent: 'center' },
});
