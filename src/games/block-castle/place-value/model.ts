import type { BlockCounts, Place } from '../../kit/baseTen';

export interface PlaceValueData {
  /** `build`: assemble `target` from the supply. `read`: key in the number that the site shows. */
  task: 'build' | 'read';
  target: number;
  places: Place[];
  /** Blocks available per place; a missing entry is unlimited. */
  supplyLimits: Partial<BlockCounts>;
  /** The build is unfinished while ten loose tens remain. */
  requiresFusing: boolean;
}

export interface PlaceValueMove {
  blocks: BlockCounts;
  /** What remains of `supplyLimits`. */
  supply: Partial<BlockCounts>;
  digits: string;
}
