import type { Period } from './time';

/** Events whose a.m. or p.m. a child knows from daily life. `situation` says it is happening; `schedule` precedes its time. */
export const DAILY_EVENTS = [
  {
    id: 'sunrise',
    period: 'a.m.',
    hours: [5, 6],
    situation: 'The sun is coming up.',
    schedule: 'The sun comes up',
  },
  {
    id: 'breakfast',
    period: 'a.m.',
    hours: [7, 8],
    situation: 'It is time for breakfast.',
    schedule: 'Breakfast is',
  },
  {
    id: 'school',
    period: 'a.m.',
    hours: [7, 8],
    situation: 'School is starting.',
    schedule: 'School starts',
  },
  {
    id: 'soccer',
    period: 'p.m.',
    hours: [3, 4],
    situation: 'School is out. Time for soccer!',
    schedule: 'After school, soccer is',
  },
  { id: 'dinner', period: 'p.m.', hours: [5, 6], situation: 'It is time for dinner.', schedule: 'Dinner is' },
  { id: 'bedtime', period: 'p.m.', hours: [7, 8], situation: 'It is time for bed.', schedule: 'Bedtime is' },
] as const;

export type DailyEvent = (typeof DAILY_EVENTS)[number];

export interface TimeData {
  /**
   * `set`: turn the hands to `targetTime`. `read`: roll the digital board to what the hands show.
   * `write`: roll the board to a time given in words, with the hands following it.
   */
  task: 'set' | 'read' | 'write';
  targetTime: number;
  /** Where the child's clock starts. Never in the hour of `targetTime`. */
  startTime: number;
  isInWords: boolean;
  /** When set, the answer includes its a.m. or p.m. */
  event: Pick<DailyEvent, 'id' | 'period'> | null;
}

export interface TimeMove {
  /** Null until the child moves the clock from `startTime`. */
  time: number | null;
  period: Period | null;
}
