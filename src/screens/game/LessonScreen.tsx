import type { ReactNode } from 'react';
import { GAME_TABLE } from '../../games/gameTable';
import type { RootScreenProps } from '../routes';
import { TimedLesson } from './TimedLesson';

export default function LessonScreen({ navigation, route }: RootScreenProps<'Lesson'>): ReactNode {
  const { skillId, level } = route.params;
  return (
    <TimedLesson
      loader={GAME_TABLE[skillId]}
      title="Show me"
      level={level}
      onPlay={() => navigation.replace('Game', { skillId })}
    />
  );
}
