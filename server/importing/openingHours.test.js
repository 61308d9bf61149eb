import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { WEEKDAYS } from '../../rules/hours.js';
import { readOpeningHours } from './openingHours.js';

const on = (days, ...spans) =>
  Object.fromEntries(days.map((day) => [day, spans.map((span) => span.split('-'))]));

const CASES = {
  '24/7': on(WEEKDAYS, '00:00-24:00'),
  '9:00-22:00': on(WEEKDAYS, '09:00-22:00'),
  'Sa-Mo 10:00-26:30': on(['sat', 'sun', 'mon'], '10:00-02:30'),
  'mo, we - th 08:00 – 12:00, 13:00-18:00;': on(['mon', 'wed', 'thu'], '08:00-12:00', '13:00-18:00'),
  'Mo-We 08:00-20:00; Tu off; We 10:00-12:00; PH off': {
    ...on(['mon'], '08:00-20:00'),
    ...on(['wed'], '10:00-12:00'),
  },
  'Mo-Tu 08:00-12:00, Tu 14:00-18:00': {
    ...on(['mon'], '08:00-12:00'),
    ...on(['tue'], '08:00-12:00', '14:00-18:00'),
  },
  'Apr-Oct Mo-Su 09:00-20:00': null,
  'Mo-Fr 09:00-18:00; Sa sunrise-sunset': null,
  'Mo 09:00+': null,
  'Mo 09:75-18:00': null,
  'her gün': null,
};

for (const [text, hours] of Object.entries(CASES)) {
  test(`"${text}" is ${hours ? 'read' : 'unknown hours'}`, () =>
    assert.deepEqual(readOpeningHours(text), hours));
}

test('any week that is written out day by day is read back', () => {
  const twoDigits = (max) => fc.nat(max).map((number) => String(number).padStart(2, '0'));
  const time = fc.tuple(twoDigits(23), twoDigits(59)).map((parts) => parts.join(':'));
  const spans = fc.array(fc.tuple(time, time), { minLength: 1, maxLength: 4 });
  const week = fc.dictionary(fc.constantFrom(...WEEKDAYS), spans, { minKeys: 1, noNullPrototype: true });
  const written = ([day, times]) => `${day[0].toUpperCase()}${day[1]} ${times.map((span) => span.join('-'))}`;
  fc.assert(
    fc.property(week, (hours) =>
      assert.deepEqual(readOpeningHours(Object.entries(hours).map(written).join('; ')), hours),
    ),
    { seed: 1 },
  );
});
