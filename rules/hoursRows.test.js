import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isOpenAt, WEEKDAYS } from './hours.js';
import { fromHoursRows, toHoursRows } from './hoursRows.js';
import { DAY, HOUR } from './time.js';

test('days with the same hours share a row, and no rows means unknown hours', () => {
  const lunch = ['11:00', '14:00'];
  assert.deepEqual(toHoursRows({ mon: [lunch], tue: [lunch, ['18:00', '24:00']] }), [
    { days: ['mon', 'tue'], from: '11:00', to: '14:00' },
    { days: ['tue'], from: '18:00', to: '00:00' },
  ]);
  assert.equal(fromHoursRows(toHoursRows(null)), null);
  assert.equal(fromHoursRows([{ days: [], from: '11:00', to: '14:00' }]), null);
});

test('hours that pass through the form open and close at the same moments', () => {
  const starts = ['00:00', '08:00', '14:00', '22:00'];
  const span = fc.tuple(fc.constantFrom(...starts), fc.constantFrom(...starts, '24:00'));
  const anyHours = fc.dictionary(fc.constantFrom(...WEEKDAYS), fc.array(span, { maxLength: 3 }));
  fc.assert(
    fc.property(anyHours, (hours) => {
      const saved = fromHoursRows(toHoursRows(hours));
      for (let time = 7 * DAY; time < 14 * DAY; time += HOUR) {
        assert.equal(isOpenAt(saved, time), isOpenAt(hours, time));
      }
    }),
    { seed: 5 },
  );
});
