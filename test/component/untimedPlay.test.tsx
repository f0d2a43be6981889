import { rules as duckFerryRules } from '../../src/games/duck-ferry/rules';
import { view as duckFerryView } from '../../src/games/duck-ferry/Scene';
import { rules as rocketStreakRules } from '../../src/games/rocket-streak/rules';
import { view as rocketStreakView } from '../../src/games/rocket-streak/Scene';
import { loadGameSpec } from '../games/gameSpec';
import { rendererDriver } from './support/rendererDriver';
import { renderRound } from './support/renderRound';

const GAMES = {
  'odd-even': { rules: duckFerryRules, view: duckFerryView },
  'times-tables': { rules: rocketStreakRules, view: rocketStreakView },
};

test.each([
  ['odd-even', 4],
  ['times-tables', 1],
  ['times-tables', 4],
] as const)('%s level %i is playable with timers off', async (skillId, level) => {
  const { onAnswer } = await renderRound(GAMES[skillId], { level, timers: 'off' });

  await loadGameSpec(skillId).playItem(rendererDriver, true);

  expect(onAnswer).toHaveBeenCalledWith(expect.objectContaining({ correct: true }));
});
