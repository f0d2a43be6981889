import { createRange } from '../../../src/engine/arrays';
import { rules } from '../../../src/games/story-stage/rules';
import { MATERIALS, PROPS } from '../../../src/games/story-stage/vocabulary';
import { dealRounds } from '../rulesSuite';

const LEVELS = createRange(5, 1);
const items = LEVELS.flatMap((level) => dealRounds(rules, level).flat());
const texts = items.map(({ text }) => text);

const countWords = (text: string) => text.split(' ').length;
const splitSentences = (text: string) => text.split(/(?<=[.?]) /);
const getMedian = (values: number[]) => [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
const listTexts = (level: number) => items.filter((item) => item.level === level).map(({ text }) => text);

test('levels 1 to 4 deal all 15 situations and two-step problems', () => {
  const listKinds = (prefix: string, suffixes: string[]) => suffixes.map((suffix) => `${prefix}/${suffix}`);
  expect(new Set(items.filter(({ level }) => level < 5).map(({ kind }) => kind))).toEqual(
    new Set([
      ...['add-to', 'take-from'].flatMap((prefix) => listKinds(prefix, ['result', 'change', 'start'])),
      ...listKinds('put-together', ['total', 'addend', 'both-addends']),
      ...listKinds('compare', ['difference', 'bigger', 'smaller']).flatMap((prefix) =>
        listKinds(prefix, ['more', 'fewer']),
      ),
      'two-step',
    ]),
  );
});

// The limits are the medians of the 340 Grade 2 problems in the ASDiv corpus.
describe.each(LEVELS)('level %i', (level) => {
  test('the median story has at most 23 words', () => {
    expect(getMedian(listTexts(level).map(countWords))).toBeLessThanOrEqual(23);
  });

  test('the median sentence has at most 8 words', () => {
    expect(getMedian(listTexts(level).flatMap(splitSentences).map(countWords))).toBeLessThanOrEqual(8);
  });
});

test('every story fits the question card', () => {
  expect(texts.filter((text) => text.length > 150)).toEqual([]);
});

test('every sentence starts with a capital letter', () => {
  expect(texts.flatMap(splitSentences).filter((sentence) => !/^[A-Z]/.test(sentence))).toEqual([]);
});

test('nouns agree with their numbers', () => {
  const singulars = [...PROPS.map(({ id }) => id), ...MATERIALS.map(({ unit }) => unit)].join('|');
  const plurals = [
    ...PROPS.map(({ plural }) => plural),
    ...MATERIALS.map(({ unitPlural }) => unitPlural),
  ].join('|');
  const mismatch = new RegExp(
    `\\b1 (more |fewer )?(${plurals})\\b|\\b([2-9]|\\d\\d) (more |fewer )?(${singulars})\\b`,
  );
  const lines = items.flatMap(({ text, steps }) => [text, ...steps.map((step) => step.text)]);
  expect(lines.filter((line) => mismatch.test(line))).toEqual([]);
});

test('a two-step story has exactly one exchange', () => {
  const twoStepTexts = items.filter(({ kind }) => kind === 'two-step').map(({ text }) => text);
  expect(new Set(twoStepTexts.map((text) => text.match(/gives/g)?.length))).toEqual(new Set([1]));
});

test('the hint of a length story never asks who has more', () => {
  expect(items.filter(({ data, hint }) => data.propId === null && hint.includes('Who has more'))).toEqual([]);
});

test('the two characters of a story have different puppets', () => {
  expect(items.filter(({ data }) => data.hero.puppetId === data.friend.puppetId)).toEqual([]);
});

test('items that claim 2.MD.5 are about lengths', () => {
  const lengthItems = items.filter(({ standards }) => standards.includes('2.MD.5'));
  expect(new Set(lengthItems.map(({ text }) => text.match(/\d+ (\w+) long/)?.[1]))).toEqual(
    new Set(['inches', 'feet', 'centimeters', 'meters']),
  );
});

test.each([
  ['names', 24, ({ hero }) => hero.name],
  ['settings', 5, ({ settingId }) => settingId],
  ['props', 11, ({ propId }) => propId],
])('stories vary their %s', (_name, expectedCount, getValue) => {
  expect(new Set(items.map(({ data }) => getValue(data)).filter(Boolean)).size).toBe(expectedCount);
});
