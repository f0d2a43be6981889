import type { RoundingData, RoundingMove } from '../../../src/games/snowball-hills/model';
import { parseNumbers, type GameSpec, type SceneDriver } from '../gameSpec';

function listShownValleys({ range, distractorRange }: RoundingData) {
  return [range, distractorRange]
    .filter(Boolean)
    .sort((a, b) => b.unit - a.unit)
    .flatMap(({ unit, min }) => [0, 1, 2, 3].map((index) => ({ unit, value: min + index * unit })));
}

/** Rounds by the digit rule, which is independent of the game's arithmetic. */
function computeAnswer(question: string) {
  const [value] = parseNumbers(question);
  const unit = question.includes('hundred') ? 100 : 10;
  const decidingDigit = Math.floor(value / (unit / 10)) % 10;
  return (Math.floor(value / unit) + (decidingDigit >= 5 ? 1 : 0)) * unit;
}

/** Returns the label of the right valley, or of the wrong valley nearest to the snowball. */
export async function findValleyLabel(driver: SceneDriver, isCorrect: boolean) {
  const question = await driver.readQuestion();
  const getDistance = (label: string) => Math.abs(parseNumbers(label)[0] - parseNumbers(question)[0]);
  return (await driver.listLabels())
    .filter((label) => label.endsWith(question.includes('hundred') ? 'of the hundreds' : 'of the tens'))
    .sort((a, b) => getDistance(a) - getDistance(b))
    .find((label) => (parseNumbers(label)[0] === computeAnswer(question)) === isCorrect);
}

export const spec: GameSpec<RoundingData, RoundingMove> = {
  listRightMoves: ({ text, data }) =>
    listShownValleys(data)
      .filter(({ value }) => value === computeAnswer(text))
      .map((valley) => ({ valley })),
  listWrongMoves: ({ text, data }) =>
    listShownValleys(data)
      .filter(({ value }) => value !== computeAnswer(text))
      .map((valley) => ({ valley })),
  createRandomMove: ({ data }, random) => ({ valley: random.pickElement(listShownValleys(data)) }),
  isInRange: ({ sourceLevel, text, data }) => {
    const [min, max] = [
      [1, 50],
      [1, 100],
      [100, 1000],
      [100, 1000],
    ][sourceLevel - 1];
    const hasExpectedUnit = sourceLevel === 4 || text.includes(sourceLevel === 3 ? 'hundred' : 'ten');
    return (
      hasExpectedUnit &&
      data.value >= min &&
      data.value < max &&
      data.value !== computeAnswer(text) &&
      listShownValleys(data).every(({ value }) => value >= 0 && value <= max)
    );
  },
  playItem: async (driver, isCorrect) => {
    await driver.tapElement(await findValleyLabel(driver, isCorrect));
    await driver.tapElement('Let it roll!');
  },
};
