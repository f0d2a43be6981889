import type { ComponentType } from 'react';
import type { FactResults } from '../engine/model';
import type { Random } from '../engine/random';

/** One step of a worked solution, shown on the game's own pieces. */
export interface Step<Move> {
  text: string;
  /** Defaults to `convertToSpeech(text)`. */
  spoken?: string;
  /** The state of the pieces after this step. The last step's move must be judged right. */
  move: Move;
  /** Names the part of the scene to highlight; the game defines the values. */
  focus?: string;
}

/** What a generator returns: the single source of an item's text, speech, picture, hint and steps. */
export interface ItemContent<Data, Move> {
  text: string;
  /** Defaults to `convertToSpeech(text)`. Must not give the answer away. */
  spoken?: string;
  /** The question as a parent reads it without the picture. Defaults to `text`. */
  summary?: string;
  /** A way to think, never the answer. */
  hint: string;
  steps: Step<Move>[];
  /** As a child would write it. */
  answer: string;
  /** What the scene draws. JSON-serializable. */
  data: Data;
  /** Equal for two items that ask the same math. */
  mathKey: string;
  /** In screen order, where the child picks one. Exactly one equals `answer`. */
  choices?: string[];
  /** Seconds at the standard timer setting. Omit for an untimed item. */
  timeLimitSeconds?: number;
  /** A times-table fact, as "6x7". */
  factKey?: string;
}

export interface ItemRequest {
  random: Random;
  level: number;
  /** True after a miss: generate from the easy end of the level's range. */
  isEasy: boolean;
  factResults: FactResults;
}

export interface ItemKind<Data, Move> {
  id: string;
  standards: string[];
  generate(request: ItemRequest): ItemContent<Data, Move>;
}

export interface Item<Data, Move> extends ItemContent<Data, Move> {
  spoken: string;
  kind: string;
  standards: string[];
  level: number;
  /** The level whose kind generated the item. Differs from `level` only at level 5. */
  sourceLevel: number;
  /** Show the visual support: at level 1 and after a miss. Running totals are for `level === 1` only. */
  hasSupport: boolean;
}

export interface Level<Data, Move> {
  /** One short sentence for the child, shown on Skill Launch. */
  objective: string;
  kinds: ItemKind<Data, Move>[];
}

export interface SlipDefinition {
  /** Spoken to the child. Names the slip without giving the answer. */
  hint: string;
  /** The slip in a parent's words, as a phrase: "Taking the smaller digit from the larger". */
  description: string;
  /** A two-minute activity with things from the kitchen. */
  activity: string;
}

export type Verdict =
  | { outcome: 'right' }
  | { outcome: 'wrong'; childAnswer: string; slipId?: string }
  /** Not an answer yet. Nothing is recorded, and `prompt` says what is missing. */
  | { outcome: 'incomplete'; prompt: string };

/** A skill's pure rules. They import nothing from React, assets or services. */
export interface GameRules<Data, Move> {
  /** Levels 1 to 4. Level 5 mixes their kinds without supports. */
  levels: [Level<Data, Move>, Level<Data, Move>, Level<Data, Move>, Level<Data, Move>];
  slips: Record<string, SlipDefinition>;
  createInitialMove(data: Data): Move;
  judgeMove(data: Data, move: Move): Verdict;
  /** The pieces at the start of the second try. Defaults to `createInitialMove(data)`. */
  createRetryMove?(data: Data, wrongMove: Move): Move;
  /**
   * Replaces the second try with the worked solution. The `solution` phase then opens on the wrong move and
   * its hint, without a `focus`, and shows the first step on the child's tap.
   */
  skipsSecondTry?: boolean;
  /** When the timer runs out, a complete move is judged as the child's answer. */
  commitsOnTimeout?: boolean;
}

/** `presenting` and `asking` differ only in that input is closed during the first. */
export type Phase = 'presenting' | 'asking' | 'right' | 'wrong' | 'timed-out' | 'solution';

/** A scene is a controlled component: it draws `move`, whether the child or a worked step produced it. */
export interface SceneProps<Data, Move> {
  item: Item<Data, Move>;
  /** The scene stays mounted for the whole round; use this as the `key` of per-item state. */
  itemIndex: number;
  move: Move;
  phase: Phase;
  /** The current step's `focus` during a worked solution. */
  focus?: string;
  /** Items answered correctly on either try, the current one included. Drives the scene's trace. */
  solvedCount: number;
  onChange(move: Move): void;
  onCommit(move: Move): void;
}

export interface GameView<Data, Move> {
  Scene: ComponentType<SceneProps<Data, Move>>;
  backdrop: number;
  /** How long a right answer plays out. A wrong answer stays on screen longer. */
  playOutMs?: number;
  /** Height of the question card, where the default is too small for the text. */
  questionHeight?: number;
  hasScratchpad?: boolean;
}

export interface Game<Data = unknown, Move = unknown> {
  rules: GameRules<Data, Move>;
  view: GameView<Data, Move>;
}
