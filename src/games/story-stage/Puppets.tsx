import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as art from '../../assets/art/story-stage';
import { AnimatedView } from '../../components/AnimatedView';
import type { AnimationName } from '../../components/animations';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { palette, radii, shadows } from '../../styles/theme';
import { Box } from '../kit/Box';
import { MESSAGE_CLEARANCE } from '../kit/geometry';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { BALCONY_HEIGHT, getPuppetFrame } from './layout';
import type { Operator, StoryData, StoryMove } from './model';
import type { Outcome } from './outcome';
import type { Character, PuppetId } from './vocabulary';

const PUPPET_IMAGES: Record<PuppetId, number> = art;
/** The friend steps in to add a load, and back to take one away. */
const STEP_DISTANCES: Record<Operator, number> = { '+': 26, '−': -4 };
/** Strings end behind the balcony, however far the puppet bobs. */
const STRING_TOP = BALCONY_HEIGHT - 18;

interface PuppetProps {
  character: Character;
  side: 'left' | 'right';
  /** Towards the centre of the stage. */
  stepDistance: number;
  animation: AnimationName;
}

function Puppet({ character, side, stepDistance, animation }: PuppetProps): ReactNode {
  const frame = getPuppetFrame(side, useSceneLayout().sceneHeight);
  return (
    <Tween
      frame={{ ...frame, x: frame.x + (side === 'left' ? stepDistance : -stepDistance) }}
      durationMs={600}
    >
      <AnimatedView animation={animation} delayMs={side === 'left' ? 0 : 200} style={StyleSheet.absoluteFill}>
        <View style={[styles.strings, { top: STRING_TOP - frame.y }]} />
        <Picture source={PUPPET_IMAGES[character.puppetId]} style={StyleSheet.absoluteFill} />
        <View style={styles.nameTag}>
          <SceneText font="heading" size={frame.height > 120 ? 16 : 13}>
            {character.name}
          </SceneText>
        </View>
      </AnimatedView>
    </Tween>
  );
}

interface PuppetsProps {
  data: StoryData;
  move: StoryMove;
  /** Null until the sentence is acted out. */
  outcome: Outcome | null;
}

export function Puppets({ data, move, outcome }: PuppetsProps): ReactNode {
  const [operator] = move.operators;
  const stepDistance = outcome && operator ? STEP_DISTANCES[operator] : 0;
  const reaction = outcome?.isSuccess ? 'jump' : 'wobble';
  const animation = outcome ? reaction : 'bob';
  return (
    <>
      <Puppet character={data.hero} side="left" stepDistance={0} animation={animation} />
      <Puppet character={data.friend} side="right" stepDistance={stepDistance} animation={animation} />
    </>
  );
}

/** The hero's speech bubble after the performance. */
export function Remark({ outcome: { remark, isSuccess } }: { outcome: Outcome }): ReactNode {
  const heroFrame = getPuppetFrame('left', useSceneLayout().sceneHeight);
  return (
    <Box
      frame={{ x: 94, y: Math.max(MESSAGE_CLEARANCE + 1, heroFrame.y - 30), width: 172, height: 32 }}
      label={remark}
    >
      <AnimatedView animation="popIn" style={styles.bubble}>
        <Icon
          name={isSuccess ? 'checkmark-circle' : 'close-circle'}
          color={isSuccess ? palette.rightEdge : palette.wrong}
        />
        <SceneText font="heading" size={16}>
          {remark}
        </SceneText>
      </AnimatedView>
    </Box>
  );
}

const styles = StyleSheet.create({
  strings: {
    position: 'absolute',
    left: '10%',
    right: '10%',
    bottom: '46%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: 'rgba(60, 40, 30, 0.45)',
  },
  nameTag: {
    position: 'absolute',
    top: '59%',
    alignSelf: 'center',
    paddingHorizontal: 4,
    borderRadius: 5,
    backgroundColor: palette.white,
  },
  bubble: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 7,
    borderRadius: radii.medium,
    borderBottomLeftRadius: 2,
    backgroundColor: palette.white,
    boxShadow: shadows.raised,
  },
});
