import type { ReactNode } from 'react';
import { GAME_TABLE } from '../../games/gameTable';
import { Lesson } from '../../games/round/Lesson';
import { usePetAppearance } from '../../store/hooks';
import type { RootScreenProps } from '../routes';
import { useGame } from './useGame';

export default function LessonScreen({ navigation, route }: RootScreenProps<'Lesson'>): ReactNode {
  const { skillId, level } = route.params;
  const pet = usePetAppearance();
  const game = useGame(GAME_TABLE[skillId]);
  return (
    game && (
      <Lesson
        game={game}
        title="Show me"
        level={level}
        pet={pet}
        onClose={navigation.goBack}
        onPlay={() => navigation.replace('Game', { skillId })}
      />
    )
  );
}
