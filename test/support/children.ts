import { SimulatedChild } from '../../dev/scenarios/simulatedChild';

/** Monday 3 May 2027, 10:00 local time. */
export const START_TIME = new Date(2027, 4, 3, 10).getTime();

export function createChild(startTime = START_TIME) {
  return new SimulatedChild('Mo', 'fox', startTime);
}

/** Turns "11011" into answers, where 1 is right and 0 is a miss. Spaces are ignored. */
export function parseAnswers(pattern: string) {
  return [...pattern.replaceAll(' ', '')].map((digit) => digit === '1');
}
