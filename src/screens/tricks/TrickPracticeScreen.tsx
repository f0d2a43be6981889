import type { ReactNode } from 'react';
import { TRICK_TABLE } from '../../games/tricks/trickTable';
import { useAppDispatch } from '../../store/hooks';
import { readTrickDifficulty } from '../../store/trickThunks';
import { SessionRound } from '../game/SessionRound';
import { useGame } from '../game/useGame';
import type { RootScreenProps } from '../routes';

export default function TrickPracticeScreen({
  navigation,
  route,
}: RootScreenProps<'TrickPractice'>): ReactNode {
  const { trickId } = route.params;
  const dispatch = useAppDispatch();
  const game = useGame(TRICK_TABLE[trickId]);
  return (
    game && (
      <SessionRound
        game={game}
        activity={{ skillId: null, trickId }}
        itemLimit={null}
        getDifficulty={() => dispatch(readTrickDifficulty())}
        onEnd={() => navigation.popTo('Tabs')}
      />
    )
  );
}
