import type { PlaceValueData, PlaceValueMove } from '../../../src/games/block-castle/place-value/model';
import { enterNumber, parseNumbers, type GameSpec, type SceneDriver } from '../gameSpec';

const SMALL_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const BLOCK_VALUES = { hundred: 100, ten: 10, one: 1 };

function addWord(total: number, word: string) {
  if (word === 'hundred') return total * 100;
  return (
    total + (TENS_WORDS.includes(word) ? (TENS_WORDS.indexOf(word) + 2) * 10 : SMALL_WORDS.indexOf(word))
  );
}

function parseTarget(question: string) {
  const [, phrase] = question.match(/Build ([^.]+)\./);
  const addends = parseNumbers(phrase);
  return addends.length > 0 ? addends.reduce((a, b) => a + b) : phrase.split(/[ -]/).reduce(addWord, 0);
}

function getTarget({ text, data }) {
  return data.task === 'read' ? data.target : parseTarget(text);
}

function createMove(value: number): PlaceValueMove {
  const blocks = { hundreds: Math.floor(value / 100), tens: Math.floor(value / 10) % 10, ones: value % 10 };
  return { blocks, supply: {}, digits: String(value) };
}

export async function countSiteBlocks(driver: SceneDriver, blockName: string) {
  const label = (await driver.listLabels()).find((text) => new RegExp(`^Site: \\d+ ${blockName}`).test(text));
  return label ? parseNumbers(label)[0] : 0;
}

export async function readSiteValue(driver: SceneDriver) {
  let total = 0;
  for (const [blockName, value] of Object.entries(BLOCK_VALUES))
    total += value * (await countSiteBlocks(driver, blockName));
  return total;
}

async function setSiteBlocks(driver: SceneDriver, blockName: string, count: number) {
  const difference = count - (await countSiteBlocks(driver, blockName));
  for (let index = 0; index < Math.abs(difference); index++) {
    await driver.tapElement(`${difference > 0 ? 'Add' : 'Take away'} a ${blockName}`);
  }
}

async function buildNumber(driver: SceneDriver, question: string, value: number) {
  const { hundreds, tens, ones } = createMove(value).blocks;
  if (/with tens|only|no hundreds/.test(question) && (await countSiteBlocks(driver, 'hundred')) < hundreds) {
    await setSiteBlocks(driver, 'ten', 10);
    await driver.tapElement('Fuse ten tens');
  }
  if (question.includes('no ones') && (await countSiteBlocks(driver, 'one')) < ones) {
    await driver.tapElement('Add a ten');
    await driver.tapElement('Smash a ten');
  }
  await setSiteBlocks(driver, 'hundred', hundreds);
  await setSiteBlocks(driver, 'ten', tens);
  await setSiteBlocks(driver, 'one', ones);
  await driver.tapElement('Build!');
}

export const spec: GameSpec<PlaceValueData, PlaceValueMove> = {
  listRightMoves: (shown) => {
    const standard = createMove(getTarget(shown));
    const { hundreds, tens, ones } = standard.blocks;
    return tens === 0
      ? [standard]
      : [standard, { ...standard, blocks: { hundreds, tens: tens - 1, ones: ones + 10 } }];
  },
  listWrongMoves: (shown) => {
    const target = getTarget(shown);
    const slips = [Number([...String(target)].reverse().join('')), Number(String(target).replace('0', ''))];
    return [target + 1, target - 10, ...slips].filter((value) => value !== target).map(createMove);
  },
  createRandomMove: ({ data }, random) =>
    createMove(random.pickInteger(1, data.places.length === 2 ? 59 : 599)),
  isInRange: ({ sourceLevel, kind, data: { target } }) => {
    if (sourceLevel === 1) return target <= 50;
    if (kind === 'ten-tens' || kind === 'whole-hundreds') return target % 10 === 0 && target <= 900;
    return sourceLevel === 2 ? target <= 99 : target >= 100 && target <= 999;
  },
  playItem: async (driver, isCorrect) => {
    const question = await driver.readQuestion();
    const error = isCorrect ? 0 : 10;
    if (question.includes('Build')) return buildNumber(driver, question, parseTarget(question) + error);
    await enterNumber(driver, (await readSiteValue(driver)) + error);
  },
};
