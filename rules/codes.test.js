import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CODE_ALPHABET, codeExpiry, codeStatusAt, readCodeValue, walkOutlastsCode } from './codes.js';
import { MINUTE } from './time.js';

test('the alphabet has no 0, O, 1 or I', () => {
  assert.match(CODE_ALPHABET, /^[2-9A-HJ-NP-Z]{32}$/);
});

test('a typed code reads the same whatever its case, spaces and hyphens', () => {
  const keystroke = fc.tuple(
    fc.constantFrom(...CODE_ALPHABET),
    fc.boolean(),
    fc.constantFrom('', ' ', '-', '–', '\u00a0', '\r\n'),
  );
  fc.assert(
    fc.property(fc.array(keystroke, { minLength: 6, maxLength: 6 }), (keys) => {
      const typed = keys.map(([key, isLower, gap]) => (isLower ? key.toLowerCase() : key) + gap).join('');
      assert.equal(readCodeValue(typed), keys.map(([key]) => key).join(''));
    }),
    { seed: 4 },
  );
});

test('other text is no code', () => {
  for (const text of ['', 'K7M4Q', 'K7M4QXX', 'K7M4Q0', 'K7M4Q\0', 'https://example.com/K7M4QX']) {
    assert.equal(readCodeValue(text), null);
  }
});

test('a code lasts 30 minutes, or until its offer ends', () => {
  assert.equal(codeExpiry({ endsAt: 60 * MINUTE }, 0), 30 * MINUTE);
  assert.equal(codeExpiry({ endsAt: 10 * MINUTE }, 0), 10 * MINUTE);
});

test('only an open code expires, and at its very moment', () => {
  assert.equal(codeStatusAt({ status: 'open', expiresAt: 100 }, 99), 'open');
  assert.equal(codeStatusAt({ status: 'open', expiresAt: 100 }, 100), 'expired');
  assert.equal(codeStatusAt({ status: 'redeemed', expiresAt: 100 }, 100), 'redeemed');
});

test('a walk of 30 minutes fits a code, and one of 31 does not', () => {
  assert.deepEqual([1846, 1847].map(walkOutlastsCode), [false, true]);
});
