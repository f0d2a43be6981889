import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { fish, padRow } from '../../../assets/art/tricks';
import { AnimatedView } from '../../../components/AnimatedView';
import { Picture } from '../../../components/Picture';
import { palette, radii } from '../../../styles/theme';
import { Box } from '../../kit/Box';
import { createCenteredFrame, getFrameStyle, SCENE_WIDTH } from '../../kit/geometry';
import { SceneText } from '../../kit/SceneText';
import type { GameView } from '../../types';
import { getShownActions, getShownPhase, type TrickSceneProps } from '../pondModel';
import { POND_VIEW, PondScene, type TrickControl } from '../PondScene';
import type { TrickMove } from '../trickRules';
import { HoppingPet } from './HoppingPet';
import { HopTrail } from './HopTrail';
import { getPadX, PAD_ROW_HEIGHT, PAD_SPACING, PAD_Y } from './layout';
import {
  formatWorking,
  getDistance,
  getPadValue,
  HOP_LENGTH,
  isReachable,
  type HopAction,
  type HopData,
} from './model';
import { TenStrip } from './TenStrip';

const PAD_ROW_FRAME = createCenteredFrame({ x: SCENE_WIDTH / 2, y: PAD_Y }, SCENE_WIDTH, PAD_ROW_HEIGHT);
const FISH_FRAME = { x: 160, y: 146, width: 42, height: 42 };

const HOP_UP: TrickControl<HopAction> = {
  action: 'hop',
  label: 'Hop up 10',
  caption: '+10',
  soundEffect: 'whoosh',
};
const HOP_DOWN: TrickControl<HopAction> = { ...HOP_UP, label: 'Hop down 10', caption: '−10' };
const STEP_CONTROLS: TrickControl<HopAction>[] = [
  { action: 'subtract-one', label: 'Step down 1', caption: '−1', soundEffect: 'pop' },
  { action: 'add-one', label: 'Step up 1', caption: '+1', soundEffect: 'pop' },
];

/** A null `value` is left for the child to work out. */
function PadTag({ x, value, isCurrent }: { x: number; value: number | null; isCurrent: boolean }): ReactNode {
  const text = String(value ?? '?');
  return (
    <Box
      label={`${isCurrent ? "Your pet's pad" : 'Pad'}: ${value ?? 'unknown'}`}
      frame={createCenteredFrame({ x, y: PAD_Y + 29 }, PAD_SPACING, 30)}
      style={[styles.tag, isCurrent && styles.currentTag]}
    >
      <SceneText size={text.length > 2 ? 13 : 18} color={isCurrent ? palette.white : palette.ink}>
        {text}
      </SceneText>
    </Box>
  );
}

function Scene(props: TrickSceneProps<HopData, HopAction>): ReactNode {
  const { item, move, focus } = props;
  const { start, change } = item.data;
  const phase = getShownPhase(props);
  const isAnswered = phase !== 'presenting' && phase !== 'asking';

  // A miss sends the pet to the typed number, which shows a step in the wrong direction.
  const typedDistance = (Number(move.digits) - start) * Math.sign(change);
  const distance =
    phase === 'wrong' && isReachable(typedDistance)
      ? typedDistance
      : getDistance(change, getShownActions(props));
  const hasHopped = distance > 0;
  const taggedDistances = hasHopped ? [...new Set([0, HOP_LENGTH, distance])] : [0];
  const isValueShown = (padDistance: number): boolean =>
    isAnswered || padDistance === 0 || (padDistance === HOP_LENGTH && item.hasSupport);

  return (
    <PondScene
      {...props}
      guideId="tricks/hop"
      controls={[change > 0 ? HOP_UP : HOP_DOWN, ...STEP_CONTROLS]}
      canApplyAction={(action) => isReachable(getDistance(change, [...move.actions, action]))}
      expression={hasHopped ? formatWorking(item.data, distance) : null}
    >
      <HopTrail change={change} isVisible={hasHopped} />
      <Picture source={padRow} style={getFrameStyle(PAD_ROW_FRAME)} />
      {item.hasSupport || isAnswered ? (
        <TenStrip change={change} isOvershootFocused={focus === 'overshoot'} />
      ) : (
        <AnimatedView animation="bob" style={getFrameStyle(FISH_FRAME)}>
          <Picture source={fish} size={FISH_FRAME.width} />
        </AnimatedView>
      )}
      {taggedDistances.map((padDistance) => (
        <PadTag
          key={padDistance}
          x={getPadX(change, padDistance)}
          value={isValueShown(padDistance) ? getPadValue(item.data, padDistance) : null}
          isCurrent={padDistance === distance}
        />
      ))}
      <HoppingPet change={change} distance={distance} isPlayingOut={phase === 'right' || phase === 'wrong'} />
    </PondScene>
  );
}

export const view: GameView<HopData, TrickMove<HopAction>> = { ...POND_VIEW, Scene };

const styles = StyleSheet.create({
  tag: { borderRadius: radii.small, backgroundColor: palette.white },
  currentTag: { backgroundColor: palette.ink },
});
