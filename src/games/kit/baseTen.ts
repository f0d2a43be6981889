import { sumValues } from '../../engine/arrays';
import { formatCount } from '../../engine/words';

/** Place values, largest first. */
export const PLACES = ['hundreds', 'tens', 'ones'] as const;

export type Place = (typeof PLACES)[number];
export type BlockCounts = Record<Place, number>;

export const PLACE_VALUES: Record<Place, number> = { hundreds: 100, tens: 10, ones: 1 };
export const BLOCK_NAMES: Record<Place, string> = { hundreds: 'hundred', tens: 'ten', ones: 'one' };
export const NO_BLOCKS: BlockCounts = { hundreds: 0, tens: 0, ones: 0 };

export const BLOCK_COLORS: Record<Place, { fill: string; edge: string; tint: string }> = {
  hundreds: { fill: '#62B8FF', edge: '#1565B8', tint: '#E3F2FF' },
  tens: { fill: '#FF8FA8', edge: '#B8284F', tint: '#FFE9EE' },
  ones: { fill: '#FFD23F', edge: '#946200', tint: '#FFF7D6' },
};

export function splitIntoBlocks(value: number): BlockCounts {
  return { hundreds: Math.floor(value / 100), tens: Math.floor(value / 10) % 10, ones: value % 10 };
}

export function getBlockValue(blocks: BlockCounts): number {
  return sumValues(PLACES.map((place) => blocks[place] * PLACE_VALUES[place]));
}

/** Returns "1 ten" or "3 tens". */
export function formatBlockCount(count: number, place: Place): string {
  return formatCount(count, BLOCK_NAMES[place]);
}

/** Returns "300 + 5" for three hundreds and five ones. */
export function formatExpandedForm(blocks: BlockCounts): string {
  return PLACES.filter((place) => blocks[place] > 0)
    .map((place) => blocks[place] * PLACE_VALUES[place])
    .join(' + ');
}
