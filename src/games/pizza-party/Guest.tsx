import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { hamster, mouse, pig, tiger } from '../../assets/art/pizza-party';
import { AnimatedView } from '../../components/AnimatedView';
import type { AnimationName } from '../../components/animations';
import { Picture } from '../../components/Picture';
import { getElement } from '../../engine/arrays';
import { getFrameStyle } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { useSceneLayout } from '../kit/Stage';
import type { Phase } from '../types';
import { getTableTop } from './layout';

const PORTRAITS = [pig, tiger, mouse, hamster];
const SIZE = { width: 72, height: 96 };
const ANIMATION_BY_PHASE: Partial<Record<Phase, AnimationName>> = {
  presenting: 'popIn',
  right: 'jump',
  wrong: 'wobble',
};

/** Consecutive values of `portraitIndex` give different guests. */
export function Guest({ portraitIndex, centerX }: { portraitIndex: number; centerX: number }): ReactNode {
  const { phase } = useSceneState();
  const tableTop = getTableTop(useSceneLayout().sceneHeight);
  return (
    <AnimatedView
      animation={ANIMATION_BY_PHASE[phase] ?? null}
      style={getFrameStyle({ x: centerX - SIZE.width / 2, y: tableTop - SIZE.height + 4, ...SIZE })}
    >
      <Picture
        source={getElement(PORTRAITS, portraitIndex % PORTRAITS.length)}
        style={StyleSheet.absoluteFill}
      />
    </AnimatedView>
  );
}
