import { getDailyTotals, getDueNudge, markNudgeShown } from '../../../src/engine/dailyPlay';
import { addPlayTime } from '../../../src/engine/sessions';
import { createChild } from '../../support/children';

const TODAY = '2027-05-03';

/** Each entry is `[ISO time, seconds played, device id]`. */
function playAt(...entries: [string, number, string?][]) {
  return entries.reduce(
    (explorer, [time, seconds, deviceId = 'phone']) =>
      addPlayTime(explorer, seconds, { now: Date.parse(time), deviceId }),
    createChild().explorer,
  );
}

function getSecondsByDate(explorer) {
  return Object.fromEntries(
    explorer.dailyPlay.map(({ date }) => [date, getDailyTotals(explorer, date).activeSeconds]),
  );
}

test('the tests run in a zone other than UTC', () => {
  expect(new Date('2027-05-03T12:00Z').getHours()).toBe(8);
});

test.each([
  [899, null],
  [900, 15],
  [1799, 15],
  [1800, 30],
])('after %i seconds the due nudge is %s', (seconds, expected) => {
  expect(getDueNudge(playAt([`${TODAY}T10:00`, seconds]), TODAY)).toBe(expected);
});

test('a shown nudge is not due again that day', () => {
  expect(getDueNudge(markNudgeShown(playAt([`${TODAY}T10:00`, 1000]), TODAY), TODAY)).toBeNull();
});

test('when both nudges are due, showing one marks both', () => {
  expect(markNudgeShown(playAt([`${TODAY}T10:00`, 1900]), TODAY).dailyPlay).toMatchObject([
    { nudge15Shown: true, nudge30Shown: true },
  ]);
});

test('play time resets at local midnight', () => {
  expect(getSecondsByDate(playAt([`${TODAY}T23:59:58`, 890], ['2027-05-04T00:00:03', 5]))).toEqual({
    [TODAY]: 890,
    '2027-05-04': 5,
  });
});

test('play time does not reset at UTC midnight', () => {
  expect(getSecondsByDate(playAt([`${TODAY}T23:59Z`, 10], ['2027-05-04T00:01Z', 5]))).toEqual({
    [TODAY]: 15,
  });
});

test('the 25-hour day at the end of daylight saving is one day', () => {
  expect(getSecondsByDate(playAt(['2027-11-07T00:10', 10], ['2027-11-07T23:50', 5]))).toEqual({
    '2027-11-07': 15,
  });
});

test('the 23-hour day at the start of daylight saving ends at midnight', () => {
  expect(getSecondsByDate(playAt(['2027-03-14T00:30', 10], ['2027-03-15T00:10', 5]))).toEqual({
    '2027-03-14': 10,
    '2027-03-15': 5,
  });
});

test("turning the clock back resumes that date's record", () => {
  const explorer = playAt([`${TODAY}T10:00`, 600], ['2027-05-04T10:00', 5], [`${TODAY}T11:00`, 300]);
  expect(getDailyTotals(explorer, TODAY).activeSeconds).toBe(900);
});

test('play on two devices is summed', () => {
  expect(
    getDueNudge(playAt([`${TODAY}T10:00`, 500, 'phone'], [`${TODAY}T11:00`, 400, 'tablet']), TODAY),
  ).toBe(15);
});
