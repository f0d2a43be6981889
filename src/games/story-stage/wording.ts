import type { Random } from '../../engine/random';
import { formatCount } from '../../engine/words';
import type { Operator } from './model';
import type { Character, Material, Prop } from './vocabulary';

export type Direction = 'more' | 'fewer';

export interface Cast {
  hero: Character;
  friend: Character;
}

/** The clauses that stories are made of, for one cast and topic. They are capitalized when a story is assembled. */
export interface Wording extends Cast {
  formatAmount(amount: number): string;
  /** A null `amount` is the unknown. */
  describeStart(amount: number | null): string;
  /** Follows a sentence about the hero, and so may refer to the hero by pronoun. */
  describeChange(operator: Operator, amount: number | null): string;
  describeSecondChange(operator: Operator, amount: number): string;
  describeResult(amount: number): string;
  describeAmount(owner: Character, amount: number): string;
  describeTotal(amount: number): string;
  /** Follows a sentence about the hero, and so refers to the hero by pronoun. */
  describeDifference(subject: Character, direction: Direction, amount: number): string;
  askStart(): string;
  askChange(operator: Operator): string;
  askResult(): string;
  askAmount(owner: Character): string;
  askTotal(): string;
  askDifference(subject: Character, direction: Direction): string;
  askBiggerOwner(): string;
  describeBiggerOwner(owner: Character, difference: number): string;
}

function getOtherName({ hero, friend }: Cast, character: Character): string {
  return character === hero ? friend.name : hero.name;
}

export function createCountWording(cast: Cast, prop: Prop, random: Random): Wording {
  const { hero, friend } = cast;
  const { pronoun } = hero;
  const { plural, settingId, gainVerb, lossVerb } = prop;
  const objectPronoun = pronoun === 'she' ? 'her' : 'him';
  const isExchange = random.pickBoolean();
  const hasSettingSentence = random.pickBoolean();
  const formatAmount = (amount: number | null): string =>
    amount === null ? `some ${plural}` : formatCount(amount, prop.id, plural);
  const describeExchange = (subject: string, operator: Operator, amount: number | null): string =>
    operator === '+'
      ? `${friend.name} gives ${hero.name} ${amount ?? 'some'} more.`
      : `${subject} gives ${amount ?? 'some'} to ${friend.name}.`;
  const describeAction = (subject: string, operator: Operator, amount: number | null): string =>
    operator === '+'
      ? `${subject} ${gainVerb}s ${amount ?? 'some'} more.`
      : `${subject} ${lossVerb}s ${formatAmount(amount)}.`;
  const [describeFirstEvent, describeSecondEvent] = isExchange
    ? [describeExchange, describeAction]
    : [describeAction, describeExchange];
  return {
    ...cast,
    formatAmount,
    describeStart: (amount) =>
      hasSettingSentence
        ? `${hero.name} is at the ${settingId}. ${pronoun} has ${formatAmount(amount)}.`
        : `at the ${settingId}, ${hero.name} has ${formatAmount(amount)}.`,
    describeChange: (operator, amount) => describeFirstEvent(pronoun, operator, amount),
    // After an exchange, a pronoun could refer to the friend.
    describeSecondChange: (operator, amount) =>
      describeSecondEvent(isExchange ? hero.name : pronoun, operator, amount),
    describeResult: (amount) => `now ${hero.name} has ${amount}.`,
    describeAmount: (owner, amount) => `${owner.name} has ${formatAmount(amount)}.`,
    describeTotal: (amount) => `${hero.name} and ${friend.name} have ${formatAmount(amount)} in all.`,
    describeDifference: (subject, direction, amount) =>
      `${subject === hero ? pronoun : subject.name} has ${formatCount(amount, `${direction} ${prop.id}`, `${direction} ${plural}`)} than ${getOtherName(cast, subject)}.`,
    askStart: () => `how many did ${pronoun} have at first?`,
    askChange: (operator) => {
      if (!isExchange) return `how many ${plural} did ${pronoun} ${operator === '+' ? gainVerb : lossVerb}?`;
      return operator === '+'
        ? `how many did ${friend.name} give ${objectPronoun}?`
        : `how many did ${pronoun} give away?`;
    },
    askResult: () => `how many ${plural} does ${hero.name} have now?`,
    askAmount: (owner) => `how many ${plural} does ${owner.name} have?`,
    askTotal: () => `how many ${plural} do they have in all?`,
    askDifference: (subject, direction) =>
      `how many ${direction} ${plural} does ${subject.name} have than ${getOtherName(cast, subject)}?`,
    askBiggerOwner: () => `Who has more, ${hero.name} or ${friend.name}?`,
    describeBiggerOwner: (owner, difference) => `Who has more? ${owner.name} has ${difference} more.`,
  };
}

const LENGTH_COMPARATIVES: Record<Direction, string> = { more: 'longer', fewer: 'shorter' };

export function createLengthWording(cast: Cast, { noun, unit, unitPlural }: Material): Wording {
  const { hero, friend } = cast;
  const { pronoun } = hero;
  const formatAmount = (amount: number | null): string =>
    amount === null ? 'some' : formatCount(amount, unit, unitPlural);
  const describeAmount = (owner: Character, amount: number): string =>
    `${owner.name}'s ${noun} is ${formatAmount(amount)} long.`;
  const formatExtra = (amount: number | null): string =>
    amount === null ? 'some more' : formatCount(amount, `more ${unit}`, `more ${unitPlural}`);
  const describeChange = (operator: Operator, amount: number | null): string =>
    operator === '+'
      ? `${pronoun} adds ${formatExtra(amount)}.`
      : `${pronoun} cuts ${formatAmount(amount)} off.`;
  return {
    ...cast,
    formatAmount,
    describeAmount,
    describeStart: (amount) =>
      amount === null ? `${hero.name} has a piece of ${noun}.` : describeAmount(hero, amount),
    describeChange,
    describeSecondChange: describeChange,
    describeResult: (amount) => `now it is ${formatAmount(amount)} long.`,
    describeTotal: (amount) =>
      `${hero.name} and ${friend.name} have ${formatAmount(amount)} of ${noun} in all.`,
    describeDifference: (subject, direction, amount) =>
      `${subject === hero ? 'it' : `${subject.name}'s ${noun}`} is ${formatAmount(amount)} ${LENGTH_COMPARATIVES[direction]} than ${getOtherName(cast, subject)}'s.`,
    askStart: () => 'how long was it at first?',
    askChange: (operator) => `how many ${unitPlural} did ${pronoun} ${operator === '+' ? 'add' : 'cut off'}?`,
    askResult: () => `how long is the ${noun} now?`,
    askAmount: (owner) => `how long is ${owner.name}'s ${noun}?`,
    askTotal: () => `how many ${unitPlural} do they have in all?`,
    askDifference: (subject, direction) =>
      `how much ${LENGTH_COMPARATIVES[direction]} is ${subject.name}'s ${noun}?`,
    askBiggerOwner: () => `Whose ${noun} is longer?`,
    describeBiggerOwner: (owner, difference) =>
      `${owner.name}'s ${noun} is ${formatAmount(difference)} longer.`,
  };
}

/** Joins clauses into a story, with a capital letter at the start of each sentence. */
export function joinSentences(sentences: string[]): string {
  return sentences.join(' ').replace(/(^|[.?] )[a-z]/g, (sentenceStart) => sentenceStart.toUpperCase());
}
