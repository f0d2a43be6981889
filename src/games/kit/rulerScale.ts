import { createRange } from '../../engine/arrays';

export interface RulerScale {
  /** Greater than 0 on a broken ruler. */
  firstValue: number;
  /** The difference in value between neighbouring marks. */
  step: number;
  intervalCount: number;
  /** Scene units between neighbouring marks. */
  spacing: number;
}

/** A longer ruler runs off every screen, so the rest is not drawn. */
const MAX_DRAWN_LENGTH = 520;

export function getDrawnLength({ intervalCount, spacing }: RulerScale): number {
  return Math.min(intervalCount * spacing, MAX_DRAWN_LENGTH);
}

/** `x` is relative to the first mark. */
export function listRulerMarks(scale: RulerScale): { x: number; value: number }[] {
  return createRange(scale.intervalCount + 1)
    .map((index) => ({ x: index * scale.spacing, value: scale.firstValue + index * scale.step }))
    .filter(({ x }) => x <= MAX_DRAWN_LENGTH);
}
