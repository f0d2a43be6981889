import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { GameLoader } from '../../games/gameLoader';
import { Lesson, type LessonProps } from '../../games/round/Lesson';
import { usePetAppearance } from '../../store/hooks';
import { BreakNudge } from '../breaks/BreakNudge';
import { usePlayTime } from '../breaks/usePlayTime';
import { useGame } from './useGame';

interface TimedLessonProps extends Pick<LessonProps, 'title' | 'level' | 'onPlay'> {
  loader: GameLoader;
}

/** A Lesson that counts toward today's play time and its break nudges. */
export function TimedLesson({ loader, ...lessonProps }: TimedLessonProps): ReactNode {
  const navigation = useNavigation();
  const pet = usePetAppearance();
  const game = useGame(loader);
  const { nudgeMinutes, dismissNudge } = usePlayTime(game !== null);
  if (!game) return null;
  return (
    <>
      <Lesson {...lessonProps} game={game} pet={pet} onClose={navigation.goBack} />
      {nudgeMinutes !== null && <BreakNudge minutes={nudgeMinutes} onDismiss={dismissNudge} />}
    </>
  );
}
