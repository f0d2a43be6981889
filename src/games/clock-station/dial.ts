import type { Point } from '../kit/geometry';
import { MINUTES_PER_HOUR, MINUTES_PER_NUMERAL, readTime, wrapValue } from './time';

export type Hand = 'hour' | 'minute';

/** The dial is designed at this diameter and scaled as a whole. */
export const DIAL_SIZE = 240;

export const HANDS = {
  hour: { length: 52, width: 13, color: '#C62828', degreesPerMinute: 0.5, stepMinutes: MINUTES_PER_HOUR },
  minute: { length: 92, width: 8, color: '#1256B0', degreesPerMinute: 6, stepMinutes: MINUTES_PER_NUMERAL },
} as const;

/** Less than the 30° between numerals, so that a tap on the next numeral moves a hand instead of grabbing it. */
const GRAB_ANGLE = 24;
/** Touches nearer to the centre than this are meant for the hour hand. */
const HOUR_ZONE_RADIUS = 66;
/** The angle of a touch this near to the centre is too unstable to use. */
export const HUB_RADIUS = 14;

/** Degrees clockwise from 12. Both hands derive from one time, which is what gears them together. */
export function getHandAngle(hand: Hand, time: number): number {
  return time * HANDS[hand].degreesPerMinute;
}

/** `offset` is measured from the centre of the dial. */
export function getOffsetAngle({ x, y }: Point): number {
  return wrapValue((Math.atan2(x, -y) * 180) / Math.PI, 360);
}

export function getDialPoint(angle: number, radius: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: DIAL_SIZE / 2 + radius * Math.sin(radians), y: DIAL_SIZE / 2 - radius * Math.cos(radians) };
}

/** The shortest turn from the hand to `angle`, from −180 to 180 degrees. */
function getTurnAngle(hand: Hand, time: number, angle: number): number {
  return wrapValue(angle - getHandAngle(hand, time) + 180, 360) - 180;
}

/** Turns `hand` the short way to the step nearest `angle`. Passing 12 with the minute hand changes the hour. */
export function turnHand(hand: Hand, time: number, angle: number): number {
  const { degreesPerMinute, stepMinutes } = HANDS[hand];
  return time + stepMinutes * Math.round(getTurnAngle(hand, time, angle) / (degreesPerMinute * stepMinutes));
}

/** Moves the minutes by `stepCount` numerals and keeps the hour. */
export function stepMinuteWithinHour(time: number, stepCount: number): number {
  const { minute } = readTime(time);
  return time - minute + wrapValue(minute + stepCount * MINUTES_PER_NUMERAL, MINUTES_PER_HOUR);
}

/** A touch on a hand grabs it. A touch elsewhere sends a hand there: the hour hand if it is near the centre. */
export function pressDial(time: number, offset: Point): { hand: Hand; time: number } {
  const angle = getOffsetAngle(offset);
  const isInHourZone = Math.hypot(offset.x, offset.y) < HOUR_ZONE_RADIUS;
  const isOnHand = (hand: Hand): boolean => Math.abs(getTurnAngle(hand, time, angle)) < GRAB_ANGLE;
  if (isInHourZone && isOnHand('hour')) return { hand: 'hour', time };
  if (isOnHand('minute')) return { hand: 'minute', time };
  if (isInHourZone) return { hand: 'hour', time: turnHand('hour', time, angle) };
  const stepCount = (turnHand('minute', time, angle) - time) / MINUTES_PER_NUMERAL;
  return { hand: 'minute', time: stepMinuteWithinHour(time, stepCount) };
}
