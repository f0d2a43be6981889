import type { ReactNode } from 'react';
import { TRICK_TITLES } from '../../data/tricks';
import { Lesson } from '../../games/round/Lesson';
import { TRICK_TABLE } from '../../games/tricks/trickTable';
import { usePetAppearance } from '../../store/hooks';
import { BreakNudge } from '../breaks/BreakNudge';
import { usePlayTime } from '../breaks/usePlayTime';
import { useGame } from '../game/useGame';
import type { RootScreenProps } from '../routes';

/** Within 20, with numbers large enough that the trick beats counting. */
const LESSON_LEVEL = 2;

export default function TrickLessonScreen({ navigation, route }: RootScreenProps<'TrickLesson'>): ReactNode {
  const { trickId } = route.params;
  const pet = usePetAppearance();
  const game = useGame(TRICK_TABLE[trickId]);
  const { nudgeMinutes, dismissNudge } = usePlayTime(game !== null);
  if (!game) return null;
  return (
    <>
      <Lesson
        game={game}
        title={TRICK_TITLES[trickId]}
        level={LESSON_LEVEL}
        pet={pet}
        onClose={navigation.goBack}
        onPlay={() => navigation.replace('TrickPractice', { trickId })}
      />
      {nudgeMinutes !== null && <BreakNudge minutes={nudgeMinutes} onDismiss={dismissNudge} />}
    </>
  );
}
