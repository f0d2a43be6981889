import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { GameLoader } from '../../games/gameLoader';
import type { Game } from '../../games/types';

/** Returns null until the game's code has loaded. A failure goes to the enclosing GameBoundary. */
export function useGame(loader: GameLoader): Game | null {
  const { showBoundary } = useErrorBoundary();
  const [game, setGame] = useState<Game | null>(null);
  useEffect(() => {
    loader.loadGame().then(setGame, showBoundary);
  }, [loader, showBoundary]);
  return game;
}
