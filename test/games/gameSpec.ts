import type { SkillId } from '../../src/data/skills';
import type { Random } from '../../src/engine/random';
import type { Point } from '../../src/games/kit/geometry';
import type { Item } from '../../src/games/types';

export type Label = string | RegExp;

/** What a child can see and do in a scene. Chromium and the iOS and Android test renderers each implement it. */
export interface SceneDriver {
  readQuestion(): Promise<string>;
  /** Accessibility labels in the play area, in tree order. */
  listLabels(): Promise<string[]>;
  /** Taps the centre of the first element that matches. */
  tapElement(label: Label): Promise<void>;
  /** Drags from the centre of one element to the centre of another. */
  dragElement(label: Label, targetLabel: Label): Promise<void>;
  /** Touches a DragArea along `path`, given in fractions of its frame. One point is a tap, or a hold. */
  touchPath(label: Label, path: Point[], holdMs?: number): Promise<void>;
  advanceTime(durationMs: number): Promise<void>;
}

/** The part of an item that the child is shown. */
export type ShownItem<Data> = Pick<Item<Data, unknown>, 'text' | 'data'>;

/** A skill's test oracle. It must not call the game's judge or generators. */
export interface GameSpec<Data = any, Move = any> {
  /** Every distinct way of answering correctly, or a varied sample, worked out from what is shown. */
  listRightMoves(shown: ShownItem<Data>): Move[];
  /** Complete but wrong moves. Together they must trigger every named slip. */
  listWrongMoves(shown: ShownItem<Data>): Move[];
  /** A complete move by a child who uses the controls without doing the math. */
  createRandomMove(shown: ShownItem<Data>, random: Random): Move;
  /** Whether the item keeps the range that its `sourceLevel` promises. */
  isInRange(item: Item<Data, Move>): boolean;
  /** Answers the current item by touch, on a first or a second try. */
  playItem(driver: SceneDriver, isCorrect: boolean): Promise<void>;
}

export function loadGameSpec(skillId: SkillId): GameSpec {
  return require(`./${skillId}/spec`).spec;
}

export function matchesLabel(label: Label, text: string) {
  return typeof label === 'string' ? label === text : label.test(text);
}

export function parseNumbers(text: string) {
  return (text.match(/\d+/g) ?? []).map(Number);
}

/** Types `value` on the keypad and presses Enter. */
export async function enterNumber(driver: SceneDriver, value: number) {
  for (const key of [...String(value), 'Enter']) await driver.tapElement(key);
}
