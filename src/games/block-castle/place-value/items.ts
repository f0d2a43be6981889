import { formatList, spellNumber } from '../../../engine/words';
import {
  formatBlockCount,
  formatExpandedForm,
  NO_BLOCKS,
  PLACE_VALUES,
  PLACES,
  splitIntoBlocks,
  type BlockCounts,
  type Place,
} from '../../kit/baseTen';
import type { ItemContent, Step } from '../../types';
import type { PlaceValueData, PlaceValueMove } from './model';

type Content = ItemContent<PlaceValueData, PlaceValueMove>;

function createData(target: number, overrides: Partial<PlaceValueData> = {}): PlaceValueData {
  const places = PLACES.slice(target < 100 ? 1 : 0);
  return { task: 'build', target, places, supplyLimits: {}, requiresFusing: false, ...overrides };
}

function createStep(
  text: string,
  blocks: BlockCounts,
  focus?: Place,
  supply: PlaceValueMove['supply'] = {},
): Step<PlaceValueMove> {
  return { text, focus, move: { blocks, supply, digits: '' } };
}

function listBuildSteps({ target, places }: PlaceValueData): Step<PlaceValueMove>[] {
  const blocks = splitIntoBlocks(target);
  const placeSteps = places.map((place) => {
    const instruction =
      blocks[place] === 0 ? 'Leave it empty.' : `Put in ${formatBlockCount(blocks[place], place)}.`;
    const builtSoFar = splitIntoBlocks(target - (target % PLACE_VALUES[place]));
    return createStep(
      `${target} has ${blocks[place]} in the ${place} place. ${instruction}`,
      builtSoFar,
      place,
    );
  });
  const parts = formatList(places.map((place) => formatBlockCount(blocks[place], place)));
  return [...placeSteps, createStep(`${parts} make ${target}.`, blocks)];
}

export function createNumeralItem(target: number): Content {
  const data = createData(target);
  return {
    text: `Build ${target}.`,
    hint: `Each digit has a place. From left to right, the digits count ${formatList(data.places)}.`,
    steps: listBuildSteps(data),
    answer: String(target),
    mathKey: String(target),
    data,
  };
}

export function createNumberNameItem(target: number): Content {
  const item = createNumeralItem(target);
  return {
    ...item,
    text: `Build ${spellNumber(target)}.`,
    hint: 'Say it slowly. How many hundreds do you hear? Do you hear any tens? Any ones?',
    steps: [
      createStep(`With digits, we write ${spellNumber(target)} as ${target}.`, NO_BLOCKS),
      ...item.steps,
    ],
  };
}

/** `addendOrder` may be shuffled, so that position alone does not reveal an addend's place. */
export function createExpandedFormItem(target: number, addendOrder: readonly Place[]): Content {
  const item = createNumeralItem(target);
  const blocks = splitIntoBlocks(target);
  const sum = addendOrder
    .filter((place) => blocks[place] > 0)
    .map((place) => blocks[place] * PLACE_VALUES[place])
    .join(' + ');
  return {
    ...item,
    text: `Build ${sum}.`,
    hint: 'Build one part at a time. Is that part made of hundreds, tens or ones?',
    steps: [createStep(`Put the parts together: ${sum} = ${target}.`, NO_BLOCKS), ...item.steps],
  };
}

export function createReadItem(target: number): Content {
  const data = createData(target, { task: 'read' });
  const blocks = splitIntoBlocks(target);
  const countSteps = data.places.map((place) => {
    const count = blocks[place];
    const text =
      count === 0
        ? `There are no ${place}. A 0 holds the ${place} place.`
        : `Count ${formatBlockCount(count, place)}. That is ${count * PLACE_VALUES[place]}. Write ${count} in the ${place} place.`;
    return {
      text,
      focus: place,
      move: { blocks, supply: {}, digits: String(Math.floor(target / PLACE_VALUES[place])) },
    };
  });
  const sum = formatExpandedForm(blocks);
  const conclusion = sum === String(target) ? `The number is ${target}.` : `${sum} = ${target}.`;
  const shownBlocks = data.places
    .filter((place) => blocks[place] > 0)
    .map((place) => formatBlockCount(blocks[place], place));
  return {
    text: 'What number do these blocks make?',
    summary: `What number is ${formatList(shownBlocks)}?`,
    hint: 'Count the biggest blocks first. Write one digit for each place.',
    steps: [...countSteps, { text: conclusion, move: { blocks, supply: {}, digits: String(target) } }],
    answer: String(target),
    mathKey: String(target),
    data,
  };
}

/** The supply is one hundred short, so the last hundred has to be made from ten tens. */
export function createHundredsShortItem(target: number): Content {
  const blocks = splitIntoBlocks(target);
  const available = blocks.hundreds - 1;
  const supply = { hundreds: 0 };
  const shortage =
    available === 0
      ? 'There are no hundreds left!'
      : `You have only ${formatBlockCount(available, 'hundreds')}!`;
  const opening = `${target} needs ${formatBlockCount(blocks.hundreds, 'hundreds')}. ${available === 0 ? 'We have none' : `We have only ${available}`}, so let's make one from tens.`;
  const remainingParts = PLACES.slice(1)
    .filter((place) => blocks[place] > 0)
    .map((place) => formatBlockCount(blocks[place], place));
  const conclusion =
    remainingParts.length === 0
      ? `We need no more tens or ones. That makes ${target}.`
      : `Now put in ${formatList(remainingParts)}. That makes ${target}.`;
  return {
    ...createNumeralItem(target),
    text: `${shortage}\nBuild ${target}.`,
    hint: 'Tens can join up to make a hundred. Count by tens to find how many it takes.',
    steps: [
      createStep(opening, { ...NO_BLOCKS, hundreds: available }, 'hundreds', supply),
      createStep(
        'Count by tens up to 100. It takes 10 tens.',
        { hundreds: available, tens: 10, ones: 0 },
        'tens',
        supply,
      ),
      createStep(
        'Fuse them! 10 tens are the same as 1 hundred.',
        { ...NO_BLOCKS, hundreds: blocks.hundreds },
        'hundreds',
        supply,
      ),
      createStep(conclusion, blocks, undefined, supply),
    ],
    data: createData(target, { supplyLimits: { hundreds: available } }),
  };
}

export function createTenTensItem(target: number): Content {
  const item = createHundredsShortItem(target);
  return {
    ...item,
    text: `Build ${target} with tens.\nFuse 10 into a hundred!`,
    data: { ...item.data, requiresFusing: true },
  };
}

/** The supply has no ones, so they have to come from a smashed ten. `target` must not end in 0. */
export function createOnesShortItem(target: number): Content {
  const blocks = splitIntoBlocks(target);
  const supply = { ones: 0 };
  const onesNeeded = formatBlockCount(blocks.ones, 'ones');
  return {
    ...createNumeralItem(target),
    text: `There are no ones left!\nBuild ${target}.`,
    hint: 'Ones are hiding inside every ten. Smash an extra ten, then take away the ones you do not need.',
    steps: [
      createStep(
        `First build ${target - blocks.ones}. We still need ${onesNeeded}.`,
        { ...blocks, ones: 0 },
        undefined,
        supply,
      ),
      createStep('Bring in 1 extra ten.', { ...blocks, tens: blocks.tens + 1, ones: 0 }, 'tens', supply),
      createStep('Smash it! 1 ten is the same as 10 ones.', { ...blocks, ones: 10 }, 'ones', supply),
      createStep(`Keep ${onesNeeded} and take the rest away. That makes ${target}.`, blocks, undefined, {
        ones: 10 - blocks.ones,
      }),
    ],
    data: createData(target, { supplyLimits: supply }),
  };
}
