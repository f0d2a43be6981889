import type { Character, PropId, SettingId } from './vocabulary';

export type Operator = '+' | '−';

/** One amount in a story. Each is a card that the child places in the number sentence. */
export interface Quantity {
  /** For an unknown, the answer; where several answers fit, one of them. */
  value: number;
  isUnknown: boolean;
  /** Names the amount in the bar model. */
  caption: string;
}

/** A number sentence that follows the story. The last quantity stands after the equals sign. */
export interface Equation {
  quantities: Quantity[];
  operators: Operator[];
}

export interface StoryData extends Equation {
  hero: Character;
  friend: Character;
  settingId: SettingId;
  /** Null in a story about lengths, which is acted out with strips. */
  propId: PropId | null;
  /** The story has a word, such as "more", that suggests the opposite of the calculation needed. */
  hasMisleadingKeyword: boolean;
}

export interface StoryMove {
  /** For each number slot, an index into `quantities`, or null while it is empty. */
  terms: (number | null)[];
  operators: (Operator | null)[];
  /** The digits keyed in for each unknown, by its index in `quantities`. */
  entries: Record<number, string>;
  /** The unknown that the child chose to key in. Defaults to the leftmost. */
  selectedUnknown?: number;
  isSecondTry: boolean;
}
