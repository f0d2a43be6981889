import type { ReactNode } from 'react';
import type { RoundSummary } from '../../engine/roundSummary';
import { ROUND_ITEM_COUNT } from '../../engine/sessions';
import { GAME_TABLE } from '../../games/gameTable';
import { useAppDispatch } from '../../store/hooks';
import { readSkillDifficulty } from '../../store/playThunks';
import type { RootScreenProps } from '../routes';
import { SessionRound } from './SessionRound';
import { useGame } from './useGame';

export default function GameScreen({ navigation, route }: RootScreenProps<'Game'>): ReactNode {
  const { skillId } = route.params;
  const dispatch = useAppDispatch();
  const game = useGame(GAME_TABLE[skillId]);
  const showOutcome = (summary: RoundSummary | null): void =>
    summary ? navigation.replace('Results', { summary }) : navigation.popTo('Tabs');
  return (
    game && (
      <SessionRound
        game={game}
        activity={{ skillId, trickId: null }}
        itemLimit={ROUND_ITEM_COUNT}
        getDifficulty={() => dispatch(readSkillDifficulty(skillId))}
        onEnd={showOutcome}
      />
    )
  );
}
