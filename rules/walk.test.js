import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from './testing/properties.js';
import { walkLabel, walkMinutes, walkRadiusMetres } from './walk.js';

const distances = fc.integer({ min: 0, max: 30_000 });

test('a walk reads in minutes from 1 to 60, then in kilometres', () => {
  const labels = [0, 400, 3692, 3693, 9960, 12_300]
    .map(walkLabel)
    .map(({ amount, unit }) => `${amount} ${unit}`);
  assert.deepEqual(labels, ['1 min', '7 min', '60 min', '3.7 km', '10 km', '12 km']);
});

test('the minutes are the fewest that cover 1.3 times the distance at 80 m each', () => {
  // Multiples of 800 m take whole minutes, where a rounding error would add one.
  holds(
    fc.oneof(
      distances,
      fc.nat(100).map((count) => count * 800),
    ),
    (metres) => {
      let minutes = 1;
      while (minutes * 800 < metres * 13) minutes += 1;
      assert.equal(walkMinutes(metres), minutes);
    },
  );
});

test('a ring parts the walks within its minutes from those beyond', () => {
  holds(fc.integer({ min: 1, max: 120 }), (minutes) => {
    assert.equal(walkMinutes(walkRadiusMetres(minutes) - 0.01), minutes);
    assert.equal(walkMinutes(walkRadiusMetres(minutes) + 0.01), minutes + 1);
  });
});

test('kilometres are right to their last digit, and have a decimal only under ten', () => {
  holds(
    distances.filter((metres) => metres > 3692),
    (metres) => {
      const { amount } = walkLabel(metres);
      assert.match(amount, /^(\d\.\d|\d\d)$/);
      assert.ok(Math.abs(Math.round(amount * 1000) - metres) <= (amount.includes('.') ? 50 : 500));
    },
  );
});
