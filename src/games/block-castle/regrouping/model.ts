import type { BlockCounts, Place } from '../../kit/baseTen';

export interface Problem {
  operator: '+' | '−';
  /** The first operand starts on the building site. Wagons bring or remove the others. */
  operands: number[];
}

export interface RegroupingData extends Problem {
  places: Place[];
}

export interface RegroupingMove {
  blocks: BlockCounts;
  /** For each operand after the first, the blocks that have not been brought or removed yet. */
  pendingLoads: BlockCounts[];
  digits: string;
  /** The child chose to answer before moving every load. */
  isKeypadRequested: boolean;
  /** Set when the last action tried to remove more blocks than this place holds. */
  blockedPlace?: Place;
  /** Set when the last action was a trade. */
  lastTrade?: { source: Place; target: Place };
}
