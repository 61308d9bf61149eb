import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { distanceMetres } from './geo.js';
import { isOpenAt, openingState, WEEKDAYS } from './hours.js';
import { formatMoney } from './money.js';
import { MINUTE } from './time.js';
import { walkLabel, walkMinutes, walkRadiusMetres } from './walk.js';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 1 });

test('a degree of latitude is 111,195 m', () => {
  assert.equal(Math.round(distanceMetres({ lat: 40, lon: 29 }, { lat: 41, lon: 29 })), 111_195);
});

test('a walk reads in minutes from 1 to 60, then in kilometres', () => {
  const labels = [0, 400, 3692, 3693, 9960, 12_300]
    .map(walkLabel)
    .map(({ amount, unit }) => `${amount} ${unit}`);
  assert.deepEqual(labels, ['1 min', '7 min', '60 min', '3.7 km', '10 km', '12 km']);
});

test('a ring parts the walks within its minutes from those beyond', () => {
  holds(fc.integer({ min: 1, max: 120 }), (minutes) => {
    assert.equal(walkMinutes(walkRadiusMetres(minutes) - 0.01), minutes);
    assert.equal(walkMinutes(walkRadiusMetres(minutes) + 0.01), minutes + 1);
  });
});

test('a café is open or closed until the time that it says, and then the other', () => {
  const clockTime = fc.constantFrom('00:00', '02:00', '08:30', '17:00', '23:00');
  const hours = fc.dictionary(
    fc.constantFrom(...WEEKDAYS),
    fc.array(fc.tuple(clockTime, clockTime), { maxLength: 2 }),
  );
  holds(hours, fc.integer({ min: 30_000_000, max: 30_020_000 }), (week, minute) => {
    const { open, changesAt } = openingState(week, minute * MINUTE);
    assert.equal(open, isOpenAt(week, minute * MINUTE));
    if (changesAt)
      assert.deepEqual([isOpenAt(week, changesAt - 1), isOpenAt(week, changesAt)], [open, !open]);
  });
});

test('money follows the language', () => {
  assert.deepEqual(
    [formatMoney(8500), formatMoney(8505), formatMoney(125_050, 'tr')],
    ['₺85', '₺85.05', '₺1.250,50'],
  );
});
