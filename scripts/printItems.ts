import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { MAX_LEVEL, SKILL_IDS, SKILLS } from '../src/data/skills';
import { createRange } from '../src/engine/arrays';
import { createRandom } from '../src/engine/random';
import { GAME_TABLE } from '../src/games/gameTable';
import { createDealer } from '../src/games/round/dealer';

const USAGE = 'Usage: npm run -s items -- [--skill ID] [--level N] --count N --seed N';

const integerOption = v.pipe(v.string(), v.toNumber(), v.integer());
const optionsSchema = v.object({
  skill: v.optional(v.picklist(SKILL_IDS)),
  level: v.optional(v.pipe(integerOption, v.minValue(1), v.maxValue(MAX_LEVEL))),
  count: v.optional(v.pipe(integerOption, v.minValue(1), v.maxValue(100_000)), '20'),
  seed: v.optional(integerOption, '1'),
});

async function printItems(): Promise<void> {
  const stringOption = { type: 'string' } as const;
  const { values } = parseArgs({
    options: { skill: stringOption, level: stringOption, count: stringOption, seed: stringOption },
  });
  const options = v.parse(optionsSchema, values);

  for (const skill of SKILLS.filter(({ id }) => !options.skill || id === options.skill)) {
    const rules = await GAME_TABLE[skill.id].loadRules();
    for (const level of options.level ? [options.level] : createRange(MAX_LEVEL, 1)) {
      const dealer = createDealer(rules, createRandom(options.seed));
      for (let index = 0; index < options.count; index++) {
        const { kind, standards, text, spoken, hint, steps, answer, data, choices } = dealer.dealItem({
          level,
          isReview: false,
          factResults: {},
        });
        const stepTexts = steps.map((step) => step.text);
        console.log(
          JSON.stringify({
            skill: skill.id,
            game: skill.gameId,
            level,
            kind,
            standards,
            text,
            spoken,
            hint,
            steps: stepTexts,
            answer,
            data,
            choices,
          }),
        );
      }
    }
  }
}

printItems().catch((error: Error) => {
  console.error(`${v.isValiError(error) ? v.summarize(error.issues) : error.message}\n${USAGE}`);
  process.exitCode = 2;
});
