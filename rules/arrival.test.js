import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { endsBeforeArrival, hoursOnArrival } from './arrival.js';
import { isOpenAt } from './hours.js';
import { halfHours, holds, weeks } from './testing/properties.js';
import { MINUTE, toIso } from './time.js';
import { walkRadiusMetres } from './walk.js';

const minutesUpTo = (max) => fc.integer({ min: 1, max });
const metresFor = (minutes) => walkRadiusMetres(minutes) - 1;

test('an offer ends first when it has no more minutes left than the walk takes', () => {
  holds(halfHours, minutesUpTo(8), minutesUpTo(8), (now, left, walk) => {
    const offer = { endsAt: toIso(now + left * MINUTE) };
    assert.equal(endsBeforeArrival(offer, metresFor(walk), now), left <= walk);
    assert.equal(endsBeforeArrival(offer, null, now), false);
  });
});

test('the warning about hours is what a walker who tried the door each minute would find', () => {
  const walks = fc.oneof(minutesUpTo(200), fc.constantFrom(30, 60, 90, null));
  holds(weeks, halfHours, walks, (week, now, walk) => {
    const closesWithin = (minutes) =>
      Array.from({ length: minutes + 1 }, (_, minute) => now + minute * MINUTE).some(
        (time) => !isOpenAt(week, time),
      );
    const [expected] = Object.entries({ closed: 0, closesFirst: walk ?? 0, closesSoon: 60 }).find(
      ([, minutes]) => closesWithin(minutes),
    ) ?? ['open'];
    assert.equal(hoursOnArrival(week, walk && metresFor(walk), now).state, expected);
  });
});

test('a closing right at arrival comes first, and one an hour off is soon', () => {
  const stateAt = (time, walk) =>
    hoursOnArrival({ wed: [['08:00', '17:30']] }, metresFor(walk), Date.parse(`2027-03-10T${time}+03:00`))
      .state;
  assert.deepEqual(
    [stateAt('17:20', 10), stateAt('17:20', 9), stateAt('16:30', 9), stateAt('16:29', 9)],
    ['closesFirst', 'closesSoon', 'closesSoon', 'open'],
  );
});

test('unknown hours give no warning', () => {
  assert.deepEqual(hoursOnArrival(null, 400, 0), { state: 'unknown', changesAt: null });
});
