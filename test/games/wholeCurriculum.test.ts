import { DAY_MS } from '../../dev/scenarios/simulatedChild';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { SKILL_IDS } from '../../src/data/skills';
import { createRange } from '../../src/engine/arrays';
import { formatLocalDate } from '../../src/engine/dates';
import { createRandom } from '../../src/engine/random';
import { listSuggestions } from '../../src/engine/recommendations';
import { GAME_TABLE } from '../../src/games/gameTable';
import { createRoundModel } from '../../src/games/round/roundModel';
import { addExplorer } from '../../src/store/familyThunks';
import { beginSession, endSession, readSkillDifficulty, submitAnswer } from '../../src/store/playThunks';
import { START_TIME } from '../support/children';
import { flushWrites, launchStore } from '../support/launchStore';
import { loadGameSpec } from './gameSpec';

const ACCURACY_PERCENT = 88;
const ROUNDS_PER_DAY = 4;
const DAY_COUNT = 200;

async function playRound(dispatch, skillId, random) {
  const spec = loadGameSpec(skillId);
  let elapsedMs = 0;
  let isComplete = false;
  dispatch(beginSession({ skillId, trickId: null }));
  const model = createRoundModel({
    rules: await GAME_TABLE[skillId].loadRules(),
    random,
    itemLimit: 10,
    getMonotonicTime: () => (elapsedMs += 5000),
    getDifficulty: () => dispatch(readSkillDifficulty(skillId)),
    onAnswer: (report) => dispatch(submitAnswer(report)),
    onComplete: () => (isComplete = true),
  });
  while (!isComplete) {
    const { phase, item } = model.getState();
    const listMoves =
      random.pickInteger(1, 100) <= ACCURACY_PERCENT ? spec.listRightMoves : spec.listWrongMoves;
    if (phase === 'asking') model.commitMove(random.pickElement(listMoves(item)));
    else model.advancePhase();
  }
  dispatch(endSession());
  await flushWrites();
}

test("a child who follows the Map's banner masters all 22 skills and passes their three reviews", async () => {
  let now = START_TIME;
  const services = {
    storage: createMemoryStorage(),
    clock: { getTime: () => now, getMonotonicTime: () => 0 },
  };
  const { dispatch, getExplorer } = await launchStore(services);
  const random = createRandom(1);
  dispatch(addExplorer('Mo', 'fox'));

  for (const roundIndex of createRange(DAY_COUNT * ROUNDS_PER_DAY)) {
    now = START_TIME + Math.floor(roundIndex / ROUNDS_PER_DAY) * DAY_MS;
    const [suggestion] = listSuggestions(getExplorer(), formatLocalDate(now));
    if (suggestion) await playRound(dispatch, suggestion.skillId, random);
  }

  const finished = { mastered: true, reviewStage: 3, nextReviewAt: null };
  const { skillProgress } = (await launchStore(services)).getExplorer();
  expect(skillProgress).toMatchObject(Object.fromEntries(SKILL_IDS.map((skillId) => [skillId, finished])));
});

test('the kinds of levels 1 to 4 cover all 26 Grade 2 standards', async () => {
  const standardCounts = { OA: 4, NBT: 9, MD: 10, G: 3 };
  const expectedCodes = Object.entries(standardCounts).flatMap(([domain, count]) =>
    createRange(count, 1).map((number) => `2.${domain}.${number}`),
  );
  const allRules = await Promise.all(SKILL_IDS.map((skillId) => GAME_TABLE[skillId].loadRules()));
  const codes = allRules.flatMap(({ levels }) =>
    levels.flatMap(({ kinds }) => kinds.flatMap(({ standards }) => standards)),
  );
  expect(new Set(codes.filter((code) => code.startsWith('2.')))).toEqual(new Set(expectedCodes));
});
