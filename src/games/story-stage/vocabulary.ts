export type PuppetId =
  'puppetPuffs' | 'puppetBraids' | 'puppetBob' | 'puppetCurls' | 'puppetCap' | 'puppetFringe';

export interface Character {
  name: string;
  pronoun: 'she' | 'he';
  puppetId: PuppetId;
}

function createCharacters(puppetId: PuppetId, pronoun: Character['pronoun'], names: string[]): Character[] {
  return names.map((name) => ({ name, pronoun, puppetId }));
}

/** Grouped by puppet, so that a story can cast two that look different. Names are short enough for the bar model. */
export const CHARACTER_GROUPS = [
  createCharacters('puppetPuffs', 'she', ['Nia', 'Zoe', 'Jada', 'Ava']),
  createCharacters('puppetBraids', 'she', ['Ruby', 'Tess', 'Lily', 'Meg']),
  createCharacters('puppetBob', 'she', ['Mia', 'Rosa', 'Lin', 'Tara']),
  createCharacters('puppetCurls', 'he', ['Omar', 'Theo', 'Jay', 'Eli']),
  createCharacters('puppetCap', 'he', ['Max', 'Ben', 'Finn', 'Sam']),
  createCharacters('puppetFringe', 'he', ['Leo', 'Ravi', 'Kai', 'Luis']),
];

export type SettingId = 'farm' | 'beach' | 'park' | 'fair' | 'bakery';

/** Things to count. Every verb takes a plain -s in the third person. */
export const PROPS = [
  { id: 'apple', plural: 'apples', settingId: 'farm', gainVerb: 'pick', lossVerb: 'sell' },
  { id: 'carrot', plural: 'carrots', settingId: 'farm', gainVerb: 'pick', lossVerb: 'sell' },
  { id: 'peach', plural: 'peaches', settingId: 'farm', gainVerb: 'pick', lossVerb: 'sell' },
  { id: 'shell', plural: 'shells', settingId: 'beach', gainVerb: 'find', lossVerb: 'lose' },
  { id: 'rock', plural: 'rocks', settingId: 'beach', gainVerb: 'find', lossVerb: 'lose' },
  { id: 'leaf', plural: 'leaves', settingId: 'park', gainVerb: 'find', lossVerb: 'lose' },
  { id: 'berry', plural: 'berries', settingId: 'park', gainVerb: 'get', lossVerb: 'eat' },
  { id: 'balloon', plural: 'balloons', settingId: 'fair', gainVerb: 'buy', lossVerb: 'pop' },
  { id: 'ticket', plural: 'tickets', settingId: 'fair', gainVerb: 'win', lossVerb: 'use' },
  { id: 'cookie', plural: 'cookies', settingId: 'bakery', gainVerb: 'bake', lossVerb: 'sell' },
  { id: 'cupcake', plural: 'cupcakes', settingId: 'bakery', gainVerb: 'make', lossVerb: 'sell' },
] as const;

export type Prop = (typeof PROPS)[number];
/** Also the prop's singular noun. */
export type PropId = Prop['id'];

/** Things to measure. */
export const MATERIALS = [
  { noun: 'ribbon', unit: 'inch', unitPlural: 'inches', settingId: 'bakery' },
  { noun: 'rope', unit: 'foot', unitPlural: 'feet', settingId: 'farm' },
  { noun: 'kite string', unit: 'meter', unitPlural: 'meters', settingId: 'beach' },
  { noun: 'tape', unit: 'inch', unitPlural: 'inches', settingId: 'fair' },
  { noun: 'yarn', unit: 'centimeter', unitPlural: 'centimeters', settingId: 'park' },
] as const;

export type Material = (typeof MATERIALS)[number];
