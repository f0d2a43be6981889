import type { Game, GameRules, GameView } from './types';

export interface GameLoader {
  loadRules(): Promise<Game['rules']>;
  loadGame(): Promise<Game>;
}

/** Checks that rules and view share their Data and Move types, then erases both for use in a table. */
export function defineGame<Data, Move>(
  importRules: () => Promise<{ rules: GameRules<Data, Move> }>,
  importView: () => Promise<{ view: GameView<Data, Move> }>,
): GameLoader {
  return {
    loadRules: async () => (await importRules()).rules,
    loadGame: async () => {
      const [{ rules }, { view }] = await Promise.all([importRules(), importView()]);
      return { rules, view } as Game;
    },
  };
}
