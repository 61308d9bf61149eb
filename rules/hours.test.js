import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isOpenAt, openingState, WEEKDAYS } from './hours.js';
import { halfHours, holds, weeks } from './testing/properties.js';
import { DAY, MINUTE } from './time.js';

const HALF_HOUR = 30 * MINUTE;
const wallClock = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Istanbul',
  weekday: 'short',
  hour: '2-digit',
  minute: '2-digit',
});

/** Reads the sign on the door by a clock on the wall. */
function isOpenByTheSign(week, now) {
  const [today, time] = wallClock.format(now).toLowerCase().split(/,? /);
  const yesterday = wallClock
    .format(now - DAY)
    .slice(0, 3)
    .toLowerCase();
  return (
    (week[today] ?? []).some(([from, to]) => from <= time && (time < to || to <= from)) ||
    (week[yesterday] ?? []).some(([from, to]) => to <= from && time < to)
  );
}

test("a café is open when its sign says so by Turkey's clock", () => {
  holds(weeks, halfHours, (week, now) => assert.equal(isOpenAt(week, now), isOpenByTheSign(week, now)));
});

test('its next change is the first half hour that differs, if any does', () => {
  holds(weeks, halfHours, (week, now) => {
    const open = isOpenAt(week, now);
    const ahead = Array.from({ length: (8 * DAY) / HALF_HOUR }, (_, step) => now + step * HALF_HOUR);
    const changesAt = ahead.find((time) => isOpenAt(week, time) !== open) ?? null;
    assert.deepEqual(openingState(week, now), { open, changesAt });
  });
});

test("after midnight, yesterday's late hours still count", () => {
  const openAt = (time) => isOpenAt({ fri: [['18:00', '02:00']] }, Date.parse(`2027-03-13T${time}+03:00`));
  assert.deepEqual(['01:59', '02:00'].map(openAt), [true, false]);
});

test('a café that is open all day, every day, never closes', () => {
  holds(fc.constantFrom('00:00', '08:30'), halfHours, (time, now) => {
    const week = Object.fromEntries(WEEKDAYS.map((day) => [day, [[time, time]]]));
    assert.deepEqual(openingState(week, now), { open: true, changesAt: null });
  });
});

test('unknown hours are not open, and have no state', () => {
  assert.deepEqual([isOpenAt(null, DAY), openingState(null, DAY)], [false, null]);
});
