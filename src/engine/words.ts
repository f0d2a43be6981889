import { getElement } from './arrays';

const SMALL_NAMES =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS_NAMES = 'zero ten twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

/** Spells a non-negative integer as US schools do: 305 is "three hundred five". */
export function spellNumber(value: number): string {
  if (value < 20) return getElement(SMALL_NAMES, value);
  if (value < 100) {
    const tens = getElement(TENS_NAMES, Math.floor(value / 10));
    return value % 10 === 0 ? tens : `${tens}-${spellNumber(value % 10)}`;
  }
  const [unit, unitName] = value < 1000 ? [100, 'hundred'] : [1000, 'thousand'];
  const leading = `${spellNumber(Math.floor(value / unit))} ${unitName}`;
  return value % unit === 0 ? leading : `${leading} ${spellNumber(value % unit)}`;
}

/** Returns "1 ten" or "3 tens". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "a, b and c". */
export function formatList(phrases: readonly string[]): string {
  return phrases.length < 2 ? phrases.join('') : `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}`;
}

const SYMBOL_WORDS: Record<string, string> = {
  '+': 'plus',
  '−': 'minus',
  '×': 'times',
  '÷': 'divided by',
  '=': 'equals',
  '<': 'is less than',
  '>': 'is greater than',
  '&': 'and',
};

function formatSpokenTime(hour: string, minute: number): string {
  if (minute === 0) return `${hour} o'clock`;
  return minute < 10 ? `${hour} oh ${minute}` : `${hour} ${minute}`;
}

/** Rewrites display text for text-to-speech: digits, operators, times and money become words. */
export function convertToSpeech(text: string): string {
  return text
    .replace(/(\d+):(\d\d)/g, (_, hour: string, minute: string) => formatSpokenTime(hour, Number(minute)))
    .replace(/\$(\d+)/g, (_, dollars: string) => formatCount(Number(dollars), 'dollar'))
    .replace(/(\d+)¢/g, (_, cents: string) => formatCount(Number(cents), 'cent'))
    .replace(/\s\?$/, ' what?')
    .replace(/(^|\s)\?/g, '$1what')
    .replace(/[+−×÷=<>&]/g, (symbol) => ` ${SYMBOL_WORDS[symbol]} `)
    .replace(/\d+/g, (digits) => spellNumber(Number(digits)))
    .replace(/\s+/g, ' ')
    .trim();
}
