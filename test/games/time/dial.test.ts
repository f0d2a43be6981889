import {
  getDialPoint,
  getHandAngle,
  pressDial,
  stepMinuteWithinHour,
  turnHand,
} from '../../../src/games/clock-station/dial';
import { createTime, formatTime } from '../../../src/games/clock-station/time';

test('at 4:50 the hour hand is at 145°', () => {
  expect(getHandAngle('hour', createTime(4, 50))).toBe(145);
});

test('at 4:50 the minute hand is at 300°', () => {
  expect(getHandAngle('minute', createTime(4, 50)) % 360).toBe(300);
});

test('90° is to the right of the centre', () => {
  expect(getDialPoint(90, 50)).toEqual({ x: 170, y: 120 });
});

test('turning the minute hand forward past 12 advances the hour', () => {
  expect(formatTime(turnHand('minute', createTime(3, 55), 30))).toBe('4:05');
});

test('turning the minute hand back from 12:00 reaches 11:55', () => {
  expect(formatTime(turnHand('minute', 0, 330))).toBe('11:55');
});

test.each([106, 134])('the minute hand at %i° snaps to 20 minutes', (angle) => {
  expect(formatTime(turnHand('minute', createTime(3, 0), angle))).toBe('3:20');
});

test('turning the hour hand keeps the minutes', () => {
  expect(formatTime(turnHand('hour', createTime(3, 30), 225))).toBe('7:30');
});

test.each([
  ['hour', 40],
  ['minute', 85],
])('at 12:00 a press grabs the %s hand at radius %i', (hand, radius) => {
  expect(pressDial(0, { x: 0, y: -radius })).toEqual({ hand, time: 0 });
});

test('a tap on the 9 at 3:00 gives 3:45, not 2:45', () => {
  expect(formatTime(pressDial(createTime(3, 0), { x: -80, y: 0 }).time)).toBe('3:45');
});

test('the minute wheel wraps without changing the hour', () => {
  expect(formatTime(stepMinuteWithinHour(createTime(3, 0), -1))).toBe('3:55');
});
