import type { ReactNode } from 'react';
import { TRICK_TITLES } from '../../data/tricks';
import { TRICK_TABLE } from '../../games/tricks/trickTable';
import { TimedLesson } from '../game/TimedLesson';
import type { RootScreenProps } from '../routes';

/** Within 20, with numbers large enough that the trick beats counting. */
const LESSON_LEVEL = 2;

export default function TrickLessonScreen({ navigation, route }: RootScreenProps<'TrickLesson'>): ReactNode {
  const { trickId } = route.params;
  return (
    <TimedLesson
      loader={TRICK_TABLE[trickId]}
      title={TRICK_TITLES[trickId]}
      level={LESSON_LEVEL}
      onPlay={() => navigation.replace('TrickPractice', { trickId })}
    />
  );
}
