interface ClockReading {
  /** 1 to 12. */
  hour: number;
  minute: number;
}

export type Period = 'a.m.' | 'p.m.';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_NUMERAL = 5;
const HOURS_PER_DIAL = 12;

/** Like `value % modulus`, but never negative. */
export function wrapValue(value: number, modulus: number): number {
  return ((value % modulus) + modulus) % modulus;
}

/** A time is a count of minutes from 12:00. It is unbounded, so that the hands turn smoothly past 12. */
export function createTime(hour: number, minute: number): number {
  return hour * MINUTES_PER_HOUR + minute;
}

export function readTime(time: number): ClockReading {
  const hourIndex = wrapValue(Math.floor(time / MINUTES_PER_HOUR), HOURS_PER_DIAL);
  return { hour: hourIndex === 0 ? HOURS_PER_DIAL : hourIndex, minute: wrapValue(time, MINUTES_PER_HOUR) };
}

export function getNextHour(time: number): number {
  return readTime(time + MINUTES_PER_HOUR).hour;
}

/** The numeral that the minute hand points to. */
export function getMinuteNumeral(time: number): number {
  const { minute } = readTime(time);
  return minute === 0 ? HOURS_PER_DIAL : minute / MINUTES_PER_NUMERAL;
}

export function formatMinute(minute: number): string {
  return String(minute).padStart(2, '0');
}

/** Returns "3:05" or "3:05 p.m.". */
export function formatTime(time: number, period: Period | null = null): string {
  const { hour, minute } = readTime(time);
  const digits = `${hour}:${formatMinute(minute)}`;
  return period === null ? digits : `${digits} ${period}`;
}

export function isSameTime(first: number, second: number): boolean {
  return formatTime(first) === formatTime(second);
}

/** Returns "3 o'clock", "half past 3", "quarter to 4" or "20 minutes past 3". */
export function describeTime(time: number): string {
  const { hour, minute } = readTime(time);
  switch (minute) {
    case 0:
      return `${hour} o'clock`;
    case 15:
      return `quarter past ${hour}`;
    case 30:
      return `half past ${hour}`;
    case 45:
      return `quarter to ${getNextHour(time)}`;
    default:
      return `${minute} minutes past ${hour}`;
  }
}

/** Returns "on 3" or "between 3 and 4". */
export function describeHourHand(time: number): string {
  const { hour, minute } = readTime(time);
  return minute === 0 ? `on ${hour}` : `between ${hour} and ${getNextHour(time)}`;
}
