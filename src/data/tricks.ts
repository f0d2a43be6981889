export const TRICK_IDS = [
  'plus-9',
  'plus-8',
  'minus-9',
  'minus-8',
  'doubles',
  'near-doubles',
  'make-10',
] as const;

export type TrickId = (typeof TRICK_IDS)[number];

export const TRICK_TITLES: Record<TrickId, string> = {
  'plus-9': 'Plus 9',
  'plus-8': 'Plus 8',
  'minus-9': 'Minus 9',
  'minus-8': 'Minus 8',
  doubles: 'Doubles',
  'near-doubles': 'Near Doubles',
  'make-10': 'Make 10',
};
