import { formatCount, formatList } from '../../engine/words';
import type { Column } from './model';

export function formatInches(inches: number): string {
  return formatCount(inches, 'inch', 'inches');
}

/** Returns "3 bees", or on a line plot "3 at 5 inches". */
export function formatColumn({ species, inches, count }: Column): string {
  return inches === undefined ? formatCount(count, species) : `${count} at ${formatInches(inches)}`;
}

export function formatColumns(columns: Column[]): string {
  return formatList(columns.filter(({ count }) => count > 0).map(formatColumn));
}
