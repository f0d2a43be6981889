import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';

/** Returns the local calendar date `dayOffset` days after `timestamp`, as yyyy-MM-dd. */
export function formatLocalDate(timestamp: number, dayOffset = 0): string {
  return formatISO(addDays(timestamp, dayOffset), { representation: 'date' });
}
