import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { splash } from '../../assets/art/sky-drop';
import { Picture } from '../../components/Picture';
import { palette, radii } from '../../styles/theme';
import { AnswerSign } from '../kit/AnswerSign';
import { Box } from '../kit/Box';
import { DragArea } from '../kit/DragArea';
import { clampValue, MESSAGE_CLEARANCE, SCENE_WIDTH, type Point } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { SceneButton } from '../kit/SceneButton';
import { SceneSvg } from '../kit/SceneSvg';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { useDelayedSoundEffect } from '../kit/useDelayedSoundEffect';
import { useSoundEffect } from '../kit/useSoundEffect';
import type { SceneProps } from '../types';
import { HopArcs } from './HopArcs';
import { DROP_DURATION_MS, findNearestTickValue, getLineY, getTickSpacing, getValueX } from './layout';
import type { SkyDropData, SkyDropMove } from './model';
import { Skydiver } from './Skydiver';

const SIGN_WIDTH = 112;
const CENTER_X = SCENE_WIDTH / 2;

interface AimMarkerProps {
  top: Point;
  lineY: number;
  width: number;
  isVisible: boolean;
}

/** A dotted plumb line from the pet to a ring around the raft below it. */
function AimMarker({ top, lineY, width, isVisible }: AimMarkerProps): ReactNode {
  const ringTop = lineY - top.y - 16;
  const height = ringTop + 44;
  return (
    <Tween
      frame={{ x: top.x - width / 2, y: top.y, width, height }}
      opacity={isVisible ? 1 : 0}
      durationMs={140}
    >
      <SceneSvg width={width} height={height}>
        <Path
          d={`M${width / 2} 6V${ringTop}`}
          stroke={palette.accentEdge}
          strokeWidth={5}
          strokeLinecap="round"
          strokeDasharray="1 10"
        />
      </SceneSvg>
      <Box frame={{ x: 0, y: ringTop, width, height: 44 }} style={styles.ring} />
    </Tween>
  );
}

export function LandingTask({
  item,
  move,
  phase,
  focus,
  onChange,
  onCommit,
}: SceneProps<SkyDropData, SkyDropMove>): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const playEffect = useSoundEffect();
  const { line, origin } = item.data;
  const { aimedValue } = move;
  const lineY = getLineY(sceneHeight);
  const hoverY = 130 + lineY * 0.34;
  const aimX = aimedValue === null ? CENTER_X : getValueX(line, aimedValue);
  const hasLanded = phase === 'right' || phase === 'wrong' || focus === 'landing';
  const buttonFrame = { y: sceneHeight - 72, width: 72, height: 64 };
  const landingEffect = phase === 'wrong' ? 'splash' : 'thud';
  useDelayedSoundEffect(hasLanded ? landingEffect : null, DROP_DURATION_MS);

  const aimAtValue = (value: number): void => {
    if (value === aimedValue) return;
    playEffect('tap');
    onChange({ ...move, aimedValue: value });
  };
  const aimAtPoint = ({ x }: Point): void => aimAtValue(findNearestTickValue(line, x));
  const shiftAim = (direction: 1 | -1): void =>
    aimAtValue(findNearestTickValue(line, aimX + direction * getTickSpacing(line)));

  return (
    <>
      {item.hasSupport && move.hops.length === 0 ? (
        <HopArcs line={line} origin={line.min} hops={[line.step]} y={lineY} />
      ) : (
        <HopArcs line={line} origin={origin} hops={move.hops} y={lineY} />
      )}
      {hasLanded && line.min === 0 && (
        <Box
          frame={{ x: getValueX(line, 0), y: lineY - 4, width: aimX - getValueX(line, 0), height: 7 }}
          style={styles.lengthBar}
        />
      )}
      <AimMarker
        top={{ x: aimX, y: hoverY }}
        lineY={lineY}
        width={getTickSpacing(line) + 6}
        isVisible={aimedValue !== null && !hasLanded}
      />
      <Tween
        frame={{ x: aimX - 60, y: lineY - 50, width: 120, height: 56 }}
        scale={phase === 'wrong' ? 1 : 0.2}
        opacity={phase === 'wrong' ? 1 : 0}
        delayMs={phase === 'wrong' ? DROP_DURATION_MS : 0}
        easing="overshoot"
      >
        <Picture source={splash} style={StyleSheet.absoluteFill} />
      </Tween>
      <Skydiver position={{ x: aimX, y: hasLanded ? lineY + 2 : hoverY }} hasLanded={hasLanded} />
      {(hasLanded || phase === 'solution') && (
        <AnswerSign
          frame={{
            x: clampValue(aimX - SIGN_WIDTH / 2, 4, SCENE_WIDTH - SIGN_WIDTH - 4),
            y: lineY + 62,
            width: SIGN_WIDTH,
            height: 50,
          }}
          text={String(aimedValue)}
          fontSize={28}
        />
      )}
      <DragArea
        label="Steer the parachute"
        frame={{ x: 0, y: MESSAGE_CLEARANCE, width: SCENE_WIDTH, height: lineY + 110 - MESSAGE_CLEARANCE }}
        onPress={aimAtPoint}
        onMove={aimAtPoint}
        onAdjust={shiftAim}
      />
      {aimedValue !== null && (
        <Box
          frame={{ x: aimX - 24, y: lineY - 24, width: 48, height: 48 }}
          label={`Hops from ${line.min} to your raft: ${(aimedValue - line.min) / line.step}`}
        />
      )}
      <SceneButton
        label="Steer left"
        icon="arrow-back"
        variant="neutral"
        isLabelHidden
        soundEffect={null}
        frame={{ ...buttonFrame, x: 12 }}
        onPress={() => shiftAim(-1)}
      />
      <SceneButton
        label="Drop!"
        icon="arrow-down"
        soundEffect="whoosh"
        frame={{ ...buttonFrame, x: 96, width: 168 }}
        onPress={() => onCommit(move)}
      />
      <SceneButton
        label="Steer right"
        icon="arrow-forward"
        variant="neutral"
        isLabelHidden
        soundEffect={null}
        frame={{ ...buttonFrame, x: 276 }}
        onPress={() => shiftAim(1)}
      />
      <GuideHand
        controlId="sky-drop/steer"
        from={{ x: CENTER_X, y: hoverY - 24 }}
        to={{ x: getValueX(line, line.min), y: hoverY - 24 }}
      />
      {aimedValue !== null && <GuideHand controlId="sky-drop/drop" from={{ x: 236, y: sceneHeight - 52 }} />}
    </>
  );
}

const styles = StyleSheet.create({
  ring: {
    borderRadius: 12,
    borderWidth: 3,
    borderColor: palette.accent,
    backgroundColor: 'rgba(255, 213, 74, 0.3)',
  },
  lengthBar: { borderRadius: radii.pill, backgroundColor: palette.gold },
});
